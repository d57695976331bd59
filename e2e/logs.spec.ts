import type {Device} from './support/Device';
import {expect, test} from './support/fixtures';
import {buildHuntSave} from './support/hunts';
import {
  buildJpeg,
  openEditor,
  openLog,
  pickPhotos,
  saveLog,
} from './support/logActions';

const FIXED_WEATHER = {
  tempC: 3.3,
  symbol: 'partly_cloudy',
  windFromDeg: 315,
  windSpeedMs: 3.1,
};

async function openEditorOffline(device: Device) {
  await expect(device.getPin('Stand 1')).toBeVisible();
  await device.goOffline();
  await openEditor(device);
}

async function addPhoto(device: Device) {
  await pickPhotos(device, [await buildJpeg()]);
  await expect(device.getText('1 of 10')).toBeVisible();
}

test.beforeEach(({api}) =>
  api.dev.put('/weather', {fixedValues: FIXED_WEATHER}),
);
test.afterEach(({api}) => api.dev.put('/weather', {}));

test('acceptance 4: an offline log syncs once, with its weather and its photo', async ({
  api,
  launchDevice,
}) => {
  const {member} = await api.createClub();
  const device = await launchDevice({user: member});
  await openEditorOffline(device);
  await device.getButton('+ Doe').click();
  await device.getButton('+ Buck').click();
  await addPhoto(device);
  await saveLog(device);

  await device.restart();
  const syncRequest = device.page.waitForRequest('**/sync');
  await device.goOnline();
  await syncRequest;
  await device.goOffline();
  await device.restart();
  await device.goOnline();

  const fetchLogs = async () => (await api.fetchChanges(member)).logs;
  await expect.poll(fetchLogs).toMatchObject([
    {
      sightings: [{sex: 'female'}, {sex: 'male'}],
      photos: [{width: 2048, height: 1024}],
    },
  ]);
  await api.runJobs();
  await openLog(device, /1 doe, 1 buck/);
  await expect(device.getText('38°F · Partly cloudy')).toBeVisible();
  await expect(device.getButton('Photo 1 of 1')).toBeVisible();
  await expect(device.getText(/^(Waiting|Sending|Failed)$/)).toBeHidden();
  expect(await fetchLogs()).toMatchObject([{weather: FIXED_WEATHER}]);
});

test('acceptance 5: a log saves during a weather outage and is filled later', async ({
  api,
  launchDevice,
}) => {
  const {member} = await api.createClub();
  await api.dev.put('/weather', {isUnavailable: true});
  const device = await launchDevice({user: member});
  await openEditor(device);
  await expect(device.getText('Will fill when online')).toBeVisible();

  await saveLog(device);

  await expect
    .poll(async () => (await api.fetchChanges(member)).logs)
    .toMatchObject([{weather: null}]);
  await openLog(device, /Nothing seen/);
  await expect(device.getText('Will fill when online')).toBeVisible();

  await api.dev.put('/weather', {fixedValues: FIXED_WEATHER});
  await api.runJobs();

  await expect(device.getText('38°F · Partly cloudy')).toBeVisible();
});

test('a temperature typed offline survives the fill', async ({
  api,
  launchDevice,
}) => {
  const {member} = await api.createClub();
  const device = await launchDevice({user: member});
  await openEditorOffline(device);
  await device.getButton('Enter it yourself').click();
  await device.page.getByLabel('Temp (°F)').fill('-4');
  await device.getButton('Done').click();
  await saveLog(device);

  await device.goOnline();
  await expect
    .poll(async () => (await api.fetchChanges(member)).logs)
    .toHaveLength(1);
  await api.runJobs();

  await openLog(device, /Nothing seen/);
  await expect(device.getText('-4°F · Partly cloudy')).toBeVisible();
});

test("another member's photo stays viewable offline once it was seen", async ({
  api,
  launchDevice,
}) => {
  const {owner, member} = await api.createClub();
  const authorDevice = await launchDevice({user: owner});
  await openEditor(authorDevice);
  await addPhoto(authorDevice);
  await saveLog(authorDevice);
  const device = await launchDevice({user: member});
  async function expectFullSizePhoto() {
    await openLog(device, /Nothing seen/);
    await device.getButton('Photo 1 of 1').click();
    await expect(
      device.page.getByRole('img', {name: 'Photo', exact: true}).locator('img'),
    ).toHaveJSProperty('naturalWidth', 2048);
  }
  await expectFullSizePhoto();

  await device.goOffline();
  await device.restart();

  await expectFullSizePhoto();
});

test("a new member's map is usable while the history loads", async ({
  api,
  launchDevice,
}) => {
  const {clubId, owner, stands} = await api.createClub();
  const saves = Array.from({length: 550}, () =>
    buildHuntSave({standId: stands[0].id}),
  );
  await api.applyOperations(owner, saves);
  const member = await api.addMember(clubId, 'Kit Rowe');
  const device = await launchDevice();
  const laterPages = /logsSince=[1-9]/;
  await device.page.route(laterPages, () => {});

  await device.page.goto(
    `${device.page.url()}&${new URLSearchParams({login: member.user.email!, clubId})}`,
  );

  await device.getPin('Stand 2').click();
  await expect(device.getButton('Book this morning')).toBeEnabled();
  await device.closeSheet();
  await device.openTab('Logs');
  const progressBar = device.page.getByRole('progressbar', {
    name: /past hunts/,
  });
  await expect(progressBar).toBeVisible();

  await device.page.unroute(laterPages);

  await expect(device.getText('550 hunts')).toBeVisible();
  await expect(progressBar).toBeHidden();
});
