import {filterBySeason, formatSeason, getSeason, listSeasons} from './seasons';

test.each([
  ['2026-06-30', '07-01', 2025],
  ['2026-07-01', '07-01', 2026],
  ['2027-01-01', '07-01', 2026],
  ['2026-12-31', '01-01', 2026],
  ['2028-02-29', '03-01', 2027],
])('%s with seasonStart=%s is in season %d', (date, seasonStart, expected) => {
  expect(getSeason(date, seasonStart)).toBe(expected);
});

test('a season includes its first date and excludes its anniversary', () => {
  const rows = ['2026-06-30', '2026-07-01', '2027-06-30', '2027-07-01'].map(
    date => ({date}),
  );

  expect(filterBySeason(rows, 2026, '07-01')).toEqual([
    {date: '2026-07-01'},
    {date: '2027-06-30'},
  ]);
});

test('the current season is listed even without a row', () => {
  const rows = ['2023-11-01', '2025-01-05', '2024-10-01'].map(date => ({date}));

  expect(listSeasons(rows, '2026-11-14', '07-01')).toEqual([2026, 2024, 2023]);
});

test.each([
  ['07-01', '2026–27'],
  ['01-01', '2026'],
])(
  'season 2026 with seasonStart=%s is labelled %s',
  (seasonStart, expected) => {
    expect(formatSeason(2026, seasonStart)).toBe(expected);
  },
);
