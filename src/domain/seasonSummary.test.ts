import {
  buildClub,
  buildHarvest,
  buildHuntLog,
  buildSighting,
} from '../../test/builders';
import {computeSeasonSummary} from './seasonSummary';

test.each([
  ['an ordinary hunt', '2026-11-13', '05:40', '10:10', 4.5],
  ['a hunt past midnight', '2026-11-13', '21:00', '01:30', 4.5],
  ['a hunt with equal times', '2026-11-13', '06:00', '06:00', 0],
  [
    'a hunt through the end of daylight saving',
    '2026-10-31',
    '22:00',
    '03:00',
    6,
  ],
  [
    'a hunt through the start of daylight saving',
    '2027-03-14',
    '01:00',
    '07:00',
    5,
  ],
])(
  'the hours of %s are elapsed time',
  (_, date, startTime, endTime, expected) => {
    const logs = [buildHuntLog({date, startTime, endTime})];

    expect(computeSeasonSummary(logs, buildClub()).durationHours).toBe(
      expected,
    );
  },
);

test('species are ordered by animals seen, not by sighting rows', () => {
  const sightings = [
    buildSighting({species: 'Hog', count: 2}),
    buildSighting({species: 'hog', count: 1}),
    buildSighting({species: 'Turkey', count: 9}),
  ];

  const summary = computeSeasonSummary(
    [buildHuntLog({sightings})],
    buildClub(),
  );

  expect(summary.species).toMatchObject([
    {name: 'Turkey', sightingCount: 9},
    {name: 'Hog', sightingCount: 3},
  ]);
});

test('harvests are listed newest first', () => {
  const logs = ['2026-10-05', '2026-11-02'].map(date =>
    buildHuntLog({date, harvests: [buildHarvest()]}),
  );

  const {harvests} = computeSeasonSummary(logs, buildClub());

  expect(harvests.map(({log}) => log.date)).toEqual([
    '2026-11-02',
    '2026-10-05',
  ]);
});
