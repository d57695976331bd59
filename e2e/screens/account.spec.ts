import {updateClub} from '../../src/services/clubs';
import {updateNotificationPreferences} from '../../src/services/notifications';
import {updateCurrentUser} from '../../src/services/users';
import {createCheckIn} from '../support/checkIns';
import {openFromClubTab, requestToJoin} from '../support/membership';
import {signInWithCode} from '../support/signIn';
import {expect, test} from './support/fixtures';
import {LONG_CLUB_NAME, LONG_DISPLAY_NAME} from './support/longNames';
import {suspendRequests} from './support/suspendRequests';

test("an owner's Account and Notifications", async ({
  api,
  launchDevice,
  inspectScreen,
}) => {
  const {clubId, owner, member, stands} = await api.createClub();
  const device = await launchDevice({user: owner});
  await openFromClubTab(device, /^Notifications/);
  await expect(device.getText('All quiet')).toBeVisible();
  await inspectScreen(device, 'notifications-empty');

  await device.getButton('Choose your alerts').click();
  await expect(device.getText('Booking alerts')).toBeVisible();
  await inspectScreen(device, 'account');

  await device.getButton(/^Sam Hollis/).click();
  await expect(device.getText('Change your name')).toBeVisible();
  await inspectScreen(device, 'account-name');

  await device.getButton('Back').click();
  await device.getButton('Sign out').click();
  await expect(device.getSheet('Sign out?')).toBeVisible();
  await inspectScreen(device, 'account-sign-out');

  await device.closeSheet();
  await device.getButton('Delete my data').click();
  await expect(device.getText('Open Club settings')).toBeVisible();
  await inspectScreen(device, 'account-deletion-owner');

  await updateNotificationPreferences(owner.client, {
    clubId,
    name: 'bookingAlerts',
    value: true,
  });
  for (let day = 1; day <= 26; day++) {
    const date = `2026-12-${String(day).padStart(2, '0')}`;
    await api.createBooking(member, stands[0].id, {date, slot: 'am'});
  }
  await requestToJoin(await api.createUser(LONG_DISPLAY_NAME), owner);
  await device.restart();
  await openFromClubTab(device, /^Notifications/);
  await expect(device.getText('27 unread')).toBeVisible();
  await inspectScreen(device, 'notifications');

  await device.getButton('Mark all read').click();
  await device.getText('All caught up').waitFor();
  await device.goOffline();
  await device.restart();
  await openFromClubTab(device, /^Notifications/);
  await expect(device.getText(/^Can't check for new ones/)).toBeVisible();
  await inspectScreen(device, 'notifications-offline');
});

test('Account and Notifications before their first response', async ({
  api,
  launchDevice,
  inspectScreen,
}) => {
  const {user} = await api.createUser('Casey Brooks');
  const device = await launchDevice();
  const abortRequests = await suspendRequests(device, '**/me/notification*');
  await signInWithCode(device, api, user.email!);
  await device.getButton('Notifications').click();
  await expect(device.getButton('Notification settings')).toBeVisible();
  await inspectScreen(device, 'notifications-loading');

  await device.getButton('Notification settings').click();
  await expect(device.getText('Night mode')).toBeVisible();
  await inspectScreen(device, 'account-loading');

  abortRequests();
  await expect(device.getButton('Try again')).toBeVisible();
  await inspectScreen(device, 'account-error');

  await device.getButton('Delete my data').click();
  await expect(device.getText('What happens')).toBeVisible();
  await inspectScreen(device, 'account-deletion');

  await device.getButton('Delete my data').click();
  await expect(device.getButton('Delete for good')).toBeVisible();
  await inspectScreen(device, 'account-deletion-confirmation');
});

test('Account with push denied, long names and unfinished work', async ({
  api,
  launchDevice,
  inspectScreen,
}) => {
  const {clubId, owner, member, stands} = await api.createClub();
  await updateClub(owner.client, clubId, {name: LONG_CLUB_NAME});
  await updateCurrentUser(member.client, {displayName: LONG_DISPLAY_NAME});
  await createCheckIn(api, member, stands[0].id);
  // The permission is requested when the first club opens.
  const device = await launchDevice({user: {...member, clubId: undefined}});
  await device.page.evaluate(() => {
    window.adapters.push.status = 'denied';
  });
  await device.getButton(/^Upper Rappahannock/).click();
  await openFromClubTab(device, /^Account/);
  await expect(device.getText('Booking alerts')).toBeVisible();
  await inspectScreen(device, 'account-push-denied');

  await device.getButton('Back').click();
  await device.goOffline();
  await device.openTab('Bookings');
  await device.getButton('Stand 2, Afternoon, free').click();
  await device.getButton('Book this afternoon').click();
  await device.closeSheet();
  await openFromClubTab(device, /^Account/);
  await device.getButton('Delete my data').scrollIntoViewIfNeeded();
  await inspectScreen(device, 'account-club-alerts');

  await device.getButton('Sign out').click();
  await expect(device.getButton('Sign out anyway')).toBeVisible();
  await inspectScreen(device, 'account-sign-out-unfinished');

  await device.closeSheet();
  await device.getButton('Delete my data').click();
  await expect(device.getText(/both need signal/)).toBeVisible();
  await inspectScreen(device, 'account-deletion-offline');
});
