import { getInstantAt, getWallClock } from '@kissmile/core';
import { readLocale } from './locale.js';

const STYLE = { padding: 12, border: '1px solid gray', borderRadius: 16, font: '16px system-ui' };

/** Like a phone's picker, it changes only the date or only the time of `value`. */
export function DatePicker({
  mode,
  value,
  timeZoneName = readLocale().timeZone,
  isDark,
  onChange,
}) {
  const wallClock = getWallClock(value, timeZoneName);
  const parts = { date: wallClock.date, time: wallClock.time.slice(0, 5) };

  function handleChange({ target }) {
    const { date, time } = { ...parts, [mode]: target.value };
    if (target.validity.valid) onChange(new Date(getInstantAt(date, time, timeZoneName)));
  }

  return (
    <input
      required
      type={mode}
      min="1900-01-01"
      max="2100-12-31"
      aria-label={`Pick a ${mode}`}
      defaultValue={parts[mode]}
      onChange={handleChange}
      style={{ ...STYLE, colorScheme: isDark ? 'dark' : 'light' }}
    />
  );
}
