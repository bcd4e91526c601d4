import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { fonts, GUTTER, MAX_FONT_SCALE } from '../constants/theme.js';
import { useFontScale } from '../context/FontScaleContext.jsx';
import { useTheme } from '../context/ThemeContext.jsx';
import { Field, FieldFrame } from './Field.jsx';
import { TextInput } from './TextInput.jsx';

const COMPACT_PADDING = 15;

// iOS keeps a multiline input at the height of its previous text when `value` is cleared.
const getSingleLineStyle = (fontScale) => ({ height: 2 * COMPACT_PADDING + 20 * fontScale });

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
  const { fontScale } = useFontScale();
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
            isCompact &&
              input.value === '' &&
              getSingleLineStyle(Math.min(fontScale, input.maxFontScale ?? MAX_FONT_SCALE)),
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
