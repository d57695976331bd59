import type {Device} from './support/Device';
import {expect, test} from './support/fixtures';
import {TODAY} from './support/TestApi';

async function bookOffline(device: Device, standName: string) {
  await device.getPin(standName).click();
  await device.goOffline();
  await device.getButton('Book this morning').click();
  await expect(device.getPin(standName)).toHaveAttribute(
    'data-pending',
    'true',
  );
}

test('acceptance 3: an offline booking that conflicts is rejected', async ({
  api,
  launchDevice,
}) => {
  const {owner, member, stands} = await api.createClub();
  const device = await launchDevice({user: member});
  await bookOffline(device, 'Stand 2');
  await api.createBooking(owner, stands[1].id, {date: TODAY, slot: 'am'});

  await device.goOnline();

  await expect(device.getSheet('Stand taken')).toContainText(
    'Stand 2 · Today · Morning',
  );
  await expect(device.getPin('Stand 2')).toHaveAccessibleName(
    'Stand 2, booked by Sam Hollis',
  );
  expect((await api.fetchChanges(member)).bookings).toContainEqual(
    expect.objectContaining({userId: member.user.id, status: 'rejected'}),
  );
});

test('an offline booking survives a force-quit and is confirmed on reconnection', async ({
  api,
  launchDevice,
}) => {
  const {member} = await api.createClub();
  const device = await launchDevice({user: member});
  await bookOffline(device, 'Stand 1');
  await device.restart();
  await expect(device.getPin('Stand 1')).toHaveAccessibleName(
    'Stand 1, yours, waiting to sync',
  );

  await device.goOnline();

  await expect(device.getPin('Stand 1')).toHaveAccessibleName('Stand 1, yours');
  expect((await api.fetchChanges(member)).bookings).toMatchObject([
    {status: 'confirmed'},
  ]);
});

test("a captive portal's page shows the offline banner and keeps the booking waiting", async ({
  api,
  launchDevice,
}) => {
  const {member} = await api.createClub();
  const device = await launchDevice({user: member});
  await device.getPin('Stand 1').click();
  await device.page.route(/\/(sync|changes)/, route =>
    route.fulfill({contentType: 'text/html', body: '<h1>Lodge Wi-Fi</h1>'}),
  );

  await device.getButton('Book this morning').click();

  await expect(
    device.getText(/^Offline · last synced 5:1\d AM$/),
  ).toBeVisible();
  await expect(device.getPin('Stand 1')).toHaveAccessibleName(
    'Stand 1, yours, waiting to sync',
  );
});
