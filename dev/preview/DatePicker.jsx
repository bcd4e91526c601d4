import { isValid } from 'date-fns/isValid';
import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';

const STYLE = { padding: 12, border: '1px solid gray', borderRadius: 16, font: '16px system-ui' };

/** Like a phone's picker, it changes only the date or only the time of `value`. */
export function DatePicker({ mode, value, isDark, onChange }) {
  const parts = { date: lightFormat(value, 'yyyy-MM-dd'), time: lightFormat(value, 'HH:mm') };

  function change({ target }) {
    const { date, time } = { ...parts, [mode]: target.value };
    const picked = parseISO(`${date}T${time}`);
    if (target.value && isValid(picked)) onChange(picked);
  }

  return (
    <input
      type={mode}
      aria-label={`Pick a ${mode}`}
      defaultValue={parts[mode]}
      onChange={change}
      style={{ ...STYLE, colorScheme: isDark ? 'dark' : 'light' }}
    />
  );
}
