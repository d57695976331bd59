import {randomUUID} from 'node:crypto';
import {requestSignInCode} from '../../src/services/auth';
import {createInvite, revokeInvite} from '../../src/services/invites';
import {decideJoinRequest} from '../../src/services/joinRequests';
import {deleteCurrentUser} from '../../src/services/users';
import type {Device} from '../support/Device';
import {createOwnedClub, requestToJoin} from '../support/membership';
import {requestCode} from '../support/signIn';
import {START_TIME} from '../support/TestApi';
import {expect, test} from './support/fixtures';
import {LONG_CLUB_NAME} from './support/longNames';
import {suspendRequests} from './support/suspendRequests';

function openLink({page}: Device, link: string) {
  return page.evaluate(url => window.adapters.links.emitUrl(url), link);
}

test("a new user's sign-in and first club", async ({
  api,
  launchDevice,
  inspectScreen,
}) => {
  const device = await launchDevice();
  await expect(device.getButton('Continue with Apple')).toBeVisible();
  await inspectScreen(device, 'sign-in');

  await device.goOffline();
  await device.page.getByLabel('E-mail address').fill('casey@example.com');
  await device.getButton('Send me a code').click();
  await expect(device.getText(/^Can't reach/)).toBeVisible();
  await inspectScreen(device, 'sign-in-offline');

  await device.goOnline();
  const code = await requestCode(device, api, `${randomUUID()}@example.com`);
  const codeField = device.page.getByLabel('6-digit code');
  await codeField.fill('482');
  await inspectScreen(device, 'sign-in-code');

  await codeField.fill(code === '000000' ? '111111' : '000000');
  await expect(device.getText(/^That code is wrong/)).toBeVisible();
  await inspectScreen(device, 'sign-in-code-wrong');

  await codeField.fill(code);
  await device.getButton('Continue').click();
  await expect(device.getText(/^Enter the name/)).toBeVisible();
  await inspectScreen(device, 'sign-in-name-missing');

  await device.page.getByLabel('Your name').fill('Casey Brooks');
  await device.getButton('Continue').click();
  await expect(device.getText('No clubs yet')).toBeVisible();
  await inspectScreen(device, 'club-picker-empty');

  await device.getButton('Paste invite').click();
  await device.page.getByLabel('Invite link').fill('see you Saturday');
  await device.getButton('Open invite').click();
  await expect(device.getText(/isn't an invite link/)).toBeVisible();
  await inspectScreen(device, 'club-picker-paste-invalid');

  await device.closeSheet();
  await device.getButton('Create club').click();
  await expect(device.getText('New club')).toBeVisible();
  await inspectScreen(device, 'club-creation');

  await device.getButton(/^Time zone/).click();
  await expect(device.getSheet('Time zone')).toBeVisible();
  await inspectScreen(device, 'club-creation-timezone');
});

test('the sign-in screen after an invite link, at the rate limit and after a 401', async ({
  api,
  launchDevice,
  inspectScreen,
}) => {
  const invitee = await launchDevice({link: 'standboard://join/token'});
  await expect(invitee.getText(/^You're invited/)).toBeVisible();
  await inspectScreen(invitee, 'sign-in-invited');

  const user = await api.createUser('Casey Brooks');
  const email = user.user.email!;
  for (let index = 0; index < 5; index++) {
    await requestSignInCode(user.client, email);
  }
  await invitee.page.getByLabel('E-mail address').fill(email);
  await invitee.getButton('Send me a code').click();
  await expect(invitee.getButton('I have a code')).toBeVisible();
  await inspectScreen(invitee, 'sign-in-rate-limited');

  const device = await launchDevice({user});
  await device.getText('No clubs yet').waitFor();
  await deleteCurrentUser(user.client);
  await device.restart();
  await expect(device.getText("You've been signed out")).toBeVisible();
  await inspectScreen(device, 'sign-in-expired');
});

test('the Club picker with clubs and requests', async ({
  api,
  launchDevice,
  inspectScreen,
}) => {
  const user = await api.createUser('Casey Brooks');
  const owner = await api.createEmptyClub();
  const {id} = await requestToJoin(user, owner);
  await decideJoinRequest(owner.client, owner.clubId, {
    requestId: id,
    action: 'deny',
  });
  await requestToJoin(user, await createOwnedClub(owner, 'Miller Bottoms'));
  await createOwnedClub(user, 'Ridge Farm');
  await createOwnedClub(user, LONG_CLUB_NAME);
  const device = await launchDevice();
  const abortRequests = await suspendRequests(
    device,
    '**/{clubs,me/join-requests}',
  );
  const code = await requestCode(device, api, user.user.email!);
  await device.page.getByLabel('6-digit code').fill(code);
  await expect(device.getText('Your clubs')).toBeVisible();
  await inspectScreen(device, 'club-picker-loading');

  abortRequests();
  await expect(device.getText('No signal')).toBeVisible();
  await inspectScreen(device, 'club-picker-offline');

  await device.page.unrouteAll();
  await device.restart();
  await expect(device.getText('Ridge Farm')).toBeVisible();
  await expect(device.getText('Not approved')).toBeVisible();
  await inspectScreen(device, 'club-picker');

  await device.getButton(/^Cancel request/).click();
  await expect(device.getSheet('Cancel your request?')).toBeVisible();
  await inspectScreen(device, 'club-picker-cancel-request');
});

test('an invite in each state', async ({api, launchDevice, inspectScreen}) => {
  const {client, clubId} = await createOwnedClub(
    await api.createUser('Sam Hollis'),
    LONG_CLUB_NAME,
  );
  await api.setClock('2026-10-01T12:00:00Z');
  const expiredInvite = await createInvite(client, clubId);
  await api.setClock(START_TIME);
  const revokedInvite = await createInvite(client, clubId);
  await revokeInvite(client, clubId, revokedInvite.id);
  const activeInvite = await createInvite(client, clubId);
  const user = await api.createEmptyClub();
  const ownInvite = await createInvite(user.client, user.clubId);
  const device = await launchDevice({user});
  await device.openTab('Club');

  for (const [link, expectedText, stateName] of [
    [expiredInvite.url, 'This invite has expired', 'invite-expired'],
    [revokedInvite.url, 'This invite was withdrawn', 'invite-revoked'],
    ['standboard://join/x', "We can't find this invite", 'invite-not-found'],
    [ownInvite.url, "You're in Creek Lease", 'invite-already-member'],
    [activeInvite.url, 'Request to join', 'invite'],
  ]) {
    await openLink(device, link);
    await expect(device.getText(expectedText)).toBeVisible();
    await inspectScreen(device, stateName);
  }

  await device.getButton('Request to join').click();
  await expect(device.getText('Request sent')).toBeVisible();
  await inspectScreen(device, 'invite-sent');

  await device.getButton('Back').click();
  await openLink(device, activeInvite.url);
  await expect(device.getText("You've already asked")).toBeVisible();
  await inspectScreen(device, 'invite-already-requested');

  const abortRequests = await suspendRequests(device, '**/invites/*/status');
  await openLink(device, ownInvite.url);
  await expect(device.page.getByRole('progressbar')).toBeVisible();
  await inspectScreen(device, 'invite-loading');

  abortRequests();
  await expect(device.getText('No signal')).toBeVisible();
  await inspectScreen(device, 'invite-offline');
});
