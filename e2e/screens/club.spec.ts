import {updateClub} from '../../src/services/clubs';
import {removeMember} from '../../src/services/members';
import {createCheckIn} from '../support/checkIns';
import {openFromClubTab, requestToJoin} from '../support/membership';
import {expect, test} from './support/fixtures';
import {LONG_CLUB_NAME, LONG_DISPLAY_NAME} from './support/longNames';
import {suspendRequests} from './support/suspendRequests';

test("the owner's Club tab and Members in a full club", async ({
  api,
  launchDevice,
  inspectScreen,
}) => {
  const {owner} = await api.createDemoClub();
  const device = await launchDevice({user: owner});
  await device.openTab('Club');
  await expect(device.getText('1 request')).toBeVisible();
  await expect(device.getText('Counting hunts…')).toHaveCount(0);
  await inspectScreen(device, 'club');

  await device.getButton('Leave club').scrollIntoViewIfNeeded();
  await inspectScreen(device, 'club-roster');

  await device.getButton('Leave club').click();
  await expect(device.getSheet('A club needs an owner')).toBeVisible();
  await inspectScreen(device, 'club-leave-owner');

  await device.closeSheet();
  await device.getButton(/^Members/).click();
  await device.getButton('Approve Casey Brooks').click();
  await expect(device.getText(/^Club is full/)).toBeVisible();
  await inspectScreen(device, 'members-full');

  await device.getButton(/^Revoke link/).click();
  await expect(device.getSheet('Revoke this link?')).toBeVisible();
  await inspectScreen(device, 'members-revoke');

  await device.closeSheet();
  await device.getButton(/^Dale Walker/).click();
  await expect(device.getSheet('Dale Walker')).toBeVisible();
  await inspectScreen(device, 'members-menu');

  await device.getButton('Remove from club').click();
  await expect(device.getSheet('Is Dale Walker back safe?')).toBeVisible();
  await inspectScreen(device, 'members-remove-checked-in');

  await device.getButton("Yes, they're back").click();
  await expect(device.getSheet('Remove Dale Walker?')).toBeVisible();
  await inspectScreen(device, 'members-remove');
});

test('a large club with long names', async ({
  api,
  launchDevice,
  inspectScreen,
}) => {
  const owner = await api.createEmptyClub();
  await updateClub(owner.client, owner.clubId, {name: LONG_CLUB_NAME});
  await api.addMember(owner.clubId, LONG_DISPLAY_NAME, 'admin');
  for (let number = 1; number <= 30; number++) {
    await api.addMember(owner.clubId, `Hunter ${number}`);
  }
  for (const name of ['Jo', 'Al', 'Ray', 'Lee', 'Pat', LONG_DISPLAY_NAME]) {
    await requestToJoin(await api.createUser(name), owner);
  }
  const device = await launchDevice({user: owner});
  await device.openTab('Club');
  await expect(device.getText('6 requests')).toBeVisible();
  await inspectScreen(device, 'club-long-name');

  await device.getButton(/^Club settings/).click();
  await device.getButton(/^Transfer ownership/).click();
  await expect(device.getSheet('Choose the new owner')).toBeVisible();
  await inspectScreen(device, 'club-transfer');

  await device.getButton(/^Bartholomew/).click();
  await expect(device.getButton('Make owner')).toBeVisible();
  await inspectScreen(device, 'club-transfer-confirmation');

  await device.closeSheet();
  await device.getButton(/^Unlock club/).click();
  await device.getButton('Unlock for $29.99').click();
  await expect(device.getButton('Done')).toBeVisible();
  await inspectScreen(device, 'unlock-done');

  await device.getButton('Done').click();
  await device.getButton('Back').click();
  await device.getButton(/^Members/).click();
  await expect(device.getText('Active links')).toBeVisible();
  await inspectScreen(device, 'members-unlimited');

  await device.page
    .getByLabel('Search members')
    .filter({visible: true})
    .scrollIntoViewIfNeeded();
  await inspectScreen(device, 'members-many');
});

test('Members and Club settings of a new club, with and without signal', async ({
  api,
  launchDevice,
  inspectScreen,
}) => {
  const device = await launchDevice({user: await api.createEmptyClub()});
  const abortRequests = await suspendRequests(
    device,
    '**/clubs/*/join-requests',
  );
  await openFromClubTab(device, /^Members/);
  await expect(device.page.getByRole('progressbar')).toBeVisible();
  await inspectScreen(device, 'members-loading');

  abortRequests();
  await device.goOffline();
  await expect(device.getText(/^You're offline/)).toBeVisible();
  await inspectScreen(device, 'members-offline');

  await device.page.unrouteAll();
  await device.goOnline();
  await expect(device.getText('Nobody is waiting')).toBeVisible();
  await inspectScreen(device, 'members-empty');

  await device.getButton('Back').click();
  await device.getButton(/^Club settings/).click();
  await expect(device.getText('Season start')).toBeVisible();
  await inspectScreen(device, 'club-settings');

  for (const [rowName, sheetTitle, stateName] of [
    [/^Season start/, 'Season start', 'club-settings-season-start'],
    [/^Units/, 'Units', 'club-settings-units'],
  ] as const) {
    await device.getButton(rowName).click();
    await expect(device.getSheet(sheetTitle)).toBeVisible();
    await inspectScreen(device, stateName);
    await device.closeSheet();
  }

  await device.goOffline();
  await device.getButton(/^Club name/).click();
  await expect(device.getSheet('Rename club')).toBeVisible();
  await inspectScreen(device, 'club-settings-rename-offline');

  await device.closeSheet();
  await device.getButton('Delete club').scrollIntoViewIfNeeded();
  await inspectScreen(device, 'club-settings-ownership');
});

test('the unlock in each state', async ({api, launchDevice, inspectScreen}) => {
  const device = await launchDevice({user: await api.createEmptyClub()});
  const abortRequests = await suspendRequests(device, '**/unlock');
  await openFromClubTab(device, /^Club settings/);
  await device.getButton(/^Unlock club/).click();
  await expect(device.getButton('Loading the price')).toBeVisible();
  await inspectScreen(device, 'unlock-loading');

  abortRequests();
  await expect(device.getButton('Try again')).toBeVisible();
  await inspectScreen(device, 'unlock-offline');

  await device.page.unrouteAll();
  await device.getButton('Try again').click();
  await expect(device.getButton('Unlock for $29.99')).toBeVisible();
  await inspectScreen(device, 'unlock');

  for (const [status, expectedText] of [
    ['cancelled', 'Purchase cancelled'],
    ['refused', 'The App Store refused the purchase'],
    ['pending', 'Waiting for approval'],
  ] as const) {
    await device.page.evaluate(nextResult => {
      window.adapters.billing.nextResult = nextResult;
    }, status);
    await device.getButton('Unlock for $29.99').click();
    await expect(device.getText(expectedText)).toBeVisible();
    await inspectScreen(device, `unlock-${status}`);
  }

  await device.getButton('Back').click();
  await device.page.evaluate(() => {
    window.adapters.billing.isAvailable = false;
  });
  await device.getButton(/^Unlock club/).click();
  await expect(device.getText(/made from an iPhone$/)).toBeVisible();
  await inspectScreen(device, 'unlock-unavailable');
});

test('deleting a club while a member is out', async ({
  api,
  launchDevice,
  inspectScreen,
}) => {
  const {owner, member, stands} = await api.createClub();
  await createCheckIn(api, member, stands[0].id);
  const device = await launchDevice({user: owner});
  await openFromClubTab(device, /^Club settings/);
  await device.getButton('Delete club').click();
  await device.getButton('Delete club for everyone').click();
  await expect(device.getText("Type the club's name first.")).toBeVisible();
  await inspectScreen(device, 'club-deletion');
});

test("a member's Club tab, leaving and removal", async ({
  api,
  launchDevice,
  inspectScreen,
}) => {
  const {clubId, owner, member, stands} = await api.createClub();
  await createCheckIn(api, member, stands[0].id);
  const device = await launchDevice({user: member});
  await openFromClubTab(device, /^Club settings/);
  await expect(device.getText('Only admins can change these.')).toBeVisible();
  await inspectScreen(device, 'club-settings-member');

  await device.getButton('Back').click();
  await device.goOffline();
  await device.openTab('Bookings');
  await device.getButton('Stand 2, Afternoon, free').click();
  await device.getButton('Book this afternoon').click();
  await device.closeSheet();
  await device.openTab('Club');
  await expect(device.getText('In the club')).toBeVisible();
  await inspectScreen(device, 'club-member-offline');

  await device.getButton(/^Leave club/).click();
  await expect(device.getSheet('Are you back safe?')).toBeVisible();
  await inspectScreen(device, 'club-leave-checked-in');

  await device.getButton("Yes, I'm back").click();
  await expect(device.getText(/^Not sent to Creek Lease/)).toBeVisible();
  await inspectScreen(device, 'club-leave-offline');

  await removeMember(owner.client, clubId, member.user.id);
  await device.goOnline();
  await expect(device.getSheet(/no longer in/)).toBeVisible();
  await inspectScreen(device, 'club-removed');
});
