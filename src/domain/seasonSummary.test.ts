import {
  buildClub,
  buildHarvest,
  buildHuntLog,
  buildSighting,
} from '../../test/builders';
import {computeSeasonSummary} from './seasonSummary';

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
