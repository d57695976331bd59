import {randomUUID} from 'node:crypto';
import type {Device} from './support/Device';
import {expect, test} from './support/fixtures';
import {openFromClubTab} from './support/membership';
import {requestCode} from './support/signIn';
import {TOMORROW} from './support/TestApi';

function readToken({page}: Device) {
  return page.evaluate(() => window.adapters.tokenStore.readToken());
}

async function listUserKeys({page}: Device) {
  const keys = await page.evaluate(() => window.adapters.storage.getAllKeys());
  return keys.filter(key => key.includes('user'));
}

test('a new user signs in by e-mail code after a wrong try', async ({
  api,
  launchDevice,
}) => {
  const device = await launchDevice();
  const code = await requestCode(device, api, `${randomUUID()}@example.com`);
  const codeField = device.page.getByLabel('6-digit code');
  await codeField.pressSequentially(code === '000000' ? '111111' : '000000');
  await expect(device.getText(/^That code is wrong/)).toBeVisible();

  await codeField.pressSequentially(code);
  await device.page.getByLabel('Your name').fill('Casey Brooks');
  await device.getButton('Continue').click();

  await expect(device.getText('No clubs yet')).toBeVisible();
});

test('a new user signs in with Apple and stays signed in after a restart', async ({
  launchDevice,
}) => {
  const device = await launchDevice();

  await device.getButton('Continue with Apple').click();
  await device.getButton('Continue').click();
  await device.getText('No clubs yet').waitFor();
  await device.restart();

  await device.getButton('Account').click();
  await expect(device.getText('Avery Cole')).toBeVisible();
});

test('signing out erases the phone and revokes the token', async ({
  api,
  launchDevice,
}) => {
  const {member} = await api.createClub();
  const device = await launchDevice({user: member});
  await openFromClubTab(device, /^Account/);
  const headers = {Authorization: `Bearer ${await readToken(device)}`};

  await device.getButton('Sign out').click();
  await device
    .getSheet('Sign out?')
    .getByRole('button', {name: 'Sign out'})
    .click();

  await expect.poll(() => readToken(device)).toBeNull();
  expect(await listUserKeys(device)).toEqual([]);
  await expect(member.client.get('/me', {headers})).rejects.toMatchObject({
    status: 401,
  });
});

test('"Delete my data" ends access, frees the booking and erases the phone', async ({
  api,
  launchDevice,
}) => {
  const {owner, member, stands} = await api.createClub();
  await api.createBooking(member, stands[0].id, {date: TOMORROW, slot: 'am'});
  const device = await launchDevice({user: member});
  await openFromClubTab(device, /^Account/);
  await device.getButton('Delete my data').click();
  const download = device.page.waitForEvent('download');
  await device.getButton('Save a copy of my records').click();
  expect((await download).suggestedFilename()).toMatch(/\.zip$/);

  await device.getButton('Delete my data').click();
  await device.getButton('Delete for good').click();

  await expect(device.getText('Your account is deleted.')).toBeVisible();
  expect(await listUserKeys(device)).toEqual([]);
  await expect(member.client.get('/me')).rejects.toMatchObject({status: 401});
  const {bookings} = await api.fetchChanges(owner);
  expect(bookings.filter(({status}) => status === 'confirmed')).toEqual([]);
});
