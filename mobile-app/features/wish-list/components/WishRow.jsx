import Check from 'lucide-react-native/icons/check';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { memoizeByValue, Row, Text, Touchable } from '../../../components/index.js';
import { GUTTER, radii, spacing } from '../../../constants/theme.js';
import { useFormat } from '../../../context/LocaleContext.jsx';
import { useTheme } from '../../../context/ThemeContext.jsx';
import { useIsDelayed } from '../../../hooks/useQueueing.js';
import { useMe } from '../../profile/index.js';
import { DragHandle } from './DragHandle.jsx';

/** With `onMove(item, offset)`, the row has a drag handle and screen-reader move actions. */
export const WishRow = memoizeByValue(function WishRow({
  item,
  onToggle,
  onEdit,
  onMove,
  isHandleTouched,
}) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const caption = useCaption(item);
  const circleColors = item.done
    ? { backgroundColor: colors.accent, borderColor: colors.accent }
    : { borderColor: colors.outline };
  const moveProps = onMove && {
    accessibilityActions: [
      { name: 'moveUp', label: t('wishList.moveUp') },
      { name: 'moveDown', label: t('wishList.moveDown') },
    ],
    onAccessibilityAction: ({ nativeEvent }) =>
      onMove(item, nativeEvent.actionName === 'moveUp' ? -1 : 1),
  };

  return (
    <Row
      gap={0}
      style={[styles.row, { backgroundColor: colors.surface, borderColor: colors.border }]}
    >
      <Touchable
        role="checkbox"
        aria-label={item.text}
        aria-checked={item.done}
        onPress={() => onToggle(item)}
        style={styles.checkbox}
        {...moveProps}
      >
        <View style={[styles.circle, circleColors]}>
          {item.done && <Check size={15} strokeWidth={3} color={colors.onAccent} />}
        </View>
      </Touchable>
      <Touchable
        aria-label={t('wishList.editLabel', { text: item.text, caption: caption.text })}
        onPress={() => onEdit(item)}
        style={styles.body}
      >
        <Text tone={item.done ? 'soft' : 'text'} style={item.done && styles.doneText}>
          {item.text}
        </Text>
        <Text variant="caption" tone={caption.tone}>
          {caption.text}
        </Text>
      </Touchable>
      {onMove && <DragHandle isHandleTouched={isHandleTouched} />}
    </Row>
  );
});

function useCaption({ addedBy, doneBy, doneAt, isUnsent }) {
  const { t } = useTranslation();
  const { user, partnerName: name } = useMe();
  const format = useFormat();
  const isDelayed = useIsDelayed();
  const describeActor = (key, userId) =>
    t(`wishList.${key}.${userId === user.id ? 'self' : 'partner'}`, { name });

  if (isUnsent && isDelayed) return { tone: 'warning', text: t('sync.willSend') };
  const added = describeActor('addedBy', addedBy);
  if (!doneAt) return { tone: 'soft', text: added };
  const bought = `${describeActor('boughtBy', doneBy)} · ${format.day(doneAt)}`;
  return { tone: 'soft', text: `${bought}\n${added}` };
}

const styles = StyleSheet.create({
  row: { alignItems: 'stretch', marginBottom: 6, borderRadius: radii.md, borderWidth: 1 },
  checkbox: { width: 52, alignItems: 'center', justifyContent: 'center' },
  circle: {
    width: 24,
    height: 24,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
    borderWidth: 2,
  },
  body: { flex: 1, paddingVertical: spacing.sm, paddingRight: GUTTER },
  doneText: { textDecorationLine: 'line-through' },
});
