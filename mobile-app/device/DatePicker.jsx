import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent } from 'react';
import { Platform } from 'react-native';

/** Mounted while a date or time is being chosen: a wheel in place on iOS, a dialog on Android. */
export function DatePicker(props) {
  return Platform.OS === 'android' ? <Dialog {...props} /> : <Wheel {...props} />;
}

function Wheel({
  isDark,
  isFieldEmpty,
  languageTag,
  onChange,
  mode,
  value,
  minimumDate,
  maximumDate,
  timeZoneName,
}) {
  // The wheel reports only changes, so the value that it opens on could not be chosen otherwise.
  const fillEmptyField = useEffectEvent(() => isFieldEmpty && onChange(value));
  useEffect(() => {
    fillEmptyField();
  }, []);

  return (
    <DateTimePicker
      {...{ mode, value, minimumDate, maximumDate, timeZoneName }}
      display="spinner"
      locale={languageTag}
      themeVariant={isDark ? 'dark' : 'light'}
      onValueChange={(event, date) => onChange(date)}
    />
  );
}

function Dialog({
  onChange,
  onClose,
  mode,
  value,
  minimumDate,
  maximumDate,
  timeZoneName,
  is24Hour,
}) {
  // Opened once: the library's component would reset the dialog at every render of the form.
  const open = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      ...{ mode, value, minimumDate, maximumDate, timeZoneName, is24Hour },
      onDismiss: onClose,
      onValueChange(event, date) {
        onClose();
        onChange(date);
      },
    }),
  );
  useEffect(() => {
    open();
  }, []);
  return null;
}
