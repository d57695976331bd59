import {t} from 'i18next';
import {getSeasonRange} from '../domain/seasons';
import {addDays} from '../domain/slots';
import {formatDate} from './dates';

function formatDateWithYear(date: string): string {
  return t('seasons.dateWithYear', {
    date: formatDate(date, 'monthDay'),
    year: date.slice(0, 4),
  });
}

/** "Jul 1, 2026 – Jun 30, 2027". */
export function formatSeasonRange(season: number, seasonStart: string): string {
  const {startDate, endDate} = getSeasonRange(season, seasonStart);
  return t('seasons.range', {
    firstDate: formatDateWithYear(startDate),
    lastDate: formatDateWithYear(addDays(endDate, -1)),
  });
}
