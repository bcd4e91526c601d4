import { StyleSheet } from 'react-native';
import { spacing } from '../constants/theme.js';
import { Chip } from './Chip.jsx';
import { Field } from './Field.jsx';
import { Row } from './Row.jsx';

/** A row of chips, of which one is chosen. */
export function Choices({ label, hidesLabel, options, labelOf, value, onChange, error }) {
  return (
    <Field label={!hidesLabel && label} error={error}>
      <Row wraps gap={spacing.sm} role="radiogroup" aria-label={label}>
        {options.map((option) => (
          <Chip
            key={option}
            role="radio"
            label={labelOf(option)}
            isChecked={option === value}
            onPress={() => onChange(option)}
            style={[styles.chip, options.length > 4 && styles.threePerLine]}
          />
        ))}
      </Row>
    </Field>
  );
}

const styles = StyleSheet.create({
  chip: { flexGrow: 1 },
  threePerLine: { minWidth: '28%' },
});
