import { useTranslation } from 'react-i18next';
import { Card, KissCoin, MediaRow, Rise, Text } from '../../../components/index.js';
import { useMe } from '../../profile/index.js';

/** Says who earned `task.coins`. `children` follow inside the card. */
export function EarnedCoinsCard({ task, children }) {
  const { t } = useTranslation();
  const { user, partnerName: name } = useMe();
  return (
    <Rise>
      <Card>
        <MediaRow leading={<KissCoin size={48} />}>
          <Text variant="small" tone="soft">
            {task.helperId === user.id
              ? t('rewards.earnedByMe')
              : t('rewards.earnedByPartner', { name })}
          </Text>
          <Text variant="title">{t('common.coins', { count: task.coins })}</Text>
        </MediaRow>
        {children}
      </Card>
    </Rise>
  );
}
