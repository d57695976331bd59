import type {Device} from './support/Device';
import {expect, test} from './support/fixtures';
import {openFromClubTab, requestToJoin} from './support/membership';
import {waitForPushRegistration} from './support/pushes';
import {signInWithCode} from './support/signIn';

async function listClubStorageKeys(device: Device, clubId: string) {
  const keys = await device.page.evaluate(() =>
    window.adapters.storage.getAllKeys(),
  );
  return keys.filter(key => key.includes(clubId));
}

test('acceptance 6: the sixth member is blocked until the owner unlocks the club', async ({
  api,
  launchDevice,
}) => {
  const {clubId, owner} = await api.createClub();
  const admin = await api.addMember(clubId, 'Ray Miller', 'admin');
  await api.addMember(clubId, 'Jo Turner');
  await api.addMember(clubId, 'Alex Lee');
  await requestToJoin(await api.createUser('Casey Brooks'), owner);
  const [adminDevice, ownerDevice] = await Promise.all([
    launchDevice({user: admin}),
    launchDevice({user: owner}),
  ]);
  await openFromClubTab(adminDevice, /^Members/);

  await adminDevice.getButton('Approve Casey Brooks').click();

  const capMessage = adminDevice.getText(
    'Club is full — the owner can unlock unlimited members',
  );
  await expect(capMessage).toBeVisible();
  await expect(adminDevice.getText('5/5')).toBeVisible();

  await openFromClubTab(ownerDevice, /^Club settings/);
  await ownerDevice.getButton(/^Unlock club/).click();
  await ownerDevice.getButton('Unlock for $29.99').click();
  await expect(capMessage).toBeHidden();
  await adminDevice.getButton('Approve Casey Brooks').click();

  await expect(adminDevice.getText('6 members')).toBeVisible();
  await expect(adminDevice.getText('Unlimited')).toBeVisible();
});

test('a shared link takes a new user through a cold start, sign-in and approval to the map', async ({
  api,
  launchDevice,
}) => {
  const {owner} = await api.createClub();
  const admin = await launchDevice({user: owner});
  await openFromClubTab(admin, /^Members/);
  await admin.getButton('Invite').click();
  const shareSheet = admin.getSheet('Share');
  const [link] = (await shareSheet.innerText()).match(/http\S+/)!;
  await shareSheet.getByRole('button', {name: 'Close'}).click();

  const invitee = await launchDevice({link, hasPanel: true});
  await invitee.getText(/^You're invited/).waitFor();
  await invitee.restart();
  await signInWithCode(invitee, api, 'invitee@example.com', 'Casey Brooks');
  await expect(invitee.getText('Creek Lease')).toBeVisible();
  await invitee.getButton('Request to join').click();
  await invitee.getButton('Go to your clubs').click();
  await expect(invitee.getText('Waiting for approval')).toBeVisible();
  await waitForPushRegistration(invitee);

  await admin.getButton('Approve Casey Brooks').click();
  await expect(admin.getText('3/5')).toBeVisible();
  await api.runJobs();
  await invitee.getButton(/^Request approved/).click();

  await expect(invitee.getPin('Stand 1')).toBeVisible();
});

test("removal erases the club from the member's phone", async ({
  api,
  launchDevice,
}) => {
  const {clubId, owner, member} = await api.createClub();
  const [ownerDevice, memberDevice] = await Promise.all([
    launchDevice({user: owner}),
    launchDevice({user: member}),
  ]);
  await memberDevice.getPin('Stand 1').waitFor();
  expect(await listClubStorageKeys(memberDevice, clubId)).not.toEqual([]);
  await openFromClubTab(ownerDevice, /^Members/);

  await ownerDevice.getButton(/^Dale Walker/).click();
  await ownerDevice.getButton('Remove from club').click();
  await ownerDevice.getButton('Remove member').click();

  await expect(ownerDevice.getText('1/5')).toBeVisible();
  await expect(
    memberDevice.getSheet("You're no longer in Creek Lease"),
  ).toBeVisible();
  await expect(memberDevice.getText('No clubs yet')).toBeVisible();
  await expect
    .poll(() => listClubStorageKeys(memberDevice, clubId))
    .toEqual([]);
});

test('the owner can leave after a transfer', async ({api, launchDevice}) => {
  const {owner, member} = await api.createClub();
  const device = await launchDevice({user: owner});
  await openFromClubTab(device, /^Club settings/);

  await device.getButton(/^Transfer ownership/).click();
  await device.getButton(/^Dale Walker/).click();
  await device.getButton('Make owner').click();
  await expect(device.getText('Delete club')).toBeHidden();
  await device.getButton('Back').click();
  await device.getButton('Leave club').click();
  await device
    .getSheet('Leave Creek Lease?')
    .getByRole('button', {name: 'Leave club'})
    .click();

  await expect(device.getText('No clubs yet')).toBeVisible();
  await expect(device.getSheet(/no longer in/)).toHaveCount(0);
  expect((await api.fetchChanges(member)).role).toBe('owner');
});

test("deleting a club, after saving its archive, ends every member's access", async ({
  api,
  launchDevice,
}) => {
  const {owner, member} = await api.createClub();
  const device = await launchDevice({user: owner});
  await openFromClubTab(device, /^Club settings/);
  await device.getButton('Delete club').click();
  const download = device.page.waitForEvent('download');
  await device.getButton('Save a copy of the club').click();
  expect((await download).suggestedFilename()).toMatch(/\.zip$/);

  await device.page.getByLabel("Type the club's name").fill('creek lease ');
  await device.getButton('Delete club for everyone').click();

  await expect(device.getText('No clubs yet')).toBeVisible();
  await expect(device.getSheet(/no longer in/)).toHaveCount(0);
  await expect(api.fetchChanges(member)).rejects.toMatchObject({status: 404});
});
