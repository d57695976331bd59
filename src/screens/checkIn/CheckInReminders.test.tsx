import {focusManager} from '@tanstack/react-query';
import {act, screen, waitFor} from '@testing-library/react-native';
import {buildBooking, buildCheckIn, CLUB_ID} from '../../../test/builders';
import {renderAppAt} from '../../../test/checkInActions';
import {revokeClubAccess} from '../../../test/clubActions';
import {getInstant} from '../../../test/clubTime';
import {FakeClock} from '../../../test/fakes/FakeClock';
import {disconnectNetwork} from '../../../test/networkActions';
import {
  createSignedInDevice,
  renderApp,
  type TestDevice,
} from '../../../test/renderApp';
import {pressButton} from '../../../test/userActions';
import {closeClub} from '../../navigation/clubNavigation';

const ON_STAND = {checkIns: [buildCheckIn()]};

function expectReminderTimes({adapters}: TestDevice, times: string[]) {
  return waitFor(() =>
    expect(
      adapters.reminders.listReminders().map(({fireAtMs}) => fireAtMs),
    ).toEqual(times.map(time => Date.parse(getInstant(time)))),
  );
}

async function renderWithReminder() {
  const device = await renderAppAt('08:00', ON_STAND);
  await expectReminderTimes(device, ['12:00']);
  return device;
}

test("a reminder has the target of the server's push", async () => {
  const {adapters} = await renderWithReminder();

  expect(adapters.reminders.listReminders()).toMatchObject([
    {
      title: 'Are you back?',
      data: {target: {screen: 'checkIn', clubId: CLUB_ID}},
    },
  ]);
});

test('a reminder is scheduled by the clock of a device that runs fast', async () => {
  const {adapters, api} = await createSignedInDevice(ON_STAND);
  const device = {
    api,
    adapters: {...adapters, clock: new FakeClock(getInstant('07:20'))},
  };

  renderApp(device);

  await expectReminderTimes(device, ['12:20']);
});

test('a check-out cancels the reminder', async () => {
  const device = await renderWithReminder();

  await pressButton('Check out');

  await expectReminderTimes(device, []);
});

test('an unsent check-out has its own reminder', async () => {
  const device = await renderWithReminder();
  await disconnectNetwork(device);

  await pressButton('Check out');

  await waitFor(() =>
    expect(device.adapters.reminders.listReminders()).toMatchObject([
      {title: 'Check-out not sent yet'},
    ]),
  );
});

test('sending a queued check-out cancels its reminder', async () => {
  const device = await renderAppAt('12:10', ON_STAND);
  await disconnectNetwork(device);
  await pressButton('Check out');
  await expectReminderTimes(device, ['12:25']);

  device.api.isUnavailable = false;
  await act(async () => device.adapters.network.emitChange(true));

  await expectReminderTimes(device, []);
});

test('an all-day hunter is reminded an hour after sunset', async () => {
  const device = await renderAppAt('08:00', {
    ...ON_STAND,
    bookings: [buildBooking({slot: 'pm'})],
  });

  await expectReminderTimes(device, ['18:04']);
});

test('removal from the club cancels the reminder', async () => {
  const device = await renderWithReminder();
  revokeClubAccess(device.api);

  await act(async () => device.adapters.network.emitChange(true));

  await expectReminderTimes(device, []);
});

test('the prompt appears offline and gives the time of the alert', async () => {
  const device = await renderWithReminder();

  device.adapters.clock.setTime(getInstant('12:10'));
  await disconnectNetwork(device);

  expect(
    await screen.findByText(/^At 12:30 PM, Creek Lease will be told/),
  ).toBeOnTheScreen();
});

test('an extension moves the reminder', async () => {
  const device = await renderAppAt('12:10', ON_STAND);

  await pressButton('+1 hour');

  await expectReminderTimes(device, ['13:10']);
});

test('an offline extension offers a text', async () => {
  await disconnectNetwork(await renderAppAt('12:10', ON_STAND));

  await pressButton('+1 hour');

  expect(await screen.findByText(/^Your new time is saved/)).toBeOnTheScreen();
});

test('the prompt checks out of a club that is not selected', async () => {
  const {api} = await renderAppAt('12:10', ON_STAND);
  act(() => closeClub(CLUB_ID));

  await pressButton('Check out');

  await waitFor(() =>
    expect(api.records.checkIns).toMatchObject([
      {checkedOutAt: getInstant('12:10')},
    ]),
  );
});

test('a denied reminder is scheduled once notifications are allowed', async () => {
  const device = await createSignedInDevice(ON_STAND);
  device.adapters.reminders.isPermissionGranted = false;
  renderApp(device);
  await pressButton(/On stand until/);
  await screen.findByText("Your phone can't remind you");

  focusManager.setFocused(false);
  device.adapters.reminders.isPermissionGranted = true;
  await act(async () => focusManager.setFocused(true));

  await expectReminderTimes(device, ['12:00']);
});

test('the on-stand screen asks for exact alarms', async () => {
  const device = await createSignedInDevice(ON_STAND);
  device.adapters.reminders.areExactAlarmsAllowed = false;
  renderApp(device);
  await pressButton(/On stand until/);

  await pressButton('Allow alarms');

  expect(device.adapters.reminders.areExactAlarmsAllowed).toBe(true);
});
