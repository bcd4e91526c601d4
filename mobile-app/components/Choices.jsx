import { StyleSheet } from 'react-native';
import { GUTTER, radii, spacing, TOUCH_TARGET } from '../constants/theme.js';
import { useTheme } from '../context/ThemeContext.jsx';
import { Field } from './Field.jsx';
import { Row } from './Row.jsx';
import { Text } from './Text.jsx';
import { Touchable } from './Touchable.jsx';

/** A row of chips, of which one is chosen. */
export function Choices({ label, hidesLabel, options, labelOf, value, onChange, error }) {
  const { colors, tones } = useTheme();
  const chosenLook = { backgroundColor: tones.accent.tint, borderColor: tones.accent.ink };
  const plainLook = { backgroundColor: colors.surface, borderColor: colors.border };
  return (
    <Field label={!hidesLabel && label} error={error}>
      <Row wraps gap={spacing.sm} role="radiogroup" aria-label={label}>
        {options.map((option) => (
          <Touchable
            key={option}
            role="radio"
            aria-checked={option === value}
            onPress={() => onChange(option)}
            style={[styles.chip, option === value ? chosenLook : plainLook]}
          >
            <Text variant="label" tone={option === value ? 'accent' : 'soft'}>
              {labelOf(option)}
            </Text>
          </Touchable>
        ))}
      </Row>
    </Field>
  );
}

const styles = StyleSheet.create({
  chip: {
    flexGrow: 1,
    minHeight: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: GUTTER,
    borderRadius: radii.full,
    borderWidth: 1.5,
  },
});
