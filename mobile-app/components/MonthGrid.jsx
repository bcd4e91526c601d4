import {
  addCalendarDays,
  addCalendarMonths,
  countDaysBetween,
  getMonthRange,
} from '@kissmile/core';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';
import { radii, spacing, TOUCH_TARGET } from '../constants/theme.js';
import { useLocale } from '../context/LocaleContext.jsx';
import { useTheme } from '../context/ThemeContext.jsx';
import { Card } from './Card.jsx';
import { memoizeByValue } from './memoizeByValue.js';
import { Pager } from './Pager.jsx';
import { Row } from './Row.jsx';
import { Text } from './Text.jsx';

/** Returns the weeks that cover `date`'s month, each as seven dates. `firstWeekday` 0 is Sunday. */
function listWeeks(date, firstWeekday) {
  const { fromDate, toDate } = getMonthRange(date);
  const leadingDayCount = (new Date(fromDate).getUTCDay() - firstWeekday + 7) % 7;
  const gridStart = addCalendarDays(fromDate, -leadingDayCount);
  const weekCount = Math.floor(countDaysBetween(gridStart, toDate) / 7) + 1;
  return Array.from({ length: weekCount }, (_, weekIndex) =>
    Array.from({ length: 7 }, (_, dayIndex) =>
      addCalendarDays(gridStart, weekIndex * 7 + dayIndex),
    ),
  );
}

/**
 * The month of `monthDate`, above `children`. `describeDate(date)` returns a day's appearance:
 * `{ style, textTone, dotTones, isSelected, isDisabled }`, and the `summary` that a screen reader
 * says after the date. `onChangeMonth` receives the new month's first date, or `today` if it is in it.
 */
export function MonthGrid({
  monthDate,
  today,
  describeDate,
  onChangeMonth,
  onPressDate,
  children,
}) {
  const { format, firstWeekday } = useLocale();
  const weeks = listWeeks(monthDate, firstWeekday);
  const month = monthDate.slice(0, 7);

  function changeMonth(monthCount) {
    const firstDate = addCalendarMonths(`${month}-01`, monthCount);
    onChangeMonth(today.startsWith(firstDate.slice(0, 7)) ? today : firstDate);
  }

  const renderDay = (date, dayIndex) =>
    date.startsWith(month) ? (
      <DayButton
        key={dayIndex}
        date={date}
        isToday={date === today}
        onPressDate={onPressDate}
        {...describeDate(date)}
      />
    ) : (
      <View key={dayIndex} style={styles.cell} />
    );

  return (
    <Card style={styles.card}>
      <Pager
        unit="month"
        title={format.month(monthDate)}
        onStep={changeMonth}
        style={styles.header}
      />
      <Row aria-hidden gap={0} style={styles.weekdays}>
        {weeks[0].map((date, dayIndex) => (
          <Text key={dayIndex} variant="tag" tone="soft" maxFontScale={1.2} centred fills>
            {format.weekday(date)}
          </Text>
        ))}
      </Row>
      {weeks.map((week, weekIndex) => (
        <Row key={weekIndex} gap={0}>
          {week.map(renderDay)}
        </Row>
      ))}
      {children}
    </Card>
  );
}

const DayButton = memoizeByValue(function DayButton({
  date,
  isToday,
  isSelected,
  isDisabled,
  style,
  textTone,
  dotTones,
  summary,
  onPressDate,
}) {
  const { t } = useTranslation();
  const { colors, tones } = useTheme();
  const { format } = useLocale();
  const labelParts = [isToday && t('format.today'), format.calendarDate(date), summary];

  return (
    <Pressable
      role="button"
      aria-label={labelParts.filter(Boolean).join(', ')}
      accessibilityState={{ selected: isSelected }}
      disabled={isDisabled}
      onPress={() => onPressDate(date)}
      style={({ pressed }) => [styles.cell, pressed && { backgroundColor: tones.accent.edge }]}
    >
      <View style={[styles.day, style]}>
        <Text
          variant={isToday || isSelected ? 'strong' : 'body'}
          tone={textTone}
          maxFontScale={1.3}
        >
          {Number(date.slice(8))}
        </Text>
        <Row gap={2} style={styles.dots}>
          {dotTones.map((tone, index) => (
            <View
              key={index}
              style={[styles.dot, { backgroundColor: tones[tone]?.ink ?? colors[tone] }]}
            />
          ))}
        </Row>
      </View>
    </Pressable>
  );
});

const styles = StyleSheet.create({
  card: { gap: 0, padding: spacing.sm },
  header: { padding: spacing.xs },
  weekdays: { paddingVertical: 6 },
  cell: { flex: 1, minHeight: TOUCH_TARGET, padding: 1.5, borderRadius: radii.md },
  day: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 14,
    borderWidth: 1.5,
    borderColor: 'transparent',
    // Android keeps a reused cell's dotted border unless another style replaces it.
    borderStyle: 'solid',
  },
  dots: { position: 'absolute', bottom: 3 },
  dot: { width: 5, height: 5, borderRadius: radii.full },
});
