import {screen, userEvent, waitFor} from '@testing-library/react-native';
import {
  buildBooking,
  buildStand,
  OTHER_STAND_ID,
  OTHER_USER_ID,
  STAND_ID,
} from '../../../test/builders';
import {buildForecast, buildHunts} from '../../../test/insightBuilders';
import {createSignedInDevice, renderApp} from '../../../test/renderApp';
import {openTab, pressButton} from '../../../test/userActions';
import type {ClubRecords} from '../../domain/records';
import {HOUR_MS} from '../../domain/slots';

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

async function renderMap(records: Partial<ClubRecords> = {}) {
  const device = await createSignedInDevice({stands: STANDS, ...records});
  device.api.routes['GET /weather/forecast'] = () => buildForecast();
  renderApp(device);
  await screen.findByRole('button', {name: 'Wind NW 7 mph'});
  return device;
}

describe('forecast', () => {
  test('an offline start shows the stored forecast with its age and credit', async () => {
    const device = await renderMap();
    screen.unmount();
    device.api.isUnavailable = true;
    device.adapters.clock.advanceTime(3 * HOUR_MS);

    renderApp(device);
    await pressButton('Wind NW 7 mph');

    expect(
      await screen.findByText('Updated 3 hours ago · Test weather'),
    ).toBeOnTheScreen();
    expect(screen.getByText('Your scent drifts southeast')).toBeOnTheScreen();
  });

  test('the sun and the moon are shown without a forecast', async () => {
    renderApp(await createSignedInDevice());

    await pressButton(/^Sunrise 6:5\d AM$/);

    expect(await screen.findByText('No forecast yet')).toBeOnTheScreen();
    expect(screen.getByText('Waxing crescent moon')).toBeOnTheScreen();
  });

  test('the afternoon shows the sunset', async () => {
    await renderMap();

    await userEvent.press(screen.getByRole('radio', {name: 'PM'}));

    expect(screen.getByLabelText(/^Sunset 5:0\d PM$/)).toBeOnTheScreen();
  });
});

describe('stand sheet', () => {
  test('shows the wind badge, the season rate and recent use', async () => {
    await renderMap({
      logs: [
        ...buildHunts([4, 3], {date: '2026-11-12'}),
        ...buildHunts([50], {date: '2025-11-12'}),
      ],
    });
    await openTab('Bookings');

    await pressButton('Pine Ridge, Morning, free');

    expect(
      await screen.findByText('Ladder · 3.5 seen per hunt'),
    ).toBeOnTheScreen();
    expect(screen.getByText('Good wind')).toBeOnTheScreen();
    expect(
      screen.getByText('Last hunted 2 days ago, 2 sits in 14 days'),
    ).toBeOnTheScreen();
  });

  test('has no wind badge beyond the forecast', async () => {
    await renderMap();
    await pressButton('Next day');
    await pressButton('Next day');
    await openTab('Bookings');

    await pressButton('Pine Ridge, Morning, free');

    await screen.findByText('Book Mon, Nov 16 morning');
    expect(screen.queryByText('Good wind')).toBeNull();
  });
});

describe('best bets', () => {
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

    await waitFor(() =>
      expect(api.appliedOperations).toMatchObject([
        {type: 'booking.create', payload: {standId: STAND_ID}},
      ]),
    );
  });

  test('moves an existing booking, then closes', async () => {
    const {api} = await renderMap({bookings: [buildBooking()]});
    await pressButton('Wind NW 7 mph');
    await pressButton('See best bets');

    await pressButton('Move here');

    await waitFor(() =>
      expect(api.appliedOperations).toMatchObject([
        {type: 'booking.move', payload: {standId: OTHER_STAND_ID}},
      ]),
    );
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
});
