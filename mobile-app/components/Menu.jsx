import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { Children } from 'react';
import { Pressable, StyleSheet, Switch, View } from 'react-native';
import { GUTTER, spacing } from '../constants/theme.js';
import { useFontScale } from '../context/FontScaleContext.jsx';
import { useTheme } from '../context/ThemeContext.jsx';
import { Card } from './Card.jsx';
import { Text } from './Text.jsx';

/** A card of rows with dividers, under an optional `title`. */
export function MenuGroup({ title, children, ...cardProps }) {
  const { colors } = useTheme();
  const dividerStyle = { borderTopWidth: 1, borderColor: colors.border };
  return (
    <View style={styles.group}>
      {title && (
        <Text variant="label" tone="soft" role="heading" style={styles.title}>
          {title}
        </Text>
      )}
      <Card style={styles.card} {...cardProps}>
        {Children.toArray(children).map((row, index) => (
          <View key={row.key} style={index > 0 && dividerStyle}>
            {row}
          </View>
        ))}
      </Card>
    </View>
  );
}

function RowLabel({ icon: Icon, label, hint, tone }) {
  const { tones } = useTheme();
  const { isNarrow } = useFontScale();
  return (
    <>
      {Icon && !isNarrow && (
        <Icon size={20} strokeWidth={1.8} color={tones[tone ?? 'accent'].ink} />
      )}
      <View style={styles.text}>
        <Text tone={tone}>{label}</Text>
        {Boolean(hint) && (
          <Text variant="small" tone="soft">
            {hint}
          </Text>
        )}
      </View>
    </>
  );
}

/** A pressable row. It ends in a chevron unless `accessory` replaces that. */
export function MenuRow({ icon, label, hint, tone, accessory, ...pressableProps }) {
  const { colors } = useTheme();
  return (
    <Pressable
      role="button"
      style={({ pressed }) => [styles.row, pressed && { backgroundColor: colors.field }]}
      {...pressableProps}
    >
      <RowLabel icon={icon} label={label} hint={hint} tone={tone} />
      {accessory ?? <ChevronRight size={18} color={colors.outline} />}
    </Pressable>
  );
}

export function SwitchRow({ value, onChange, ...labelProps }) {
  const { colors } = useTheme();
  const { isNarrow } = useFontScale();
  return (
    <View style={!isNarrow && styles.switchRow}>
      {/* Enlarges the touch target. Screen readers and keyboards use the switch itself. */}
      <Pressable
        accessible={false}
        tabIndex={-1}
        onPress={() => onChange(!value)}
        style={[styles.row, !isNarrow && styles.text]}
      >
        <RowLabel {...labelProps} />
      </Pressable>
      <View style={isNarrow && styles.stackedSwitch}>
        <Switch
          // Unlike View, Switch does not translate aria-label for the native side.
          accessibilityLabel={labelProps.label}
          value={value}
          onValueChange={onChange}
          thumbColor={colors.onAccent}
          trackColor={{ false: colors.outline, true: colors.accent }}
          ios_backgroundColor={colors.outline}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  group: { gap: spacing.sm },
  title: { paddingHorizontal: spacing.xs },
  card: { gap: 0, padding: 0, overflow: 'hidden' },
  row: {
    minHeight: 54,
    flexDirection: 'row',
    alignItems: 'center',
    gap: GUTTER,
    paddingHorizontal: spacing.md,
    paddingVertical: 10,
  },
  switchRow: { flexDirection: 'row', alignItems: 'center', paddingRight: spacing.md },
  stackedSwitch: { alignItems: 'flex-start', paddingLeft: spacing.md, paddingBottom: spacing.md },
  text: { flex: 1 },
});
