import { StyleSheet } from 'react-native';
import { BAR_MAX_FONT_SCALE, radii, spacing, TOUCH_TARGET } from '../constants/theme.js';
import { useTheme } from '../context/ThemeContext.jsx';
import { Row } from './Row.jsx';
import { Text } from './Text.jsx';
import { Touchable } from './Touchable.jsx';

/** A segmented control that switches a screen's view. `labels` maps each value to its label. */
export function Tabs({ labels, value, onChange }) {
  const { colors, tones } = useTheme();
  const selectedStyle = { backgroundColor: tones.accent.tint, borderColor: tones.accent.edge };
  return (
    <Row gap={0} role="tablist" style={[styles.tabs, { backgroundColor: colors.field }]}>
      {Object.entries(labels).map(([option, label]) => (
        <Touchable
          key={option}
          role="tab"
          aria-selected={option === value}
          onPress={() => onChange(option)}
          style={[styles.tab, option === value && selectedStyle]}
        >
          <Text
            variant="label"
            tone={option === value ? 'accent' : 'soft'}
            centred
            maxFontScale={BAR_MAX_FONT_SCALE}
          >
            {label}
          </Text>
        </Touchable>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  tabs: {
    alignItems: 'stretch',
    marginHorizontal: spacing.md,
    marginVertical: spacing.xs,
    borderRadius: radii.md,
  },
  tab: {
    flex: 1,
    minHeight: TOUCH_TARGET,
    justifyContent: 'center',
    borderRadius: radii.md,
    borderWidth: 1.5,
    borderColor: 'transparent',
  },
});
