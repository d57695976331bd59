import {getInstant, submitCheckIn} from './support/checkIns';
import type {Device} from './support/Device';
import {expect, test} from './support/fixtures';
import {
  START_TIME,
  TODAY,
  type TestApi,
  type TestUser,
} from './support/TestApi';

/** Sets the clocks of the server and of `device` to `time` in the club's timezone. */
async function setClocks(api: TestApi, device: Device, time: string) {
  const instant = getInstant(`${time}:05`);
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

test('a hunter with no signal is reminded, goes overdue and checks out late', async ({
  api,
  launchDevice,
}) => {
  const {owner, member} = await api.createClub();
  const [hunter, admin] = await Promise.all([
    launchDevice({user: member, hasPanel: true}),
    launchDevice({user: owner, hasPanel: true}),
  ]);
  await hunter.getPin('Stand 1').waitFor();
  await hunter.page.clock.install({time: START_TIME});
  await api.setClock(START_TIME);
  await hunter.restart();
  await submitCheckIn(hunter, 'Stand 1');
  await expect(admin.getButton("Who's out: 1 out")).toBeVisible();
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
    await admin.getButton(/Dale Walker is overdue.*no signal/).click();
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
  await submitCheckIn(device, 'Stand 1');
  await expect(device.getText("The club can't see this yet")).toBeVisible();
  await api.createBooking(owner, stands[0].id, {date: TODAY, slot: 'am'});
  await api.setClock(getInstant('06:00'));

  await device.goOnline();

  await expect(device.getSheet('Stand taken')).toContainText(
    'The club lists you as out at Stand 1',
  );
  await api.setClock(getInstant('12:30'));
  await expectEmail(api, owner, 'Dale Walker is overdue');
});
