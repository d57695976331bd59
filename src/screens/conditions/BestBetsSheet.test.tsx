import {screen} from '@testing-library/react-native';
import {expectOperations} from '../../../test/assertions';
import {
  buildBooking,
  buildStand,
  OTHER_STAND_ID,
  OTHER_USER_ID,
  STAND_ID,
  TOMORROW,
} from '../../../test/builders';
import {renderMapWithForecast} from '../../../test/forecasts';
import {buildHunts} from '../../../test/logBuilders';
import {pressButton} from '../../../test/userActions';
import type {ClubRecords} from '../../domain/records';

// The stands are 100 yards apart.
const STANDS = [
  buildStand({preferredWindSectors: ['NW']}),
  buildStand({
    id: OTHER_STAND_ID,
    name: 'Oak Flat',
    lat: 37.99738,
    preferredWindSectors: ['S'],
  }),
];

function renderMap(records: Partial<ClubRecords> = {}) {
  return renderMapWithForecast({stands: STANDS, ...records});
}

test('gives the reasons for each stand', async () => {
  await renderMap({
    logs: [
      ...buildHunts([3, 2, 0]),
      ...buildHunts([9], {standId: OTHER_STAND_ID}),
    ],
  });

  await pressButton(/2 stands free this morning/);

  expect(
    await screen.findByText('1.7 seen per hunt, over 3 morning hunts'),
  ).toBeOnTheScreen();
  expect(
    screen.getByText('Only 1 morning hunt, too few to rate'),
  ).toBeOnTheScreen();
  expect(screen.getByText('Poor wind')).toBeOnTheScreen();
});

test('says when there are too few hunts to rank by', async () => {
  await renderMap();

  await pressButton(/Best bets/);

  expect(await screen.findByText(/^Too few hunts to rank/)).toBeOnTheScreen();
});

test('books the first stand in two taps', async () => {
  const {api} = await renderMap();

  await pressButton(/Best bets/);
  await pressButton('Book this morning');

  await expectOperations(api, [
    {type: 'booking.create', payload: {standId: STAND_ID}},
  ]);
});

test('books a lower-ranked stand for the selected date', async () => {
  const {api} = await renderMap();
  await pressButton('Next day');
  await pressButton(/Best bets/);

  await pressButton(/Oak Flat/);
  await pressButton('Book tomorrow morning');

  await expectOperations(api, [
    {payload: {standId: OTHER_STAND_ID, date: TOMORROW}},
  ]);
});

test("replaces itself with the stand's sheet on request", async () => {
  await renderMap();
  await pressButton(/Best bets/);

  await pressButton('Show on map');

  expect(
    await screen.findByRole('heading', {name: 'Pine Ridge'}),
  ).toBeOnTheScreen();
  expect(
    screen.queryByText('Show on map', {includeHiddenElements: true}),
  ).toBeNull();
});

test('moves an existing booking, then closes', async () => {
  const {api} = await renderMap({bookings: [buildBooking()]});
  await pressButton('Wind NW 7 mph');
  await pressButton('See best bets');

  await pressButton('Move here');

  await expectOperations(api, [
    {type: 'booking.move', payload: {standId: OTHER_STAND_ID}},
  ]);
  expect(screen.queryByText('Best bets')).toBeNull();
});

test('warns of a hunter within 200 yards', async () => {
  await renderMap({bookings: [buildBooking({userId: OTHER_USER_ID})]});

  await pressButton(/Best bets/);

  expect(await screen.findByText(/100 y/)).toBeOnTheScreen();
});

test('says when no stand is free', async () => {
  await renderMap({
    stands: [buildStand()],
    bookings: [buildBooking({userId: OTHER_USER_ID})],
  });

  await pressButton(/Every stand is taken this morning/);

  expect(await screen.findByText('No stand is free')).toBeOnTheScreen();
});
