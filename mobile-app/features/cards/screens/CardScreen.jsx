import Pencil from 'lucide-react-native/icons/pencil';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  Button,
  Confetti,
  QueryStatus,
  Rise,
  Screen,
  Text,
  TopBar,
} from '../../../components/index.js';
import { spacing } from '../../../constants/theme.js';
import { useAccount } from '../../../context/AccountContext.jsx';
import { useDevice } from '../../../context/KissmileContext.jsx';
import { useFormat } from '../../../context/LocaleContext.jsx';
import { useAnnouncement } from '../../../hooks/useAnnouncement.js';
import { NotificationReadMarker } from '../../notifications/index.js';
import { useMe } from '../../profile/index.js';
import { getDesignName } from '../art/cardDesigns.js';
import { CardFace } from '../components/CardFace.jsx';
import { SealedCard } from '../components/SealedCard.jsx';
import { SentStatusBadge } from '../components/SentStatusBadge.jsx';
import { useCard } from '../hooks/useCards.js';
import { createCardReadWrite } from '../services/index.js';

export function CardScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { user } = useMe();
  const { outbox } = useAccount();
  const { haptics } = useDevice();
  const { card, query } = useCard(route.params.id);
  const [wasOpenedHere, setWasOpenedHere] = useState(false);
  const isReceived = card?.recipientId === user.id;
  const isSealed = isReceived && !card.readAt && !wasOpenedHere;

  function markOpened() {
    setWasOpenedHere(true);
    haptics.success();
    // If the write cannot be stored, the only effect is that the card is sealed again later.
    outbox.add(createCardReadWrite(card)).catch(() => {});
  }

  const title = card ? t(`cards.names.${getDesignName(card)}`) : t('navigation.Mailbox');
  const footer = isReceived && !isSealed && (
    <Button
      variant="soft"
      icon={Pencil}
      title={t('cards.reply')}
      onPress={() => navigation.navigate('CardForm')}
    />
  );
  return (
    <Screen header={<TopBar goesBack title={title} />} footer={footer}>
      {!card && <QueryStatus query={query} />}
      {isSealed && <SealedCard kind={card.kind} onOpened={markOpened} />}
      {card && !isSealed && (
        <OpenCard card={card} isReceived={isReceived} isJustOpened={wasOpenedHere} />
      )}
      {card && <NotificationReadMarker isShown={({ refId }) => refId === card.id} />}
    </Screen>
  );
}

function OpenCard({ card, isReceived, isJustOpened }) {
  const format = useFormat();
  const captionParts = [
    card.occasionTitle,
    format.dayAndTime(isReceived ? card.deliverAt : card.sentAt),
  ];
  useAnnouncement(isJustOpened && card.body);
  return (
    <>
      <Rise>
        <CardFace card={card} />
        {isJustOpened && (
          <View style={styles.confetti}>
            <Confetti radius={150} />
          </View>
        )}
      </Rise>
      <View style={styles.caption}>
        <Text variant="caption" tone="soft" centred>
          {captionParts.filter(Boolean).join(' · ')}
        </Text>
        {!isReceived && <SentStatusBadge card={card} />}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  confetti: { position: 'absolute', top: 150, left: '50%' },
  caption: { alignItems: 'center', gap: spacing.sm },
});
