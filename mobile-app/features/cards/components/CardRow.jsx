import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Badge, Card, MediaRow, memoizeByValue, Row, Text } from '../../../components/index.js';
import { GUTTER, spacing } from '../../../constants/theme.js';
import { useFormat } from '../../../context/LocaleContext.jsx';
import { getDesignName } from '../art/cardDesigns.js';
import { SceneThumbnail, WrapperThumbnail } from './CardThumbnail.jsx';
import { SentStatusBadge } from './SentStatusBadge.jsx';

const THUMBNAIL_SIZE = 68;

export const CardRow = memoizeByValue(function CardRow({ card, isSent }) {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  // An unread card shows neither its picture nor its text, which are revealed by opening it.
  const isSealed = !isSent && !card.readAt;

  return (
    <Card
      tone={isSealed ? 'accent' : undefined}
      style={styles.row}
      onPress={() => navigation.navigate('Card', { id: card.id })}
    >
      <MediaRow
        textGap={2}
        leading={
          isSealed ? (
            <WrapperThumbnail kind={card.kind} size={THUMBNAIL_SIZE} />
          ) : (
            <SceneThumbnail card={card} size={THUMBNAIL_SIZE} />
          )
        }
        trailing={isSealed && <Badge tone="accent" label={t('activity.new')} />}
      >
        <Text variant="strong" maxLineCount={2}>
          {card.occasionTitle ?? t(`cards.names.${getDesignName(card)}`)}
        </Text>
        {!isSealed && (
          <Text variant="small" maxLineCount={1}>
            {card.body}
          </Text>
        )}
        <Text variant="caption" tone="soft">
          {format.dayAndTime(isSent ? card.sentAt : card.deliverAt)}
        </Text>
        {isSent && (
          <Row style={styles.status}>
            <SentStatusBadge card={card} />
          </Row>
        )}
      </MediaRow>
    </Card>
  );
});

const styles = StyleSheet.create({
  row: { padding: GUTTER },
  status: { marginTop: spacing.xs },
});
