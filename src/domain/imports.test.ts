import {buildStand} from '../../test/builders';
import {
  buildArea,
  buildPreview,
  buildSelfIntersectingArea,
  buildSquareRing,
  buildWaypoint,
} from '../../test/importBuilders';
import {buildCandidates, listOmissions, listUsableAreas} from './imports';

const ZERO_AREA = buildArea({
  name: 'Fence',
  isValid: false,
  errorCode: 'ring_zero_area',
});

test.each([
  {distance: '2 m', name: 'Other name', lat: 37.99999, isMatch: true},
  {distance: '11 m', name: 'Other name', lat: 38.00011, isMatch: false},
  {distance: '89 m', name: 'PINE RIDGE', lat: 37.99921, isMatch: true},
  {distance: '111 m', name: 'Pine Ridge', lat: 38.00101, isMatch: false},
])(
  '"$name" at $distance from Pine Ridge has isMatch=$isMatch',
  ({name, lat, isMatch}) => {
    const stand = buildStand({lat: 38.00001, lng: -79});

    const [candidate] = buildCandidates(
      [buildWaypoint({name, lat, lng: -79})],
      [stand],
    );

    expect(candidate.matchingStand === stand).toBe(isMatch);
    expect(candidate.isSelected).toBe(!isMatch);
  },
);

test('only the first of two identical waypoints is selected', () => {
  const waypoints = [
    buildWaypoint(),
    buildWaypoint(),
    buildWaypoint({lat: 38}),
  ];

  const candidates = buildCandidates(waypoints, []);

  expect(candidates.map(({isSelected}) => isSelected)).toEqual([
    true,
    false,
    true,
  ]);
});

test('usable areas include self-intersecting ones, largest first', () => {
  const smallArea = buildArea({ring: buildSquareRing(0.001)});
  const intersectingArea = buildSelfIntersectingArea();

  const areas = listUsableAreas([smallArea, ZERO_AREA, intersectingArea]);

  expect(areas).toEqual([intersectingArea, smallArea]);
});

test('omissions include every area except the selected one', () => {
  const selectedArea = buildArea();
  const preview = buildPreview({
    areas: [selectedArea, buildArea({name: 'Clover'}), ZERO_AREA],
    omissions: [{kind: 'line', name: 'Walk in'}],
  });

  expect(listOmissions(preview, selectedArea)).toEqual([
    {kind: 'area', name: 'Clover'},
    {kind: 'invalid_geometry', name: 'Fence'},
    {kind: 'line', name: 'Walk in'},
  ]);
});
