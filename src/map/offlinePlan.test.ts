import {buildOfflinePlan} from './offlinePlan';

const WORLD = {west: -180, south: -85, east: 180, north: 85};

function buildTileset(minZoom: number, maxZoom: number, bounds = WORLD) {
  return {bounds, minZoom, maxZoom, attribution: null};
}

function buildSquare(min: number, max: number) {
  return [
    {lat: min, lng: min},
    {lat: min, lng: max},
    {lat: max, lng: max},
    {lat: max, lng: min},
  ];
}

// At zoom 14, tile 8192/8191 spans 0 to 0.02197 degrees on both axes. The margin is 0.0036 degrees.
const CENTERED_RING = buildSquare(0.01, 0.012);

test('lists the tiles of the boundary, coarsest first', () => {
  const plan = buildOfflinePlan(CENTERED_RING, [], [buildTileset(13, 14)]);

  expect([...plan.tilesByKey.keys()]).toEqual(['13-4096-4095', '14-8192-8191']);
});

test('includes the tiles within the margin', () => {
  const plan = buildOfflinePlan(
    buildSquare(0.003, 0.012),
    [],
    [buildTileset(14, 14)],
  );

  expect([...plan.tilesByKey.keys()]).toEqual([
    '14-8191-8191',
    '14-8192-8191',
    '14-8191-8192',
    '14-8192-8192',
  ]);
});

test('includes a distant stand without the land in between', () => {
  const plan = buildOfflinePlan(
    CENTERED_RING,
    [{lat: 0.011, lng: 0.231}],
    [buildTileset(14, 14)],
  );

  expect([...plan.tilesByKey.keys()]).toEqual(['14-8192-8191', '14-8202-8191']);
});

test('omits a tileset that covers other land', () => {
  const tileset = buildTileset(13, 14, {
    west: 10,
    south: 10,
    east: 11,
    north: 11,
  });

  const plan = buildOfflinePlan(CENTERED_RING, [], [tileset]);

  expect(plan.tilesByKey.size).toBe(0);
});

test('treats zoom 18 as full detail', () => {
  const plan = buildOfflinePlan(CENTERED_RING, [], [buildTileset(0, 22)]);

  expect([...plan.tilesByKey.values()].at(-1)?.z).toBe(18);
  expect(plan.isCapped).toBe(false);
});

test('drops whole zoom levels of a property that exceeds the tile limit', () => {
  // One degree is 47 tiles wide at zoom 14 and 93 at zoom 15.
  const plan = buildOfflinePlan(buildSquare(0, 1), [], [buildTileset(14, 18)]);

  expect(plan.tilesByKey.size).toBe(47 * 47);
  expect(plan.isCapped).toBe(true);
});
