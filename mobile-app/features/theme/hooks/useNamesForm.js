import { TEXT_RULES, getWallClock } from '@kissmile/core';
import { useTranslation } from 'react-i18next';
import { useAccount } from '../../../context/AccountContext.jsx';
import { useLocale } from '../../../context/LocaleContext.jsx';
import { useForm } from '../../../hooks/useForm.js';
import { textError } from '../../../i18n/textError.js';
import { getChangedFields } from '../../../services/changedFields.js';
import { useMe } from '../../profile/index.js';
import { createThemeWrite } from '../../profile/services/index.js';

export function useNamesForm() {
  const { t } = useTranslation();
  const { user, partner, couple } = useMe();
  const { outbox } = useAccount();
  const { timeZone } = useLocale();
  const savedNames = { [user.id]: '', [partner.id]: '', ...couple.petNames };

  function validateValues({ ownPetName, partnerPetName, startDate }) {
    const today = getWallClock(Date.now(), timeZone).date;
    // The partner may have saved a date that is still tomorrow in this time zone.
    const isFuture = startDate !== couple.startDate && startDate !== null && startDate > today;
    return {
      ownPetName: textError(ownPetName, TEXT_RULES.petName),
      partnerPetName: textError(partnerPetName, TEXT_RULES.petName),
      startDate: isFuture && t('theme.startDateInFuture'),
    };
  }

  /** Sends only what differs, so that the partner's concurrent change to another field stays. */
  function saveValues({ ownPetName, partnerPetName, startDate }) {
    const typedNames = { [user.id]: ownPetName.trim(), [partner.id]: partnerPetName.trim() };
    const petNames = getChangedFields(savedNames, typedNames) ?? {};
    return outbox.add(
      createThemeWrite(couple, { petNames, ...getChangedFields(couple, { startDate }) }),
    );
  }

  return useForm({
    name: 'theme',
    initial: {
      ownPetName: savedNames[user.id],
      partnerPetName: savedNames[partner.id],
      startDate: couple.startDate,
    },
    confirmation: t('theme.saved'),
    errorsOf: validateValues,
    save: saveValues,
  });
}
