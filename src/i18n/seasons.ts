import {t} from 'i18next';
import {formatSeason, getSeasonRange} from '../domain/seasons';
import {addDays} from '../domain/slots';
import {formatDateWithYear} from './dates';

/** "Jul 1, 2026 – Jun 30, 2027". */
export function formatSeasonRange(season: number, seasonStart: string): string {
  const {startDate, endDate} = getSeasonRange(season, seasonStart);
  return t('seasons.range', {
    firstDate: formatDateWithYear(startDate),
    lastDate: formatDateWithYear(addDays(endDate, -1)),
  });
}

export function describeEmptySeason(
  season: number,
  seasonStart: string,
): {title: string; message: string} {
  return {
    title: t('insights.emptySeason.title', {
      season: formatSeason(season, seasonStart),
    }),
    message: t('insights.emptySeason.message', {
      range: formatSeasonRange(season, seasonStart),
    }),
  };
}
