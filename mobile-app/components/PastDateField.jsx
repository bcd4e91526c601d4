import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';
import X from 'lucide-react-native/icons/x';
import { useFormat } from '../context/LocaleContext.jsx';
import { DateField } from './DateField.jsx';
import { IconButton } from './IconButton.jsx';

/** An optional date up to today, as YYYY-MM-DD or null. The picker opens at `defaultDate`. */
export function PastDateField({ value, defaultDate, clearLabel, onChange, ...fieldProps }) {
  const format = useFormat();
  return (
    <DateField
      mode="date"
      text={value && format.calendarDate(value)}
      value={parseISO(value ?? defaultDate)}
      minimumDate={parseISO('1900-01-01')}
      maximumDate={new Date()}
      onChange={(date) => onChange(lightFormat(date, 'yyyy-MM-dd'))}
      {...fieldProps}
    >
      {value && <IconButton icon={X} label={clearLabel} onPress={() => onChange(null)} />}
    </DateField>
  );
}
