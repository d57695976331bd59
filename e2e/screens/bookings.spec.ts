import {randomUUID} from 'node:crypto';
import {START_TIME, TODAY, TOMORROW} from '../support/TestApi';
import {expect, test} from './support/fixtures';
import {
  LONG_CLUB_NAME,
  LONG_DISPLAY_NAME,
  LONG_STAND_NAME,
} from './support/longNames';

test('a busy club', async ({api, launchDevice, inspectScreen}) => {
  const {owner} = await api.createDemoClub();
  const device = await launchDevice({user: owner});
  await expect(device.getText('SW 11 mph')).toBeVisible();
  await expect(device.getText(/^Saving map/)).toBeHidden({timeout: 60_000});
  await inspectScreen(device, 'map');

  await device.getPin('Pine Ridge').click();
  await expect(device.getText('Last hunts')).toBeVisible();
  await inspectScreen(device, 'stand-sheet-move');

  await device.getButton('Manage stand').click();
  await inspectScreen(device, 'stand-menu');

  await device.getButton('Archive stand').click();
  await expect(device.getSheet('Archive Pine Ridge?')).toBeVisible();
  await inspectScreen(device, 'stand-archive-confirmation');

  await device.restart();
  await device.getPin('Creek Bottom').click();
  await inspectScreen(device, 'stand-sheet-mine');

  await device.getButton('Bring someone along').click();
  await device.page.getByLabel("Companion's name").fill('Wyatt');
  await device.getButton('Add companion').click();
  await inspectScreen(device, 'companions');

  await device.restart();
  await device.openTab('Bookings');
  await expect(device.getText('Club board')).toBeVisible();
  await inspectScreen(device, 'bookings');

  await device.getButton('November').click();
  await inspectScreen(device, 'calendar');
});

test('a booking made offline', async ({api, launchDevice, inspectScreen}) => {
  const {owner, member, stands} = await api.createClub();
  await api.createBooking(member, stands[0].id, {date: TOMORROW, slot: 'pm'});
  const device = await launchDevice({user: member});
  await device.getPin('Stand 2').click();
  await inspectScreen(device, 'stand-sheet-free');

  await device.goOffline();
  await device.getButton('Book this morning').click();
  await expect(device.getSheet('Stand 2')).toContainText('Waiting to sync');
  await inspectScreen(device, 'stand-sheet-pending');

  await device.closeSheet();
  await inspectScreen(device, 'map-offline-pending');

  await device.getButton(/^Offline · last synced/).click();
  await inspectScreen(device, 'pending-work');

  await device.closeSheet();
  await device.openTab('Bookings');
  await expect(device.getText('Club board')).toBeVisible();
  await inspectScreen(device, 'bookings-offline-pending');

  await api.createBooking(owner, stands[1].id, {date: TODAY, slot: 'am'});
  await device.goOnline();
  await expect(device.getSheet('Stand taken')).toBeVisible();
  await inspectScreen(device, 'booking-rejected');
});

test('long names and many stands', async ({
  api,
  launchDevice,
  inspectScreen,
}) => {
  const {clubId, owner, stands} = await api.createClub();
  const member = await api.addMember(clubId, LONG_DISPLAY_NAME);
  await owner.client.patch(`/clubs/${clubId}`, {
    name: LONG_CLUB_NAME,
  });
  await api.applyOperations(owner, [
    {
      type: 'stand.save',
      payload: {
        ...stands[0],
        name: LONG_STAND_NAME,
        notes: 'Park at the second gate and walk the firebreak. '.repeat(40),
        updatedAt: '2026-11-14T05:13:00-05:00',
      },
    },
    ...Array.from({length: 49}, (_, index) => ({
      type: 'stand.save' as const,
      payload: {
        id: randomUUID(),
        name: `Tower ${index + 1}`,
        type: 'box' as const,
        lat: 37.9952 + (index % 7) * 0.0003,
        lng: -78.9396 + Math.floor(index / 7) * 0.0007,
        updatedAt: START_TIME,
      },
    })),
  ]);
  await api.createBooking(member, stands[0].id, {date: TODAY, slot: 'pm'});
  for (let day = 14; day < 22; day++) {
    await api.createBooking(owner, stands[0].id, {
      date: `2026-11-${day}`,
      slot: 'am',
    });
  }
  const device = await launchDevice({user: owner});
  await expect(device.getPin(LONG_STAND_NAME)).toBeVisible();
  await inspectScreen(device, 'map-long-text');

  await device.openTab('Bookings');
  await expect(device.getText('Club board')).toBeVisible();
  await inspectScreen(device, 'bookings-long-text');

  await device.getButton(/Afternoon, booked by Bartholomew/).click();
  await inspectScreen(device, 'stand-sheet-long-text');
});

test('a club that is loading, unreachable, then empty', async ({
  api,
  launchDevice,
  inspectScreen,
}) => {
  const {clubId} = await api.createEmptyClub();
  const member = await api.addMember(clubId, 'Dale Walker');
  const device = await launchDevice({user: {...member, clubId: undefined}});
  await device.page.route('**/changes?*', () => {});
  await device.getButton(/^Creek Lease/).click();
  await expect(device.page.getByLabel('Loading')).toBeVisible();
  await inspectScreen(device, 'club-loading');

  await device.goOffline();
  await device.page.unrouteAll();
  await device.restart();
  await expect(device.getButton('Try again')).toBeVisible();
  await inspectScreen(device, 'club-unreachable');

  await device.goOnline();
  await device.getButton('Show where I am').click();
  await expect(device.getText(/^Location is off/)).toBeVisible();
  await inspectScreen(device, 'map-empty-location-denied');

  await device.openTab('Bookings');
  await expect(device.getText('No stands to book yet')).toBeVisible();
  await inspectScreen(device, 'bookings-empty');
});

test('a render error', async ({api, launchDevice, inspectScreen}) => {
  const device = await launchDevice({user: await api.createEmptyClub()});
  await device.getButton(/^Draw the boundary/).waitFor();
  await device.page.evaluate(() => {
    window.adapters.MapFrame = () => {
      throw new Error('MapFrame failed to render');
    };
    window.setNightMode(true);
  });
  await expect(device.getButton('Restart Standboard')).toBeVisible();
  await inspectScreen(device, 'recovery');
});
