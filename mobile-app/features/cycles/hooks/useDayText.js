import { useTranslation } from 'react-i18next';
import { useMe } from '../../profile/index.js';

export function useDayText() {
  const { t } = useTranslation();
  const { user, partner, partnerName: name } = useMe();

  return {
    formatSummary: ({ flow, symptoms }) =>
      [
        t(`cycle.flowSummaries.${flow}`),
        ...symptoms.map((symptom) => t(`cycle.symptoms.${symptom}`)),
      ].join(' · '),

    formatAuthor({ loggedBy }) {
      if (loggedBy === user.id) return t('cycle.loggedBySelf');
      return loggedBy === partner.id
        ? t('cycle.loggedByPartner', { name })
        : t('cycle.loggedByFormerPartner');
    },
  };
}
