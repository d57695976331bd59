import {buildMapPin, buildMapState} from '../../test/mapBuilders';
import {getFitTarget} from './fitTarget';
import type {MapState} from './messages';

const focusPoints = [{lat: 1, lng: 1}];
const boundary = [{lat: 2, lng: 2}];
const pins = [buildMapPin({lat: 3, lng: 3})];
const userPosition = {lat: 4, lng: 4};

function buildTileset(west: number, east: number) {
  const bounds = {west, south: 37, east, north: 38};
  return {bounds, minZoom: 0, maxZoom: 18, attribution: null};
}

test.each<[string, Partial<MapState>, number]>([
  ['the focus points to the boundary', {focusPoints, boundary}, 1],
  ['the boundary to the stands', {focusPoints: [], boundary, pins}, 2],
  ['the stands to the user', {pins, userPosition}, 3],
  ['the user to a wide view', {userPosition}, 4],
])('prefers %s', (_name, overrides, expectedLat) => {
  const {points} = getFitTarget(buildMapState(overrides));

  expect(points).toMatchObject([{lat: expectedLat}]);
});

test.each([
  ['no imagery', []],
  ['worldwide imagery', [buildTileset(-79, -78), buildTileset(-180, 180)]],
])('an empty map with %s shows the United States', (_name, tilesets) => {
  const {points} = getFitTarget(buildMapState({tilesets}));

  expect(points).toEqual([
    {lat: 25, lng: -125},
    {lat: 50, lng: -66},
  ]);
});

test('an empty map is filled by its only local tileset', () => {
  const tilesets = [buildTileset(-79, -78)];

  expect(getFitTarget(buildMapState({tilesets}))).toEqual({
    kind: 'imagery',
    points: [
      {lat: 37, lng: -79},
      {lat: 38, lng: -78},
    ],
  });
});
