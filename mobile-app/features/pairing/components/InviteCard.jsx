import Share2 from 'lucide-react-native/icons/share-2';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button, Card, QueryStatus, Text } from '../../../components/index.js';
import { useDevice } from '../../../context/KissmileContext.jsx';
import { useFormat } from '../../../context/LocaleContext.jsx';
import { useInvite } from '../hooks/usePairing.js';

export function InviteCard() {
  const { t } = useTranslation();
  const { shareText } = useDevice().system;
  const format = useFormat();
  const invite = useInvite();
  const code = invite.data?.inviteCode;

  return (
    <>
      <QueryStatus query={invite} />
      {code && (
        <Card tone="accent">
          <View style={styles.invite}>
            <Text variant="label" centred>
              {t('pairing.myCode')}
            </Text>
            <Text
              selectable
              variant="display"
              tone="accent"
              adjustsFontSizeToFit
              numberOfLines={1}
              style={styles.code}
            >
              {code}
            </Text>
            <Text variant="caption" tone="soft" centred>
              {t('pairing.validUntil', { when: format.dayAndTime(invite.data.inviteExpiresAt) })}
            </Text>
          </View>
          <Button
            small
            variant="raised"
            icon={Share2}
            title={t('pairing.share')}
            onPress={() => shareText(t('pairing.shareMessage', { code }))}
          />
        </Card>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  invite: { alignItems: 'center' },
  code: { fontSize: 36, lineHeight: 52, letterSpacing: 6 },
});
