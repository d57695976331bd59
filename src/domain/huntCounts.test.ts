import {findBestGroup, isExcludedFromBest, rankByHarvests} from './huntCounts';

function buildCounts(
  huntCount: number,
  sightingCount: number,
  harvestCount = 0,
) {
  return {huntCount, sightingCount, harvestCount};
}

test('a rate over 3 hunts outranks a higher rate over 2', () => {
  const groups = [buildCounts(2, 20), buildCounts(3, 6), buildCounts(10, 10)];

  expect(findBestGroup(groups)).toBe(groups[1]);
});

test('the highest rate is best while no group has 3 hunts', () => {
  const groups = [buildCounts(2, 6), buildCounts(1, 4)];

  expect(findBestGroup(groups)).toBe(groups[1]);
});

test('no group is best without a sighting', () => {
  expect(findBestGroup([buildCounts(5, 0)])).toBeUndefined();
});

test.each([
  [2, 3, true],
  [3, 3, false],
  [1, 2, false],
])(
  'a group of %d hunts beside a best group of %d has isExcludedFromBest=%s',
  (huntCount, bestHuntCount, expected) => {
    expect(
      isExcludedFromBest(
        buildCounts(huntCount, 1),
        buildCounts(bestHuntCount, 9),
      ),
    ).toBe(expected);
  },
);

test('the harvest ranking breaks a tie by fewer hunts and omits empty groups', () => {
  const groups = [
    buildCounts(9, 0, 1),
    buildCounts(4, 0, 0),
    buildCounts(2, 0, 1),
    buildCounts(20, 0, 3),
  ];

  expect(rankByHarvests(groups)).toEqual([groups[3], groups[2], groups[0]]);
});
