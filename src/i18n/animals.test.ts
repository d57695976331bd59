import '.';
import {buildHarvest, buildHuntLog, buildSighting} from '../../test/builders';
import {
  formatDistinctAnimal,
  summarizeHarvests,
  summarizeSightings,
} from './animals';

test('a summary adds up species that differ only in case, largest count first', () => {
  const sightings = [
    buildSighting({sex: 'male'}),
    buildSighting({species: 'Nilgai', count: 2}),
    buildSighting({species: 'nilgai', count: 3}),
  ];

  expect(summarizeSightings(buildHuntLog({sightings}))).toBe(
    '5\u00a0Nilgai, 1\u00a0buck',
  );
});

test('a harvest is not counted as a sighting', () => {
  const log = buildHuntLog({harvests: [buildHarvest()]});

  expect(summarizeSightings(log)).toBe('Nothing else seen');
});

test.each([
  ['8-point', [buildHarvest({points: 8})]],
  ['Doe taken', [buildHarvest({sex: 'female'})]],
  ['2 taken', [buildHarvest(), buildHarvest()]],
])('harvests are summarized as "%s"', (expectedText, harvests) => {
  expect(summarizeHarvests(harvests)).toBe(expectedText);
});

test('the does of two species are told apart', () => {
  const animals = [buildSighting({species: 'Mule deer'}), buildSighting()];

  expect(formatDistinctAnimal(animals[0], animals)).toBe('Doe (Mule deer)');
});
