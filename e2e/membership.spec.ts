import {createInvite} from '../src/services/invites';
import {createJoinRequest} from '../src/services/joinRequests';
import type {Device} from './support/Device';
import {expect, test} from './support/fixtures';
import {signInWithCode} from './support/signIn';

async function openClubMenuRow(device: Device, name: RegExp) {
  await device.openTab('Club');
  await device.getButton(name).click();
}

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
  const invitee = await api.createUser('Casey Brooks');
  const {token} = await createInvite(owner.client, clubId);
  await createJoinRequest(invitee.client, token);
  const [adminDevice, ownerDevice] = await Promise.all([
    launchDevice({user: admin}),
    launchDevice({user: owner}),
  ]);
  await openClubMenuRow(adminDevice, /^Members/);

  await adminDevice.getButton('Approve Casey Brooks').click();

  const capMessage = adminDevice.getText(
    'Club is full — the owner can unlock unlimited members',
  );
  await expect(capMessage).toBeVisible();
  await expect(adminDevice.getText('5/5')).toBeVisible();

  await openClubMenuRow(ownerDevice, /^Club settings/);
  await ownerDevice.getButton(/^Unlock club/).click();
  await ownerDevice.getButton('Unlock for $29.99').click();
  await expect(capMessage).toBeHidden();
  await adminDevice.getButton('Approve Casey Brooks').click();

  await expect(adminDevice.getText('6 members')).toBeVisible();
  await expect(adminDevice.getText('Unlimited')).toBeVisible();
});

test('a new user joins through a shared link', async ({api, launchDevice}) => {
  const {owner} = await api.createClub();
  const admin = await launchDevice({user: owner});
  await openClubMenuRow(admin, /^Members/);
  await admin.getButton('Invite').click();
  const shareSheet = admin.getSheet('Share');
  const [link] = (await shareSheet.innerText()).match(/http\S+/)!;
  await shareSheet.getByRole('button', {name: 'Close'}).click();

  const invitee = await launchDevice({link});
  await invitee.getButton('Send me a code').waitFor();
  await invitee.restart();
  await signInWithCode(invitee, api, 'invitee@example.com', 'Casey Brooks');
  await expect(invitee.getText('Creek Lease')).toBeVisible();
  await invitee.getButton('Request to join').click();
  await invitee.getButton('Go to your clubs').click();
  await expect(invitee.getText('Waiting for approval')).toBeVisible();
  await admin.getButton('Approve Casey Brooks').click();
  await expect(admin.getText('3/5')).toBeVisible();
  await invitee.getButton(/^Notifications/).click();
  await invitee.getButton(/approved/).click();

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
  await openClubMenuRow(ownerDevice, /^Members/);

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
  await openClubMenuRow(device, /^Club settings/);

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

test("deleting a club needs its name and ends every member's access", async ({
  api,
  launchDevice,
}) => {
  const {owner, member} = await api.createClub();
  const device = await launchDevice({user: owner});
  await openClubMenuRow(device, /^Club settings/);
  await device.getButton('Delete club').click();
  const nameField = device.page.getByLabel("Type the club's name");
  await nameField.fill('Creek');
  await device.getButton('Delete club for everyone').click();
  await expect(device.getText("That isn't the club's name.")).toBeVisible();

  await nameField.fill('creek lease ');
  await device.getButton('Delete club for everyone').click();

  await expect(device.getText('No clubs yet')).toBeVisible();
  await expect(device.getSheet(/no longer in/)).toHaveCount(0);
  await expect(api.fetchChanges(member)).rejects.toMatchObject({status: 404});
});
