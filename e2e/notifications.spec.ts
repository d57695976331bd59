import {expect, test} from './support/fixtures';
import {createOwnedClub, requestToJoin} from './support/membership';
import {waitForPushRegistration} from './support/pushes';
import type {TestApi, TestMember} from './support/TestApi';

/** The request goes to "Ridge Farm", a second club of `owner` that the device has not selected. */
async function sendJoinRequestPush(api: TestApi, owner: TestMember) {
  const invitee = await api.createUser('Casey Brooks');
  await requestToJoin(invitee, await createOwnedClub(owner, 'Ridge Farm'));
  await api.runJobs();
}

test("acceptance 8: a join request's push opens that club's request queue", async ({
  api,
  launchDevice,
}) => {
  const owner = await api.createEmptyClub();
  const device = await launchDevice({user: owner, hasPanel: true});
  await waitForPushRegistration(device);

  await sendJoinRequestPush(api, owner);
  await device.getButton(/Casey Brooks asked to join Ridge Farm/).click();

  await expect(device.getButton('Approve Casey Brooks')).toBeVisible();
  await device.getButton('Back').click();
  await expect(device.getText('Ridge Farm')).toBeVisible();
});

test("a tapped push opens its club's request queue from a cold start", async ({
  api,
  launchDevice,
}) => {
  const owner = await api.createEmptyClub();
  const device = await launchDevice({user: owner});
  await waitForPushRegistration(device);
  await sendJoinRequestPush(api, owner);
  const token = await device.page.evaluate(() =>
    window.adapters.push.getToken(),
  );
  const {data: pushes} = await api.dev.get('/pushes', {params: {token}});
  const launchUrl = new URL(device.page.url());
  launchUrl.searchParams.set('push', JSON.stringify(pushes[0].data));

  await device.page.goto(launchUrl.href);

  await expect(device.getButton('Approve Casey Brooks')).toBeVisible();
});
