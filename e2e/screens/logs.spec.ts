import {randomUUID} from 'node:crypto';
import {uploadPhoto} from '../../src/services/photos';
import {createCheckIn, getInstant} from '../support/checkIns';
import type {Device} from '../support/Device';
import {buildHuntSave} from '../support/hunts';
import {buildJpeg, openLog, pickPhotos, saveLog} from '../support/logActions';
import {expect, test} from './support/fixtures';
import {LONG_DISPLAY_NAME, LONG_STAND_NAME} from './support/longNames';

const MID_MORNING = getInstant('10:15:00');
const LONG_SPECIES =
  'Piebald fox squirrel, the one that lives in the white oak';
const SENTENCE = 'Came out of the cedars and fed along the creek. ';

async function selectOption(device: Device, field: RegExp, option: string) {
  await device.getButton(field).click();
  await device.getButton(option).click();
}

test('the feed, a log and its photos in a busy club', async ({
  api,
  launchDevice,
  inspectScreen,
}) => {
  const {owner} = await api.createDemoClub();
  const device = await launchDevice({user: owner});
  await device.openTab('Logs');
  await expect(device.getText('November 2026')).toBeVisible();
  await inspectScreen(device, 'logs');

  await device.getButton(/^Stand:/).click();
  await expect(device.getSheet('Stand')).toBeVisible();
  await inspectScreen(device, 'logs-filter');

  await device.closeSheet();
  await device
    .getButton(/-point/)
    .first()
    .click();
  await expect(device.getText('Hunt log')).toBeVisible();
  await inspectScreen(device, 'log-detail');

  await device.getButton(/^Photo 1 of/).click();
  await expect(
    device.page.getByRole('img', {name: 'Photo', exact: true}).first(),
  ).toBeVisible();
  await inspectScreen(device, 'log-photo-viewer');

  await device.getButton('Close').click();
  await device.getButton('Delete log').click();
  await expect(device.getSheet('Delete this log?')).toBeVisible();
  await inspectScreen(device, 'log-delete');
});

test('the log editor and its sheets', async ({
  api,
  launchDevice,
  inspectScreen,
}) => {
  await api.setClock(MID_MORNING);
  const {clubId} = await api.createDemoClub();
  const device = await launchDevice({
    user: await api.addMember(clubId, 'Kit Rowe'),
  });
  await device.openTab('Logs');
  await device.getButton('Log hunt').click();
  await expect(device.getText('Which stand?')).toBeVisible();
  await inspectScreen(device, 'log-editor-new');

  await device.getButton('Creek Bottom').click();
  await device.getButton('+ Doe').click();
  await device.getButton('+ Buck').click();
  await expect(device.getText(/^At the stand/)).toBeVisible();
  await inspectScreen(device, 'log-editor');

  await device.getButton('Change').click();
  await inspectScreen(device, 'log-editor-times');

  await device.getButton('Edit weather').click();
  await expect(device.getSheet('Weather')).toBeVisible();
  await inspectScreen(device, 'log-editor-weather');

  await device.closeSheet();
  await device.getButton('Add harvest').click();
  await expect(device.getSheet('Harvest')).toBeVisible();
  await inspectScreen(device, 'log-editor-harvest');

  await device.closeSheet();
  await device.getButton('Add other').click();
  await device.page.getByLabel('How many').fill('0');
  await device.getButton('Done').click();
  await expect(device.getText('Pick or type a species.')).toBeVisible();
  await inspectScreen(device, 'log-editor-sighting-invalid');
});

test('a first log without signal, and a photo that fails', async ({
  api,
  launchDevice,
  inspectScreen,
}) => {
  await api.setClock(MID_MORNING);
  const {member} = await api.createClub();
  const device = await launchDevice({user: member});
  await device.openTab('Logs');
  await expect(device.getText('No hunts logged yet')).toBeVisible();
  await inspectScreen(device, 'logs-empty');

  await device.goOffline();
  await device.getButton('Log hunt').click();
  await device.getButton('Stand 1').click();
  await pickPhotos(device, [await buildJpeg(), await buildJpeg('peru')]);
  await expect(device.getText('2 of 10')).toBeVisible();
  await device.page.evaluate(() => {
    window.adapters.photoPicker.pickPhotos = async () => ({status: 'denied'});
  });
  await device.getButton('Take a photo').click();
  await device.scrollTo(device.getText(/^The camera is off/));
  await inspectScreen(device, 'log-editor-camera-denied');

  await device.scrollTo(device.getText('Will fill when online'));
  await inspectScreen(device, 'log-editor-offline');

  await saveLog(device);
  await device.getButton('Log hunt').click();
  await device.getButton('+ Turkey').click();
  await device.getButton('Back').click();
  await device.restart();
  await device.openTab('Logs');
  await expect(device.getText('Draft')).toBeVisible();
  await expect(device.getText(/^Offline/).last()).toBeVisible();
  await inspectScreen(device, 'logs-offline-pending');

  await device.page.route('**/photos', route =>
    route.fulfill({status: 422, json: {code: 'invalid_image', detail: ''}}),
  );
  await device.getButton(/Nothing seen/).click();
  await device.goOnline();
  await expect(device.getButton('Retry')).toHaveCount(2);
  await device.scrollTo(device.getButton('Retry').first());
  await inspectScreen(device, 'log-detail-photos-failed');
});

test('a tally and the offer at check-out', async ({
  api,
  launchDevice,
  inspectScreen,
}) => {
  const {member, stands} = await api.createClub();
  await createCheckIn(api, member, stands[0].id);
  await api.setClock(MID_MORNING);
  const device = await launchDevice({user: member});
  await device.getButton(/On stand until/).click();
  await device.getButton('+ Doe').dblclick();
  await device.getButton('+ Buck').click();
  await device.scrollTo(device.getButton('Buck, one more'));
  await inspectScreen(device, 'log-tally');

  await device.getButton('Check out').click();
  await expect(device.getSheet('How was the hunt?')).toBeVisible();
  await inspectScreen(device, 'log-offer');

  await saveLog(device);
  await createCheckIn(api, member, stands[1].id, {startedAt: MID_MORNING});
  await device.getButton('Check out').click();
  await expect(device.getButton('Saw nothing')).toBeVisible();
  await inspectScreen(device, 'log-offer-empty');
});

test('a log at its limits, and a rejected edit', async ({
  api,
  launchDevice,
  inspectScreen,
}) => {
  const {clubId, owner, stands} = await api.createClub();
  const author = await api.addMember(clubId, LONG_DISPLAY_NAME);
  const logId = randomUUID();
  await api.applyOperations(owner, [
    {
      type: 'stand.save',
      payload: {...stands[0], name: LONG_STAND_NAME, updatedAt: MID_MORNING},
    },
  ]);
  await api.applyOperations(author, [
    buildHuntSave({
      id: logId,
      standId: stands[0].id,
      date: '2025-09-24',
      slot: 'pm',
      startTime: '22:00',
      endTime: '01:30',
      sightings: Array.from({length: 100}, (_, index) => ({
        species: index === 0 ? LONG_SPECIES : `Species ${index}`,
        count: 9999 - index,
        time: '23:15',
        note: SENTENCE.repeat(4),
      })),
      harvestCount: 20,
      notes: SENTENCE.repeat(80),
    }),
  ]);
  await uploadPhoto(
    author.client,
    {id: randomUUID(), logId},
    new Blob([new Uint8Array(await buildJpeg())]),
  );
  await api.runJobs();
  const device = await launchDevice({user: author});
  await device.page.route('**/photos/*', route => route.abort());
  await device.openTab('Logs');
  await selectOption(device, /^Stand:/, 'Stand 2');
  await expect(device.getText('No hunts match')).toBeVisible();
  await inspectScreen(device, 'logs-no-matches');

  await selectOption(device, /^Stand:/, LONG_STAND_NAME);
  await inspectScreen(device, 'logs-long-text');

  await openLog(device, /20 taken/);
  await expect(device.getText('Hunt log')).toBeVisible();
  await inspectScreen(device, 'log-detail-long-text');

  await device.getButton('Photo 1 of 1').click();
  await expect(device.getText(/isn't on your phone/)).toBeVisible();
  await inspectScreen(device, 'log-photo-viewer-offline');

  await device.getButton('Close').click();
  await device.getButton('Edit log').click();
  await device.scrollTo(device.getButton(/, one more$/).first());
  await inspectScreen(device, 'log-editor-long-text');

  await device.goOffline();
  await saveLog(device);
  await api.applyOperations(owner, [
    {type: 'log.delete', payload: {id: logId}},
  ]);
  await device.goOnline();
  await expect(device.getButton('Open the draft')).toBeVisible();
  await inspectScreen(device, 'log-rejected');

  await device.closeSheet();
  await expect(device.getButton('Open the draft')).toBeHidden();
  await expect(device.getText('This log is gone')).toBeVisible();
  await inspectScreen(device, 'log-detail-deleted');
});

test('the feed while the history loads', async ({
  api,
  launchDevice,
  inspectScreen,
}) => {
  const {member} = await api.createClub();
  const device = await launchDevice({user: member});
  await expect(device.getPin('Stand 1')).toBeVisible();
  const changes = await api.fetchChanges(member);
  // A new epoch restarts the history, and its second page never arrives.
  await device.page.route('**/changes?*', async route => {
    if (!route.request().url().includes('since=1000')) {
      await route.fulfill({
        json: {
          ...changes,
          epoch: 'new-epoch',
          cursor: 1000,
          logsCursor: 400,
          hasMore: true,
        },
      });
    }
  });
  await device.restart();
  await device.openTab('Logs');
  await expect(
    device.page.getByRole('progressbar', {name: /past hunts/}),
  ).toBeVisible();
  await inspectScreen(device, 'logs-loading');
});
