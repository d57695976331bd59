import {randomUUID} from 'node:crypto';
import {createCheckIn, getInstant, openCheckInForm} from '../support/checkIns';
import type {Device} from '../support/Device';
import {
  START_TIME,
  TODAY,
  type TestApi,
  type TestMember,
} from '../support/TestApi';
import {expect, test} from './support/fixtures';
import {LONG_DISPLAY_NAME, LONG_STAND_NAME} from './support/longNames';

const COMPANIONS = ['Timothy Walker Jr.', 'Grandpa Montgomery', 'Alexandria'];

/** Creates a stand south of Stand 1, 55 m further for each `index`. */
async function createStand(
  api: TestApi,
  owner: TestMember,
  name: string,
  index = 0,
) {
  const payload = {
    id: randomUUID(),
    name,
    type: 'box' as const,
    lat: 37.9974 - 0.0005 * index,
    lng: -78.9388,
    updatedAt: START_TIME,
  };
  await api.applyOperations(owner, [{type: 'stand.save', payload}]);
  return payload.id;
}

async function bookWithCompanions(
  api: TestApi,
  member: TestMember,
  standId: string,
) {
  const id = await api.createBooking(member, standId, {
    date: TODAY,
    slot: 'am',
  });
  await api.applyOperations(member, [
    {type: 'booking.setCompanions', payload: {id, companions: COMPANIONS}},
  ]);
}

/** Sets the server's clock, and makes `device` pull so that it follows. */
async function setClubTime(api: TestApi, device: Device, time: string) {
  await api.setClock(getInstant(time));
  await device.goOnline();
}

test('a morning from check-in to the reminder', async ({
  api,
  launchDevice,
  inspectScreen,
}) => {
  const {member, stands} = await api.createClub();
  await api.createBooking(member, stands[0].id, {date: TODAY, slot: 'am'});
  const device = await launchDevice({
    user: member,
    permissions: ['geolocation'],
    geolocation: {latitude: 37.9981, longitude: -78.9387},
  });
  await device.getButton('Check in').click();
  await expect(device.getButton('Check in now')).toBeVisible();
  await inspectScreen(device, 'check-in');

  await device.getButton('Check in now').click();
  await expect(device.getText('On stand')).toBeVisible();
  await inspectScreen(device, 'check-in-on-stand');

  await device.getButton('Change check-out time').click();
  await device.getButton('15 minutes later').click();
  await inspectScreen(device, 'check-in-time-sheet');

  await device.page.evaluate(() => {
    window.adapters.reminders.isPermissionGranted = false;
  });
  await device.getButton('Save').click();
  await device.getButton('Open Settings').scrollIntoViewIfNeeded();
  await inspectScreen(device, 'check-in-notifications-denied');

  await device.page.evaluate(() => {
    window.adapters.reminders.isPermissionGranted = true;
    window.adapters.reminders.areExactAlarmsAllowed = false;
  });
  await device.getButton('Change check-out time').click();
  await device.getButton('15 minutes earlier').click();
  await device.getButton('Save').click();
  await device.getButton('Allow alarms').scrollIntoViewIfNeeded();
  await inspectScreen(device, 'check-in-inexact-alarms');

  await device.getButton('Back to map').click();
  await expect(device.getPin('Stand 1')).toBeVisible();
  await inspectScreen(device, 'check-in-map-card');

  await setClubTime(api, device, '12:20');
  await expect(device.getSheet('Are you back?')).toBeVisible();
  await inspectScreen(device, 'check-in-reminder');

  await device.getButton('Not now').click();
  await device.getButton(/Was due back/).click();
  await expect(device.getText('Never checked out')).toBeVisible();
  await inspectScreen(device, 'check-in-past-due');
});

test('a check-in that is blocked, moved offline and rejected', async ({
  api,
  launchDevice,
  inspectScreen,
}) => {
  const {clubId, owner, member, stands} = await api.createClub();
  const neighbor = await api.addMember(clubId, LONG_DISPLAY_NAME);
  const standId = await createStand(api, owner, LONG_STAND_NAME);
  await createCheckIn(api, neighbor, stands[0].id);
  await bookWithCompanions(api, member, stands[1].id);
  await createStand(api, owner, 'Oak Flat', 2);
  await api.setClock(getInstant('11:05'));
  const device = await launchDevice({user: member, permissions: []});
  await openCheckInForm(device, 'Stand 1');
  await expect(device.getText(/is on this stand$/)).toBeVisible();
  await inspectScreen(device, 'check-in-blocked');

  await device.getButton('Choose another stand').click();
  await expect(device.getSheet('Choose a stand')).toBeVisible();
  await inspectScreen(device, 'check-in-stand-list');

  await device.getButton(/^Granddaddy/).click();
  await expect(device.getText(/^Another hunter nearby/)).toBeVisible();
  await inspectScreen(device, 'check-in-nearby-location-denied');

  await device.goOffline();
  await device.getButton('Check in now').click();
  await expect(device.getSheet(/^Move to/)).toBeVisible();
  await inspectScreen(device, 'check-in-move');

  await device.getButton('Move here').click();
  await expect(device.getButton('Send a text')).toBeVisible();
  await inspectScreen(device, 'check-in-offline');

  await device.getButton('Back to map').click();
  await expect(device.getText(/^Offline · last synced/)).toBeVisible();
  await inspectScreen(device, 'check-in-map-card-offline');

  await api.createBooking(owner, standId, {date: TODAY, slot: 'am'});
  await setClubTime(api, device, '11:30');
  await expect(device.getText(/^The club lists you as out/)).toBeVisible();
  await inspectScreen(device, 'check-in-rejected');
});

test('a check-out with no signal, and a reminder tapped after it', async ({
  api,
  launchDevice,
  inspectScreen,
}) => {
  const {clubId, member, stands} = await api.createClub();
  await createCheckIn(api, member, stands[0].id);
  const device = await launchDevice({user: member});
  await device.getPin('Stand 1').waitFor();
  await device.waitForImages();
  await device.goOffline();
  await device.getButton('Check out').click();
  await expect(device.getButton('Send a text')).toBeVisible();
  await inspectScreen(device, 'check-out-offline');

  await device.getButton('Continue').click();
  await device.getButton('Not now').click();
  await inspectScreen(device, 'check-out-offline-map');

  await device.getButton(/^Who's out/).click();
  await expect(device.getText('Everyone is back')).toBeVisible();
  await inspectScreen(device, 'whos-out-empty-offline');

  await setClubTime(api, device, '12:05');
  await device.page.evaluate(
    target => window.adapters.push.emitOpen({target}),
    {screen: 'checkIn', clubId},
  );
  await expect(device.getButton('Choose a stand')).toBeVisible();
  await inspectScreen(device, 'check-in-empty');
});

test("Who's out on a busy morning, and with hunters overdue", async ({
  api,
  launchDevice,
  inspectScreen,
}) => {
  const {clubId, owner, member, stands} = await api.createClub();
  await api.createBooking(owner, stands[1].id, {date: TODAY, slot: 'pm'});
  await createCheckIn(api, member, stands[0].id, {
    lat: 37.9981,
    lng: -78.9387,
    expectedCheckOutAt: getInstant('09:00'),
  });
  const standNamesByHunter = Object.entries({
    [LONG_DISPLAY_NAME]: LONG_STAND_NAME,
    'Ray Miller': 'Oak Flat',
    'Jo Turner': 'Beaver Pond',
  });
  for (const [index, [name, standName]] of standNamesByHunter.entries()) {
    const hunter = await api.addMember(clubId, name);
    const standId = await createStand(api, owner, standName, index);
    if (name === LONG_DISPLAY_NAME) {
      await bookWithCompanions(api, hunter, standId);
    }
    await createCheckIn(api, hunter, standId);
  }
  const device = await launchDevice({user: owner});
  await device.getButton("Who's out: 7 out").click();
  await expect(device.getText('Out now')).toBeVisible();
  await inspectScreen(device, 'whos-out');

  await device.getButton(/Dale Walker/).click();
  await expect(device.getSheet('Dale Walker')).toBeVisible();
  await inspectScreen(device, 'whos-out-hunter');

  await device.closeSheet();
  await setClubTime(api, device, '09:40');
  await expect(device.getText('Overdue')).toBeVisible();
  await inspectScreen(device, 'whos-out-overdue');

  await device.getButton('Mark as back').click();
  await expect(device.getSheet('Is Dale Walker back?')).toBeVisible();
  await inspectScreen(device, 'whos-out-clear');

  await device.closeSheet();
  await setClubTime(api, device, '12:40');
  await expect(device.getText('Overdue')).toBeHidden();
  await device.getText(/not a rescue service/).scrollIntoViewIfNeeded();
  await inspectScreen(device, 'whos-out-never-checked-out');

  await device.getButton('Back').click();
  await expect(device.getButton(/4 overdue$/)).toBeVisible();
  await inspectScreen(device, 'whos-out-map-overdue');

  await device.getPin('Stand 1').click();
  await expect(device.getText('This stand may be occupied')).toBeVisible();
  await inspectScreen(device, 'whos-out-stand-may-be-occupied');
});
