import type {Device} from '../support/Device';
import {
  buildFarmGpx,
  buildGpx,
  buildRoute,
  buildWaypoint,
  chooseImportFile,
  RING,
  SELF_INTERSECTING_RING,
} from '../support/importFiles';
import {openFromClubTab} from '../support/membership';
import {expect, test} from './support/fixtures';
import {LONG_STAND_NAME} from './support/longNames';
import {suspendRequests} from './support/suspendRequests';

const TRAIL = buildRoute('Walk in from the gate', 'Line', RING.slice(0, 2));

async function openExport(device: Device) {
  await openFromClubTab(device, /^Club settings/);
  await device.getButton(/^Export/).click();
}

test('Import with files that cannot be used', async ({
  api,
  launchDevice,
  inspectScreen,
}) => {
  const device = await launchDevice({user: await api.createEmptyClub()});
  await device.getButton(/^Import/).click();
  await expect(device.getText('Bring your stands with you')).toBeVisible();
  await inspectScreen(device, 'import-guide');

  await chooseImportFile(device, buildFarmGpx(RING).subarray(0, 500));
  await expect(device.getText(/^The file is cut off/)).toBeVisible();
  await inspectScreen(device, 'import-truncated');

  await chooseImportFile(device, buildGpx([TRAIL]));
  await expect(device.getText('Nothing to import')).toBeVisible();
  await inspectScreen(device, 'import-empty');

  const abortRequests = await suspendRequests(device, '**/imports/preview');
  await chooseImportFile(device, buildFarmGpx(RING));
  await expect(device.getText('Reading FARM.GPX…')).toBeVisible();
  await inspectScreen(device, 'import-loading');

  abortRequests();
  await expect(device.getButton('Try again')).toBeVisible();
  await inspectScreen(device, 'import-offline');
});

test('the review of an imported file', async ({
  api,
  launchDevice,
  inspectScreen,
}) => {
  const device = await launchDevice({user: await api.createEmptyClub()});
  await device.getButton(/^Import/).click();
  await chooseImportFile(device, buildFarmGpx(RING));
  await expect(device.getPin('Ridge 1')).toBeVisible();
  await inspectScreen(device, 'import-stands');

  await device.getButton('Change the type of Ridge 1').click();
  await expect(device.getSheet('Ridge 1')).toBeVisible();
  await inspectScreen(device, 'import-stand-type');

  await device.closeSheet();
  await chooseImportFile(
    device,
    buildGpx([
      buildWaypoint(LONG_STAND_NAME, 'Tree Stand', 27),
      buildWaypoint('Bean Field Box', 'Blind', 44),
      buildWaypoint('Bean Field Box', 'Blind', 44),
      buildRoute('Home Farm', 'Area', SELF_INTERSECTING_RING),
      buildRoute('North Tract', 'Area', RING.slice(0, 3)),
      TRAIL,
    ]),
    'onx-markups-whitfield-home-farm-2026-11-14.gpx',
  );
  await expect(device.getText('2 of 3 waypoints checked')).toBeVisible();
  await inspectScreen(device, 'import-long-names');

  await device.page.getByRole('radio', {name: 'Boundary'}).click();
  await expect(device.getText(/^This outline crosses itself/)).toBeVisible();
  await inspectScreen(device, 'import-boundary');

  await device.page.getByRole('radio', {name: '2 left out'}).click();
  await expect(device.getText('1 other area')).toBeVisible();
  await inspectScreen(device, 'import-omissions');
});

test('an imported file with more stands than a club can have', async ({
  api,
  launchDevice,
  inspectScreen,
}) => {
  const device = await launchDevice({user: await api.createEmptyClub()});
  const waypoints = Array.from({length: 1003}, (_, index) =>
    buildWaypoint(`Ridge ${index + 1}`, 'Tree Stand', index),
  );
  await device.getButton(/^Import/).click();
  await chooseImportFile(device, buildGpx(waypoints));
  await expect(device.getText(/Uncheck 3 to continue/)).toBeVisible();
  await inspectScreen(device, 'import-over-limit');
});

test('Export of a busy club', async ({api, launchDevice, inspectScreen}) => {
  const {owner} = await api.createDemoClub();
  const device = await launchDevice({user: owner});
  await openExport(device);
  await expect(device.getButton(/^Harvests/)).toBeVisible();
  await inspectScreen(device, 'export');

  const abortRequests = await suspendRequests(device, '**/club.zip');
  await device.getButton(/^The whole club/).click();
  await expect(device.getText('Getting the file ready…')).toBeVisible();
  await inspectScreen(device, 'export-loading');

  abortRequests();
  await expect(device.getText(/^The file didn't download/)).toBeVisible();
  await inspectScreen(device, 'export-failed');
});

test('Export of an empty club without signal', async ({
  api,
  launchDevice,
  inspectScreen,
}) => {
  const device = await launchDevice({user: await api.createEmptyClub()});
  await openExport(device);
  await expect(device.getText(/^No hunts are logged/)).toBeVisible();
  await device.goOffline();
  await expect(device.getText(/^Exporting needs signal/)).toBeVisible();
  await inspectScreen(device, 'export-empty-offline');
});
