import { useState } from 'react';
import { PixelRatio, StyleSheet, TextInput } from 'react-native';
import { fonts, GUTTER } from '../constants/theme.js';
import { useTheme } from '../context/ThemeContext.jsx';
import { Field, FieldFrame } from './Field.jsx';

const COMPACT_PADDING = 15;

// iOS keeps a multiline input at the height of its previous text when `value` is cleared.
const getSingleLineStyle = () => ({ height: 2 * COMPACT_PADDING + 20 * PixelRatio.getFontScale() });

/**
 * `isCode` sets a short code in large, spaced type. `isCompact` makes a multiline input one line
 * high until its text wraps. `children` stand at the end of the frame.
 */
export function TextField({
  label,
  error,
  hint,
  icon,
  iconTone,
  isCode,
  isCompact,
  isMarked,
  onFocus,
  children,
  ...input
}) {
  const { colors } = useTheme();
  const [hasFocus, setHasFocus] = useState(false);
  return (
    <Field label={label} error={error} hint={hint}>
      <FieldFrame
        icon={icon}
        iconTone={iconTone}
        isActive={hasFocus || isMarked}
        isInvalid={Boolean(error)}
      >
        <TextInput
          aria-label={label}
          placeholderTextColor={colors.soft}
          cursorColor={colors.accent}
          // A field that scrolls by itself is left under the keyboard on iOS.
          scrollEnabled={input.multiline && !isCompact ? false : undefined}
          onFocus={() => {
            setHasFocus(true);
            onFocus?.();
          }}
          onBlur={() => setHasFocus(false)}
          style={[
            styles.input,
            input.multiline && (isCompact ? styles.compact : styles.multiline),
            isCompact && input.value === '' && getSingleLineStyle(),
            isCode && styles.code,
            { color: colors.text },
          ]}
          {...input}
        />
        {children}
      </FieldFrame>
    </Field>
  );
}

const styles = StyleSheet.create({
  // The frame shows focus, so the input draws no outline of its own.
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 50,
    padding: GUTTER,
    fontFamily: fonts.regular,
    fontSize: 16,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multiline: { minHeight: 76, textAlignVertical: 'top' },
  compact: { maxHeight: 112, paddingTop: COMPACT_PADDING, paddingBottom: COMPACT_PADDING },
  code: { fontFamily: fonts.bold, fontSize: 22, letterSpacing: 6, textAlign: 'center' },
});
