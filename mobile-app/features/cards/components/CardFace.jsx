import { parseOccasionId } from '@kissmile/core';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Svg } from 'react-native-svg';
import { Row, Text, TextInput } from '../../../components/index.js';
import { fonts, MAX_FONT_SCALE, radii, spacing } from '../../../constants/theme.js';
import { useTheme } from '../../../context/ThemeContext.jsx';
import { useMe } from '../../profile/index.js';
import { CARD_DESIGNS, getDesignName } from '../art/cardDesigns.js';

// Caveat is much smaller than Inter at the same `fontSize`, so it may grow past the usual limit.
const HEADING_MAX_FONT_SCALE = 1.4;

function getHeadingKey(card) {
  const designName = getDesignName(card);
  const isSendersBirthday =
    designName === 'birthday' && parseOccasionId(card.occasion).refId === card.senderId;
  return `cards.headings.${isSendersBirthday ? 'sendersBirthday' : designName}`;
}

/** The card as its recipient sees it. With `onChangeBody`, its message is edited in place. */
export function CardFace({ card, onChangeBody }) {
  const { t } = useTranslation();
  const { shadows } = useTheme();
  const { user, myName, partnerName } = useMe();
  const { Scene, paperColor, headingColor, textColor } = CARD_DESIGNS[getDesignName(card)];
  const signature =
    card.kind === 'bottle'
      ? t('cards.anonymousSignature')
      : t('cards.signature', { name: card.senderId === user.id ? myName : partnerName });
  const messageStyle = [styles.message, { color: textColor }];

  return (
    <View style={[styles.card, { backgroundColor: paperColor, boxShadow: shadows.floating }]}>
      <View aria-hidden style={styles.scene}>
        <Svg width="100%" height="100%" viewBox="0 0 320 170" preserveAspectRatio="xMidYMid slice">
          <Scene />
        </Svg>
      </View>
      <View style={styles.content}>
        <Text
          role="heading"
          maxFontScale={HEADING_MAX_FONT_SCALE}
          style={[styles.heading, { color: headingColor }]}
        >
          {t(getHeadingKey(card))}
        </Text>
        {onChangeBody ? (
          <TextInput
            multiline
            scrollEnabled={false}
            maxFontScale={MAX_FONT_SCALE}
            aria-label={t('cardForm.message')}
            placeholder={t(`cardForm.placeholders.${card.kind}`)}
            placeholderTextColor={`${textColor}B8`}
            cursorColor={headingColor}
            value={card.body}
            onChangeText={onChangeBody}
            style={[messageStyle, styles.input, { borderColor: `${headingColor}66` }]}
          />
        ) : (
          <Text selectable maxFontScale={MAX_FONT_SCALE} style={messageStyle}>
            {card.body}
          </Text>
        )}
        <Row style={styles.footer}>
          <Text maxFontScale={MAX_FONT_SCALE} style={[styles.signature, { color: headingColor }]}>
            {signature}
          </Text>
          {card.sticker && (
            <Text
              maxFontScale={1}
              numberOfLines={1}
              style={[styles.sticker, { color: headingColor }]}
            >
              {card.sticker}
            </Text>
          )}
        </Row>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: radii.lg },
  scene: {
    aspectRatio: 320 / 170,
    borderTopLeftRadius: radii.lg,
    borderTopRightRadius: radii.lg,
    overflow: 'hidden',
  },
  content: { gap: spacing.xs, paddingHorizontal: 20, paddingTop: 12, paddingBottom: spacing.sm },
  heading: { fontFamily: fonts.handwriting, fontSize: 36, lineHeight: 44 },
  message: { fontFamily: fonts.handwriting, fontSize: 24, lineHeight: 29 },
  input: {
    minHeight: 78,
    marginHorizontal: -9,
    padding: spacing.sm,
    borderRadius: radii.sm,
    borderWidth: 1,
    borderStyle: 'dashed',
    textAlignVertical: 'top',
  },
  footer: { minHeight: 52 },
  signature: { flex: 1, fontFamily: fonts.handwriting, fontSize: 22, lineHeight: 28 },
  sticker: { maxWidth: '50%', fontSize: 40, lineHeight: 52, transform: [{ rotate: '10deg' }] },
});
