import {buildStand, OTHER_USER_ID} from '../../test/builders';
import {listNearbyHunters} from './nearbyHunters';

// At the equator 0.001 degrees is 111.2 m, so 200 yards is 0.001645 degrees.
const ORIGIN = buildStand({lat: 0, lng: 0});
const OCCUPANT = {userId: OTHER_USER_ID, presence: 'booked'} as const;

test('lists the taken stands within 200 yards, nearest first', () => {
  const stands = [
    ORIGIN,
    buildStand({id: 'inside', lat: 0.00164, lng: 0}),
    buildStand({id: 'outside', lat: 0.00165, lng: 0}),
    buildStand({id: 'nearest', lat: 0, lng: -0.001}),
  ];

  expect(listNearbyHunters(ORIGIN, stands, () => OCCUPANT)).toMatchObject([
    {
      stand: {id: 'nearest'},
      direction: 'W',
      distanceMeters: expect.closeTo(111.2, 1),
    },
    {stand: {id: 'inside'}, direction: 'N'},
  ]);
});

test('omits a free stand', () => {
  const stand = buildStand({id: 'free', lat: 0.001, lng: 0});

  expect(listNearbyHunters(ORIGIN, [stand], () => undefined)).toEqual([]);
});
