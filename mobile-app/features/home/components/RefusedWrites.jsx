import { useNavigation } from '@react-navigation/native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { useTranslation } from 'react-i18next';
import { Button, Notice, Row, Text } from '../../../components/index.js';
import { spacing } from '../../../constants/theme.js';
import { useAccount, useOutbox } from '../../../context/AccountContext.jsx';

const SCREEN_OF_FORM = {
  pickup: 'PickupForm',
  shopping: 'ShoppingForm',
  card: 'CardForm',
  event: 'EventForm',
};

/** What the person typed for writes that the server refused, until they reuse or discard it. */
export function RefusedWrites() {
  const { t } = useTranslation();
  const { outbox } = useAccount();
  const navigation = useNavigation();
  const kept = useOutbox((state) => state.refused).filter(({ typed }) => typed);

  function openCoupons(entryId) {
    outbox.discard(entryId);
    navigation.navigate('Coupons', { tab: 'forMe' });
  }

  return kept.map(({ id, kind, typed, refusal, request }) => (
    <Notice
      key={id}
      icon={CircleAlert}
      tone="danger"
      text={t(request.data?.action === 'edit' ? 'sync.refusedEditTitle' : 'sync.refusedTitle', {
        reason: refusal.message,
      })}
    >
      <Text variant="label" selectable>
        {typed.text}
      </Text>
      <Row wraps gap={spacing.sm}>
        {kind === 'redemption.add' && (
          <Button
            small
            variant="raised"
            title={t('coupons.view')}
            onPress={() => openCoupons(id)}
          />
        )}
        {typed.form && (
          <Button
            small
            variant="raised"
            title={t('sync.editAndResend')}
            onPress={() => navigation.navigate(SCREEN_OF_FORM[typed.form], { refusedId: id })}
          />
        )}
        <Button
          small
          variant="raised"
          title={t('sync.discard')}
          onPress={() => outbox.discard(id)}
        />
      </Row>
    </Notice>
  ));
}
