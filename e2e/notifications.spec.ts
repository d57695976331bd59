import {createClub} from '../src/services/clubs';
import {createInvite} from '../src/services/invites';
import {createJoinRequest} from '../src/services/joinRequests';
import type {Device} from './support/Device';
import {expect, test} from './support/fixtures';
import {CLUB_TIMEZONE, type TestApi, type TestMember} from './support/TestApi';

/** Resolves when the device's request that registers its push token has completed. */
async function waitForPushRegistration({page}: Device) {
  await expect
    .poll(async () => {
      const upload = (await page.requests()).find(request =>
        request.url().endsWith('/me/device-tokens'),
      );
      return (await upload?.response())?.status();
    })
    .toBe(204);
}

async function requestToJoin(api: TestApi, admin: TestMember) {
  const invitee = await api.createUser('Casey Brooks');
  const invite = await createInvite(admin.client, admin.clubId);
  await createJoinRequest(invitee.client, invite.token);
  await api.runJobs();
}

/** Returns the owner of "Creek Lease" as the owner of a second club too. */
async function createSecondClub(owner: TestMember) {
  const club = await createClub(owner.client, {
    name: 'Ridge Farm',
    timezone: CLUB_TIMEZONE,
  });
  return {...owner, clubId: club.id};
}

test("acceptance 8: a join request's push opens that club's request queue", async ({
  api,
  launchDevice,
}) => {
  const owner = await api.createEmptyClub();
  const secondClubOwner = await createSecondClub(owner);
  const device = await launchDevice({user: owner, hasPanel: true});
  await waitForPushRegistration(device);

  await requestToJoin(api, secondClubOwner);
  await device.getButton(/Casey Brooks asked to join Ridge Farm/).click();

  await expect(device.getButton('Approve Casey Brooks')).toBeVisible();
  await device.getButton('Back').click();
  await expect(device.getText('Ridge Farm')).toBeVisible();
});

test('a tapped push opens the request queue from a cold start', async ({
  api,
  launchDevice,
}) => {
  const owner = await api.createEmptyClub();
  const device = await launchDevice({user: owner});
  await waitForPushRegistration(device);
  await requestToJoin(api, await createSecondClub(owner));
  const token = await device.page.evaluate(() =>
    window.adapters.push.getToken(),
  );
  const {data: pushes} = await api.dev.get('/pushes', {params: {token}});
  const launchUrl = new URL(device.page.url());
  launchUrl.searchParams.set('push', JSON.stringify(pushes[0].data));

  await device.page.goto(launchUrl.href);

  await expect(device.getButton('Approve Casey Brooks')).toBeVisible();
});
