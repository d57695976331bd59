import {t} from 'i18next';
import {DateTime} from 'luxon';
import {memoizeByValue} from '../domain/collections';
import {
  countDaysBetween,
  DAY_MS,
  getWallClock,
  HOUR_MS,
  MINUTE_MS,
  type DateSlot,
} from '../domain/slots';

type DateStyle =
  | 'day'
  | 'weekday'
  | 'month'
  | 'monthYear'
  | 'monthDay'
  | 'weekdayMonthDay'
  | 'full';

function formatWallClock(isoText: string, pattern: string): string {
  return DateTime.fromISO(isoText, {zone: 'utc', locale: 'en-US'}).toFormat(
    pattern,
  );
}

const getDateFormatter = memoizeByValue((style: DateStyle) =>
  memoizeByValue((date: string) =>
    formatWallClock(date, t(`dates.patterns.${style}`)),
  ),
);

export function formatDate(date: string, style: DateStyle): string {
  return getDateFormatter(style)(date);
}

/** "17:05" becomes "5:05 PM". */
export function formatTimeOfDay(time: string): string {
  return formatWallClock(time, t('dates.patterns.time'));
}

/** 17 becomes "5 PM". `hour` is from 0 to 24. */
export function formatHour(hour: number): string {
  const time = `${String(hour).padStart(2, '0')}:00`;
  return formatWallClock(time, t('dates.patterns.hour'));
}

function getRelativeDayName(date: string, today: string): string | null {
  switch (countDaysBetween(today, date)) {
    case -1:
      return t('dates.yesterday');
    case 0:
      return t('dates.today');
    case 1:
      return t('dates.tomorrow');
    default:
      return null;
  }
}

/** "Today", or "Mon, Nov 16". */
export function formatRelativeDate(date: string, today: string): string {
  return getRelativeDayName(date, today) ?? formatDate(date, 'weekdayMonthDay');
}

/** "Today, Nov 14", or "Mon, Nov 16". */
export function formatDayAndDate(date: string, today: string): string {
  return t('dates.dayAndDate', {
    day: date === today ? t('dates.today') : formatDate(date, 'weekday'),
    date: formatDate(date, 'monthDay'),
  });
}

/** "5:05 PM" today, and "Nov 13, 5:05 PM" on another day. */
export function formatInstant(
  timeMs: number,
  timezone: string,
  today: string,
): string {
  const {date, time} = getWallClock(timeMs, timezone);
  return date === today
    ? formatTimeOfDay(time)
    : t('dates.dateAndTime', {
        date: formatDate(date, 'monthDay'),
        time: formatTimeOfDay(time),
      });
}

/** "Today · Morning". */
export function formatSlot({date, slot}: DateSlot, today: string): string {
  return `${formatRelativeDate(date, today)} · ${t(`slots.long.${slot}`)}`;
}

/** For use inside a sentence: "this morning", "tomorrow afternoon", "Nov 16 morning". */
export function formatSlotPhrase(
  {date, slot}: DateSlot,
  today: string,
): string {
  const day = (['today', 'tomorrow'] as const)[
    countDaysBetween(today, date)
  ] as 'today' | 'tomorrow' | undefined;
  return t(`slots.phrases.${day ?? 'other'}.${slot}`, {
    date: formatDate(date, 'weekdayMonthDay'),
  });
}

/** "just now", "20 minutes ago", "3 hours ago", "2 days ago". */
export function formatAge(ageMs: number): string {
  if (ageMs < MINUTE_MS) {
    return t('dates.justNow');
  }
  if (ageMs < HOUR_MS) {
    return t('dates.minutesAgo', {count: Math.floor(ageMs / MINUTE_MS)});
  }
  return ageMs < DAY_MS
    ? t('dates.hoursAgo', {count: Math.floor(ageMs / HOUR_MS)})
    : t('dates.daysAgo', {count: Math.floor(ageMs / DAY_MS)});
}

export function formatDateWithYear(date: string): string {
  return t('dates.dateWithYear', {
    date: formatDate(date, 'monthDay'),
    year: date.slice(0, 4),
  });
}
