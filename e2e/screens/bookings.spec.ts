import {TODAY, TOMORROW} from '../support/TestApi';
import {expect, test} from './support/fixtures';

test('the map, the Stand sheet and Bookings of a busy club', async ({
  api,
  launchDevice,
  inspectScreen,
}) => {
  const {owner} = await api.createDemoClub();
  const device = await launchDevice({user: owner});
  await expect(device.getPin('Pine Ridge')).toBeVisible();
  await inspectScreen(device, 'map');

  await device.getPin('Pine Ridge').click();
  await expect(device.getSheet('Pine Ridge')).toBeVisible();
  await inspectScreen(device, 'stand-sheet');

  await device.closeSheet();
  await device.openTab('Bookings');
  await expect(device.getText('Club board')).toBeVisible();
  await inspectScreen(device, 'bookings');
});

test('a booking made offline, waiting and then rejected', async ({
  api,
  launchDevice,
  inspectScreen,
}) => {
  const {owner, member, stands} = await api.createClub();
  await api.createBooking(member, stands[0].id, {date: TOMORROW, slot: 'pm'});
  const device = await launchDevice({user: member});
  await device.getPin('Stand 2').click();
  await device.waitForImages();
  await device.goOffline();
  await device.getButton('Book this morning').click();
  await device.closeSheet();
  await expect(device.getText(/^Offline · last synced/)).toBeVisible();
  await inspectScreen(device, 'map-offline-pending');

  await device.openTab('Bookings');
  await expect(device.getText('Club board')).toBeVisible();
  await inspectScreen(device, 'bookings-offline-pending');

  await api.createBooking(owner, stands[1].id, {date: TODAY, slot: 'am'});
  await device.goOnline();
  await expect(device.getSheet('Stand taken')).toBeVisible();
  await inspectScreen(device, 'booking-rejected');
});
