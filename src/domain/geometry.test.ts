import {
  findRingError,
  getBearingDeg,
  getCenter,
  getDistanceMeters,
  getRingAreaSquareMeters,
  isInsideRing,
  normalizeRing,
} from './geometry';

const SOUTH_WEST = {lat: 0, lng: 0};
const SOUTH_EAST = {lat: 0, lng: 0.01};
const NORTH_EAST = {lat: 0.01, lng: 0.01};
const NORTH_WEST = {lat: 0.01, lng: 0};
const CENTER = {lat: 0.005, lng: 0.005};
const SQUARE = [SOUTH_WEST, SOUTH_EAST, NORTH_EAST, NORTH_WEST];

test('normalizeRing drops repeated and closing vertices', () => {
  const ring = [
    SOUTH_WEST,
    SOUTH_WEST,
    SOUTH_EAST,
    NORTH_EAST,
    SOUTH_WEST,
    SOUTH_WEST,
  ];

  expect(normalizeRing(ring)).toEqual([SOUTH_WEST, SOUTH_EAST, NORTH_EAST]);
});

describe('findRingError', () => {
  test('accepts a closed square', () => {
    expect(findRingError([...SQUARE, SOUTH_WEST])).toBeNull();
  });

  test('accepts a vertex in the middle of a straight edge', () => {
    expect(
      findRingError([SOUTH_WEST, CENTER, NORTH_EAST, NORTH_WEST]),
    ).toBeNull();
  });

  test('rejects two distinct vertices', () => {
    expect(findRingError([SOUTH_WEST, NORTH_EAST, SOUTH_WEST])).toEqual({
      code: 'ring_too_few_vertices',
    });
  });

  test('rejects 2,001 vertices', () => {
    const ring = Array.from({length: 2001}, (_, index) => ({
      lat: index / 1e4,
      lng: 0,
    }));

    expect(findRingError(ring)).toEqual({code: 'ring_too_many_vertices'});
  });

  test('rejects collinear vertices', () => {
    expect(findRingError([SOUTH_WEST, CENTER, NORTH_EAST])).toEqual({
      code: 'ring_zero_area',
    });
  });

  test('returns the point where two edges cross', () => {
    expect(
      findRingError([SOUTH_WEST, NORTH_EAST, SOUTH_EAST, NORTH_WEST]),
    ).toEqual({code: 'ring_self_intersection', crossing: CENTER});
  });

  test('rejects a ring that touches itself at a vertex', () => {
    const ring = [
      SOUTH_WEST,
      SOUTH_EAST,
      CENTER,
      NORTH_EAST,
      NORTH_WEST,
      CENTER,
    ];

    expect(findRingError(ring)).toEqual({
      code: 'ring_self_intersection',
      crossing: CENTER,
    });
  });
});

test.each([
  ['inside', CENTER, true],
  ['on an edge', {lat: 0, lng: 0.005}, true],
  ['outside', {lat: 0.011, lng: 0.005}, false],
])('isInsideRing classifies a point %s', (_, position, expected) => {
  expect(isInsideRing(position, SQUARE)).toBe(expected);
});

test('getDistanceMeters returns 1,112 m for 0.01 degrees of latitude', () => {
  expect(getDistanceMeters(SOUTH_WEST, NORTH_WEST)).toBeCloseTo(1112, 0);
});

test('getRingAreaSquareMeters returns the area of a square with 1,112 m edges', () => {
  expect(getRingAreaSquareMeters(SQUARE)).toBeCloseTo(1_236_400, -3);
});

test('getBearingDeg returns 270 for due west', () => {
  expect(getBearingDeg(SOUTH_EAST, SOUTH_WEST)).toBe(270);
});

test('getCenter returns the center of the bounding box', () => {
  expect(getCenter([SOUTH_WEST, SOUTH_EAST, NORTH_EAST])).toEqual(CENTER);
});
