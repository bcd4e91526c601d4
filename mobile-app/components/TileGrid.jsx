import { StyleSheet, View } from 'react-native';
import { radii, spacing } from '../constants/theme.js';
import { useFontScale } from '../context/FontScaleContext.jsx';
import { useTheme } from '../context/ThemeContext.jsx';
import { Field } from './Field.jsx';
import { Text } from './Text.jsx';
import { Touchable } from './Touchable.jsx';

const HALF_GAP = 3;

/** A radio group of tiles. Each of `options` is `{ value, label, picture, tone, isDisabled }`. */
export function TileGrid({
  label,
  columnCount,
  options,
  hidesOptionLabels,
  value,
  onChange,
  hint,
  error,
}) {
  const { colors, tones } = useTheme();
  const { isNarrow } = useFontScale();
  const columnWidth = `${100 / columnCount}%`;
  const cellStyle = isNarrow && !hidesOptionLabels ? styles.labelWidthCell : { width: columnWidth };

  function getTileColors({ value: optionValue, tone = 'accent' }) {
    return optionValue === value
      ? { backgroundColor: tones[tone].tint, borderColor: tones[tone].ink }
      : { backgroundColor: colors.surface, borderColor: colors.border };
  }

  return (
    <Field label={label} hint={hint} error={error}>
      <View role="radiogroup" aria-label={label} style={styles.grid}>
        {options.map((option) => (
          <View key={option.value} style={[styles.cell, cellStyle]}>
            <Touchable
              role="radio"
              aria-label={option.label}
              aria-checked={option.value === value}
              disabled={option.isDisabled}
              onPress={() => onChange(option.value)}
              style={[styles.tile, getTileColors(option)]}
            >
              {option.picture}
              {!hidesOptionLabels && (
                <Text variant="caption" numberOfLines={1} adjustsFontSizeToFit>
                  {option.label}
                </Text>
              )}
            </Touchable>
          </View>
        ))}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -HALF_GAP },
  cell: { padding: HALF_GAP },
  labelWidthCell: { flexGrow: 1, minWidth: '50%' },
  tile: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    paddingVertical: spacing.sm,
    borderRadius: radii.md,
    borderWidth: 1.5,
  },
});
