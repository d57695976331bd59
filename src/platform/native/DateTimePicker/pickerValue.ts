import {DateTime} from 'luxon';
import type {DateTimePickerProps} from '../../views';

type Mode = DateTimePickerProps['mode'];

const FORMATS: Record<Mode, string> = {date: 'yyyy-MM-dd', time: 'HH:mm'};

/**
 * Returns an instant at which the device's clock reads `value`. Noon and mid-January avoid the hour
 * that a daylight saving transition skips.
 */
export function parsePickerValue(mode: Mode, value: string): Date {
  const dateTime =
    mode === 'date'
      ? `${value}T12:00`
      : `${DateTime.now().year}-01-15T${value}`;
  return DateTime.fromISO(dateTime).toJSDate();
}

export function formatPickerValue(mode: Mode, date: Date): string {
  return DateTime.fromJSDate(date).toFormat(FORMATS[mode], {locale: 'en-US'});
}

export function parseMaximumDate({
  mode,
  maxDate,
}: DateTimePickerProps): Date | undefined {
  return mode === 'date' && maxDate
    ? DateTime.fromISO(maxDate).endOf('day').toJSDate()
    : undefined;
}
