import {
  getTileRange,
  listSourceTiles,
  listTiles,
  listTileWithAncestors,
} from './tileGrid';

// The north-east quarter of the world, without its edges.
const TILESET = {
  bounds: {west: 1, south: 1, east: 179, north: 84},
  minZoom: 2,
  maxZoom: 4,
  attribution: null,
};

test('getTileRange numbers rows from the north', () => {
  const range = getTileRange({west: -100, south: 30, east: -80, north: 40}, 2);

  expect(listTiles(range)).toEqual([
    {z: 2, x: 0, y: 1},
    {z: 2, x: 1, y: 1},
  ]);
});

test('getTileRange keeps the poles and the antimeridian inside the grid', () => {
  const range = getTileRange({west: -180, south: -90, east: 180, north: 90}, 3);

  expect(range).toEqual({z: 3, minX: 0, maxX: 7, minY: 0, maxY: 7});
});

test('listTileWithAncestors stops at zoom 0', () => {
  expect(listTileWithAncestors({z: 2, x: 3, y: 1}, 5)).toEqual([
    {z: 2, x: 3, y: 1},
    {z: 1, x: 1, y: 0},
    {z: 0, x: 0, y: 0},
  ]);
});

describe('listSourceTiles', () => {
  test('returns the tile itself within the zoom range', () => {
    expect(listSourceTiles({z: 3, x: 5, y: 2}, [TILESET])).toEqual([
      {z: 3, x: 5, y: 2},
    ]);
  });

  test('returns the ancestor above the zoom range', () => {
    expect(listSourceTiles({z: 6, x: 41, y: 23}, [TILESET])).toEqual([
      {z: 4, x: 10, y: 5},
    ]);
  });

  test('returns the descendants inside the bounds below the zoom range', () => {
    expect(listSourceTiles({z: 0, x: 0, y: 0}, [TILESET])).toEqual([
      {z: 2, x: 2, y: 0},
      {z: 2, x: 3, y: 0},
      {z: 2, x: 2, y: 1},
      {z: 2, x: 3, y: 1},
    ]);
  });

  test('returns nothing outside the bounds', () => {
    expect(listSourceTiles({z: 3, x: 1, y: 2}, [TILESET])).toEqual([]);
  });

  test('returns nothing where more than 16 descendants would be needed', () => {
    expect(
      listSourceTiles({z: 0, x: 0, y: 0}, [{...TILESET, minZoom: 4}]),
    ).toEqual([]);
  });

  test('returns a tile of overlapping tilesets once', () => {
    expect(
      listSourceTiles({z: 3, x: 5, y: 2}, [TILESET, TILESET]),
    ).toHaveLength(1);
  });
});
