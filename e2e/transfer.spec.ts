import {readFile} from 'node:fs/promises';
import type {Device} from './support/Device';
import {expect, test} from './support/fixtures';

const CORNERS = [
  [37.9992, -78.9406],
  [37.9992, -78.9342],
  [37.9948, -78.9342],
  [37.9948, -78.9406],
];

function buildWaypoint(name: string, icon: string, index: number) {
  const lat = 37.9952 + 0.0006 * Math.floor(index / 8);
  const lng = -78.9402 + 0.0008 * (index % 8);
  return `<wpt lat="${lat}" lon="${lng}"><name>${name}</name><extensions><onx:icon>${icon}</onx:icon></extensions></wpt>`;
}

/** An onX export with 48 stands, a trail camera and one area. */
function buildGpx(corners: number[][]) {
  const elements = [
    buildWaypoint('Creek', 'Trail Camera', 48),
    ...Array.from({length: 48}, (_, index) =>
      buildWaypoint(`Ridge ${index + 1}`, 'Tree Stand', index),
    ),
    '<rte><name>Home Farm</name><type>Area</type>',
    ...corners.map(([lat, lng]) => `<rtept lat="${lat}" lon="${lng}"/>`),
    '</rte>',
  ];
  return Buffer.from(
    `<gpx version="1.1" xmlns="http://www.topografix.com/GPX/1/1" xmlns:onx="http://www.onxmaps.com">${elements.join('')}</gpx>`,
  );
}

async function chooseImportFile(device: Device, buffer: Buffer) {
  await device.getButton(/^Import/).click();
  const fileChooser = device.page.waitForEvent('filechooser');
  await device.getButton('Choose a file').click();
  await (
    await fileChooser
  ).setFiles({name: 'FARM.GPX', mimeType: 'text/xml', buffer});
}

test('one file takes an empty club to 48 stands and a boundary', async ({
  api,
  launchDevice,
}) => {
  const owner = await api.createEmptyClub();
  const device = await launchDevice({user: owner});

  await chooseImportFile(device, buildGpx(CORNERS));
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
  expect(boundary?.ring.map(({lat, lng}) => [lat, lng])).toEqual(CORNERS);
});

test('a self-crossing area opens in the Boundary editor and does not block the stands', async ({
  api,
  launchDevice,
}) => {
  const owner = await api.createEmptyClub();
  const device = await launchDevice({user: owner});
  const [a, b, c, d] = CORNERS;

  await chooseImportFile(device, buildGpx([a, b, d, c]));
  await device.getButton('Add 48 stands, then fix boundary').click();

  await expect(
    device.page
      .getByTitle('Property map')
      .filter({visible: true})
      .contentFrame()
      .getByLabel('The lines cross here'),
  ).toBeVisible();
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
  await device.openTab('Club');
  await device.getButton(/^Club settings/).click();
  await device.getButton(/^Export/).click();
  const download = device.page.waitForEvent('download');
  await device.getButton(/^GPX file/).click();
  const exportedFile = await readFile(await (await download).path());
  await device.getButton('Back').click();

  await chooseImportFile(device, exportedFile);

  await expect(device.getText('Already on your map')).toHaveCount(2);
  await expect(device.getButton('Nothing to add')).toBeDisabled();
});
