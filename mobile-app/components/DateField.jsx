import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet } from 'react-native';
import { GUTTER } from '../constants/theme.js';
import { useDevice } from '../context/KissmileContext.jsx';
import { useLocale } from '../context/LocaleContext.jsx';
import { useTheme } from '../context/ThemeContext.jsx';
import { Field, FieldFrame } from './Field.jsx';
import { Text } from './Text.jsx';
import { Touchable } from './Touchable.jsx';

/** Shows `text`, and opens the phone's own picker for a `mode` of 'date' or 'time'. */
export function DateField({ label, icon, text, placeholder, error, children, ...picker }) {
  const { t } = useTranslation();
  const { DatePicker } = useDevice();
  const { isDark } = useTheme();
  const { uses24hourClock, languageTag } = useLocale();
  const [isOpen, setIsOpen] = useState(false);

  function toggle() {
    Keyboard.dismiss();
    setIsOpen(!isOpen);
  }

  return (
    <Field label={label} error={error}>
      <FieldFrame icon={icon} isActive={isOpen} isInvalid={Boolean(error)}>
        <Touchable
          aria-label={t('format.labelled', { label, value: text ?? placeholder })}
          aria-expanded={isOpen}
          onPress={toggle}
          style={styles.value}
        >
          <Text tone={text ? 'text' : 'soft'}>{text ?? placeholder}</Text>
        </Touchable>
        {children}
      </FieldFrame>
      {isOpen && (
        <DatePicker
          isDark={isDark}
          isFieldEmpty={!text}
          // A time picker keeps the phone's locale, which holds its 12- or 24-hour setting.
          languageTag={picker.mode === 'date' ? languageTag : undefined}
          is24Hour={uses24hourClock}
          onClose={() => setIsOpen(false)}
          {...picker}
        />
      )}
    </Field>
  );
}

const styles = StyleSheet.create({
  value: { flex: 1, minHeight: 50, justifyContent: 'center', paddingHorizontal: GUTTER },
});
