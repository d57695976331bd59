import {readFile} from 'node:fs/promises';
import {expect, test} from './support/fixtures';
import {
  buildFarmGpx,
  chooseImportFile,
  RING,
  SELF_INTERSECTING_RING,
} from './support/importFiles';
import {getCrossingMarker} from './support/mapActions';
import {openFromClubTab} from './support/membership';

test('one file takes an empty club to 48 stands and a boundary', async ({
  api,
  launchDevice,
}) => {
  const owner = await api.createEmptyClub();
  const device = await launchDevice({user: owner});
  await device.getButton(/^Import/).click();

  await chooseImportFile(device, buildFarmGpx(RING));
  await expect(device.getText('48 of 49 waypoints checked')).toBeVisible();
  await expect(device.getText('67.8 acres')).toBeVisible();
  await device.getButton('Add 48 stands and boundary').click();

  await expect(device.page.getByRole('tab', {name: 'Map'})).toBeVisible();
  await expect(device.getPin('Ridge 20')).toHaveAttribute(
    'data-pending',
    'false',
  );
  const {stands, boundary} = await api.fetchChanges(owner);
  expect(stands).toHaveLength(48);
  expect(boundary?.ring.map(({lat, lng}) => [lat, lng])).toEqual(RING);
});

test('a self-crossing area opens in the Boundary editor and does not block the stands', async ({
  api,
  launchDevice,
}) => {
  const owner = await api.createEmptyClub();
  const device = await launchDevice({user: owner});
  await device.getButton(/^Import/).click();

  await chooseImportFile(device, buildFarmGpx(SELF_INTERSECTING_RING));
  await device.getButton('Add 48 stands, then fix boundary').click();

  await expect(getCrossingMarker(device)).toBeVisible();
  await expect
    .poll(async () => (await api.fetchChanges(owner)).stands)
    .toHaveLength(48);
});

test("importing the club's own export adds nothing", async ({
  api,
  launchDevice,
}) => {
  const {owner} = await api.createClub();
  const device = await launchDevice({user: owner});
  await openFromClubTab(device, /^Club settings/);
  await device.getButton(/^Export/).click();
  const download = device.page.waitForEvent('download');
  await device.getButton(/^GPX file/).click();
  const exportedFile = await readFile(await (await download).path());
  await device.getButton('Back').click();
  await device.getButton(/^Import/).click();

  await chooseImportFile(device, exportedFile);

  await expect(device.getText('Already on your map')).toHaveCount(2);
  await expect(device.getButton('Nothing to add')).toBeDisabled();
});
