import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card, KissCoin, Rise, Row, Text } from '../../../components/index.js';
import { useMe } from '../../profile/index.js';

/** Says who earned `task.coins`. `children` follow inside the card. */
export function EarnedCoinsCard({ task, children }) {
  const { t } = useTranslation();
  const { user, partnerName: name } = useMe();
  return (
    <Rise>
      <Card>
        <Row>
          <KissCoin size={48} />
          <View style={styles.text}>
            <Text variant="small" tone="soft">
              {task.helperId === user.id
                ? t('rewards.earnedByMe')
                : t('rewards.earnedByPartner', { name })}
            </Text>
            <Text variant="title">{t('common.coins', { count: task.coins })}</Text>
          </View>
        </Row>
        {children}
      </Card>
    </Rise>
  );
}

const styles = StyleSheet.create({
  text: { flex: 1 },
});
