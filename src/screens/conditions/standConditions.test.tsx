import {screen} from '@testing-library/react-native';
import {
  buildBooking,
  buildStand,
  OTHER_STAND_ID,
  STAND_ID,
} from '../../../test/builders';
import {renderMapWithForecast} from '../../../test/forecasts';
import {buildHunts} from '../../../test/logBuilders';
import {emitMapEvents, readMapState} from '../../../test/mapActions';
import type {TestDevice} from '../../../test/renderApp';
import {pressButton} from '../../../test/userActions';

const LOGS = [
  ...buildHunts([4, 3], {date: '2026-11-12'}),
  ...buildHunts([50], {date: '2025-11-12'}),
];

async function openStandSheet(device: TestDevice, standId = STAND_ID) {
  await emitMapEvents(device, {type: 'pinPress', id: standId});
  await screen.findByRole('button', {name: 'Summary'});
}

test.each([
  ['NW', 'Good wind'],
  ['N', 'Marginal wind'],
  ['S', 'Poor wind'],
] as const)(
  'a northwest wind at a stand marked %s reads "%s"',
  async (sector, expectedBadge) => {
    const device = await renderMapWithForecast({
      stands: [buildStand({preferredWindSectors: [sector]})],
    });

    await openStandSheet(device);

    expect(screen.getByText(expectedBadge)).toBeOnTheScreen();
  },
);

test('a stand has no wind badge beyond the forecast', async () => {
  const device = await renderMapWithForecast({
    stands: [buildStand({preferredWindSectors: ['NW']})],
  });
  await pressButton('Next day');
  await pressButton('Next day');

  await openStandSheet(device);

  expect(screen.queryByText('Good wind')).toBeNull();
});

test("a stand's rate covers the current season", async () => {
  await openStandSheet(await renderMapWithForecast({logs: LOGS}));

  expect(
    await screen.findByText('Ladder · 3.5 seen per hunt'),
  ).toBeOnTheScreen();
  expect(screen.getByText('7 seen in 2 hunts this season')).toBeOnTheScreen();
});

test('a stand shows its recent use', async () => {
  await openStandSheet(await renderMapWithForecast({logs: LOGS}));

  expect(
    await screen.findByText('Last hunted 2 days ago, 2 sits in 14 days'),
  ).toBeOnTheScreen();
});

test('the scent cone starts at the booked stand', async () => {
  const device = await renderMapWithForecast({bookings: [buildBooking()]});

  expect((await readMapState(device)).scentCone).toEqual({
    origin: {lat: 37.9982, lng: -78.9388},
    windFromDeg: 315,
  });
});

test('the scent cone moves to the selected stand', async () => {
  const device = await renderMapWithForecast({bookings: [buildBooking()]});

  await openStandSheet(device, OTHER_STAND_ID);

  expect((await readMapState(device)).scentCone?.origin).toEqual({
    lat: 37.9958,
    lng: -78.9362,
  });
});
