import {getInstant, openCheckInForm} from './support/checkIns';
import {expect, test} from './support/fixtures';
import {TODAY} from './support/TestApi';

test("acceptance 9: check-in is blocked on another member's stand", async ({
  api,
  launchDevice,
}) => {
  await api.setClock(getInstant('14:00'));
  const {owner, member, stands} = await api.createClub();
  await api.createBooking(owner, stands[0].id, {date: TODAY, slot: 'pm'});
  const [hunter, observer] = await Promise.all([
    launchDevice({
      user: member,
      permissions: ['geolocation'],
      geolocation: {latitude: 37.9959, longitude: -78.9363},
    }),
    launchDevice({user: owner}),
  ]);

  await openCheckInForm(hunter, 'Stand 1');

  await expect(
    hunter.getText('Sam Hollis has this stand this afternoon'),
  ).toBeVisible();
  await expect(hunter.getButton('Check in now')).toBeHidden();

  await hunter.getButton('Choose another stand').click();
  await hunter.getButton(/^Stand 2/).click();
  await expect(hunter.getText('6:04 PM')).toBeVisible();
  await hunter.getButton('Check in now').click();

  await expect(observer.getPin('Stand 2')).toHaveAttribute(
    'data-pulsing',
    'true',
  );
  const {bookings, checkIns} = await api.fetchChanges(member);
  expect(bookings).toContainEqual(
    expect.objectContaining({
      standId: stands[1].id,
      userId: member.user.id,
      status: 'confirmed',
    }),
  );
  expect(checkIns).toMatchObject([
    {lat: 37.9959, lng: -78.9363, expectedCheckOutAt: '2026-11-14T23:04:00Z'},
  ]);
});

test('acceptance 11: check-in succeeds with location denied', async ({
  api,
  launchDevice,
}) => {
  const {member} = await api.createClub();
  const device = await launchDevice({user: member, permissions: []});
  await openCheckInForm(device, 'Stand 1');
  await expect(device.getText(/^Location is off/)).toBeVisible();

  await device.getButton('Check in now').click();

  await expect(device.getText('On stand until 12:00 PM')).toBeVisible();
  await expect
    .poll(async () => (await api.fetchChanges(member)).checkIns)
    .toMatchObject([{endedAt: null, lat: null, lng: null}]);
});

test('a double tap checks in once', async ({api, launchDevice}) => {
  const {member} = await api.createClub();
  const device = await launchDevice({user: member});
  await openCheckInForm(device, 'Stand 1');

  await device.getButton('Check in now').dblclick();

  await expect
    .poll(async () => (await api.fetchChanges(member)).checkIns)
    .toMatchObject([{endedAt: null}]);
});
