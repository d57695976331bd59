import type {Device} from './support/Device';
import {expect, test} from './support/fixtures';
import {
  START_TIME,
  TODAY,
  type TestApi,
  type TestUser,
} from './support/TestApi';

async function openForm(device: Device, standName: string) {
  await device.getPin(standName).click();
  await device.getButton('Check in').click();
}

async function startCheckIn(device: Device, standName: string) {
  await openForm(device, standName);
  await device.getButton('Check in now').click();
}

/** Sets the clocks of the server and of `device` to `time` in the club's timezone. */
async function setClocks(api: TestApi, device: Device, time: string) {
  const instant = `${TODAY}T${time}:05-05:00`;
  await api.setClock(instant);
  await device.page.clock.setSystemTime(instant);
}

async function expectEmail(api: TestApi, {user}: TestUser, subject: string) {
  await expect
    .poll(async () => {
      await api.runJobs();
      return (await api.listEmails(user.email)).map(email => email.subject);
    })
    .toContainEqual(expect.stringContaining(subject));
}

test("acceptance 9: check-in is blocked on another member's stand", async ({
  api,
  launchDevice,
}) => {
  await api.setClock(`${TODAY}T14:00:00-05:00`);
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

  await openForm(hunter, 'Stand 1');

  await expect(
    hunter.getText('Sam Hollis has this stand this afternoon'),
  ).toBeVisible();
  await expect(hunter.getButton('Check in now')).toBeDisabled();

  await hunter.getButton(/Change$/).click();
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
  await openForm(device, 'Stand 1');
  await expect(device.getText(/^Location is off/)).toBeVisible();

  await device.getButton('Check in now').click();

  await expect(device.getText('On stand until 12:00 PM')).toBeVisible();
  await expect
    .poll(async () => (await api.fetchChanges(member)).checkIns)
    .toMatchObject([{endedAt: null, lat: null, lng: null}]);
});

test('a hunter with no signal is reminded, goes overdue and checks out late', async ({
  api,
  launchDevice,
}) => {
  const {owner, member} = await api.createClub();
  const [hunter, admin] = await Promise.all([
    launchDevice({user: member, hasPanel: true}),
    launchDevice({user: owner}),
  ]);
  await hunter.getPin('Stand 1').waitFor();
  await hunter.page.clock.install({time: START_TIME});
  await api.setClock(START_TIME);
  await hunter.restart();
  await startCheckIn(hunter, 'Stand 1');
  await admin.getButton("Who's out: 1 out").click();
  await hunter.goOffline();

  await test.step('reminder', async () => {
    await setClocks(api, hunter, '12:00');

    await expect(
      hunter.page.getByText('Check out of Stand 1, or add more time'),
    ).toBeVisible();
    await expect(hunter.getSheet('Are you back?')).toBeVisible();
  });

  await test.step('alert', async () => {
    await setClocks(api, hunter, '12:30');

    await expectEmail(api, owner, 'Dale Walker is overdue');
    await expect(admin.getText('Never checked out')).toBeVisible();
    await expect(admin.getText('37.998200, -78.938800')).toBeVisible();
  });

  await test.step('offline check-out', async () => {
    await setClocks(api, hunter, '12:45');

    await hunter.getButton('Check out').click();

    await expect(hunter.getSheet("The club can't see this yet")).toBeVisible();
  });

  await test.step('resolution', async () => {
    await setClocks(api, hunter, '13:30');

    await hunter.goOnline();

    await expect(admin.getText('Everyone is back')).toBeVisible();
    await expectEmail(api, owner, 'Dale Walker is no longer overdue');
    expect((await api.fetchChanges(owner)).checkIns).toMatchObject([
      {endedAt: expect.stringContaining('T17:45')},
    ]);
  });
});

test('a rejected offline check-in stays listed and goes overdue', async ({
  api,
  launchDevice,
}) => {
  const {owner, member, stands} = await api.createClub();
  const device = await launchDevice({user: member});
  await device.getPin('Stand 1').waitFor();
  await device.goOffline();
  await startCheckIn(device, 'Stand 1');
  await expect(device.getText("The club can't see this yet")).toBeVisible();
  await api.createBooking(owner, stands[0].id, {date: TODAY, slot: 'am'});
  await api.setClock(`${TODAY}T06:00:00-05:00`);

  await device.goOnline();

  await expect(device.getSheet('Stand taken')).toContainText(
    'The club lists you as out at Stand 1',
  );
  await api.setClock(`${TODAY}T12:30:00-05:00`);
  await expectEmail(api, owner, 'Dale Walker is overdue');
});
