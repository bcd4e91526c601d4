/** "Tomorrow" has a key of its own, because Chinese has no plural form for a `dayCount` of 1. */
export const formatDaysUntil = (t, dayCount) =>
  dayCount === 1 ? t('format.tomorrow') : t('calendar.inDays', { count: dayCount });
