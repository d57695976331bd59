/**
 * A season is identified by the year in which it starts. It runs for 12 months from the club's
 * `seasonStart`, which is written `MM-DD`.
 */

interface SeasonRange {
  startDate: string;
  /** Exclusive: the first date of the next season. */
  endDate: string;
}

interface DatedRow {
  date: string;
}

export function getSeason(date: string, seasonStart: string): number {
  const year = Number(date.slice(0, 4));
  return date.slice(5) < seasonStart ? year - 1 : year;
}

export function getSeasonRange(
  season: number,
  seasonStart: string,
): SeasonRange {
  return {
    startDate: `${season}-${seasonStart}`,
    endDate: `${season + 1}-${seasonStart}`,
  };
}

export function filterBySeason<Row extends DatedRow>(
  rows: readonly Row[],
  season: number,
  seasonStart: string,
): Row[] {
  const {startDate, endDate} = getSeasonRange(season, seasonStart);
  return rows.filter(({date}) => date >= startDate && date < endDate);
}

/** Returns the season of `today` and every season that has a row, newest first. */
export function listSeasons(
  rows: readonly DatedRow[],
  today: string,
  seasonStart: string,
): number[] {
  const dates = new Set(rows.map(row => row.date)).add(today);
  const seasons = new Set([...dates].map(date => getSeason(date, seasonStart)));
  return [...seasons].sort((first, second) => second - first);
}

/** "2026–27", or "2026" for a season that is a calendar year. */
export function formatSeason(season: number, seasonStart: string): string {
  return seasonStart === '01-01'
    ? String(season)
    : `${season}–${String(season + 1).slice(2)}`;
}
