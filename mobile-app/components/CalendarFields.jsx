// These fields run the native picker in UTC. The JavaScript engine keeps the time zone that it
// started in, so a local Date could name another day than the picker shows.
import { getWallClock } from '@kissmile/core';
import X from 'lucide-react-native/icons/x';
import { useFormat } from '../context/LocaleContext.jsx';
import { useToday } from '../hooks/useToday.js';
import { DateField } from './DateField.jsx';
import { IconButton } from './IconButton.jsx';

const createUtcDate = (date, time = '12:00') => new Date(`${date}T${time}Z`);

/** A date as YYYY-MM-DD. With `clearLabel` it may be null, and the picker opens at `defaultDate`. */
export function CalendarDateField({
  value,
  defaultDate,
  maxDate,
  clearLabel,
  onChange,
  ...fieldProps
}) {
  const format = useFormat();
  return (
    <DateField
      mode="date"
      timeZoneName="UTC"
      text={value && format.calendarDate(value)}
      value={createUtcDate(value ?? defaultDate)}
      minimumDate={createUtcDate('1900-01-01')}
      maximumDate={createUtcDate(maxDate ?? '2100-12-31')}
      onChange={(picked) => onChange(getWallClock(picked, 'UTC').date)}
      {...fieldProps}
    >
      {value && clearLabel && (
        <IconButton icon={X} label={clearLabel} onPress={() => onChange(null)} />
      )}
    </DateField>
  );
}

export function PastDateField(props) {
  return <CalendarDateField maxDate={useToday()} {...props} />;
}

/** A time of day as HH:mm:ss. */
export function ClockTimeField({ value, onChange, ...fieldProps }) {
  const format = useFormat();
  const utcDate = createUtcDate('2000-01-01', value);
  return (
    <DateField
      mode="time"
      timeZoneName="UTC"
      text={format.timeInZone(utcDate, 'UTC')}
      value={utcDate}
      onChange={(picked) => onChange(getWallClock(picked, 'UTC').time)}
      {...fieldProps}
    />
  );
}
