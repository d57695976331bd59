import type {Device} from './support/Device';
import {expect, test} from './support/fixtures';
import {signInWithCode} from './support/signIn';

const YELLOW = 'rgb(255, 224, 26)';
const GREEN = 'rgb(21, 128, 61)';
const CORNER_POINTS = [
  {x: 60, y: 180},
  {x: 330, y: 180},
  {x: 330, y: 520},
  {x: 60, y: 520},
];

async function pressMap(device: Device, position: {x: number; y: number}) {
  await device.getMap().locator('.map').click({position});
}

async function drawBoundary(device: Device) {
  await device.getButton(/^Draw the boundary/).click();
  await device.getText('Find your land').waitFor();
  for (const point of CORNER_POINTS) {
    await pressMap(device, point);
  }
  await device.getMap().getByRole('button', {name: 'Corner 1'}).click();
  await device.getButton('Save boundary').click();
}

async function addStand(
  device: Device,
  name: string,
  point: {x: number; y: number},
) {
  await device.getButton('New stand').click();
  await device.getText('Where is it?').waitFor();
  await pressMap(device, point);
  await device.getButton('Use this spot').click();
  await device.page.getByLabel('Name', {exact: true}).fill(name);
  await device.getButton('Save stand').click();
}

function countPaintedTiles(device: Device) {
  return device
    .getMap()
    .locator('canvas.leaflet-tile')
    .evaluateAll(
      (tiles: HTMLCanvasElement[]) =>
        tiles.filter(
          tile =>
            tile.getContext('2d')!.getImageData(128, 128, 1, 1).data[3] === 255,
        ).length,
    );
}

test('acceptance 1: an owner creates a club, draws its boundary and adds two stands', async ({
  api,
  launchDevice,
}) => {
  const device = await launchDevice();
  await signInWithCode(device, api, 'new.owner@example.com', 'Sam Hollis');
  await device.getButton('Create club').click();
  await device.page.getByLabel('Club name').fill('Creek Lease');
  await device.getButton('Create club').click();

  await drawBoundary(device);
  await addStand(device, 'Stand 1', {x: 120, y: 280});
  await addStand(device, 'Stand 2', {x: 260, y: 440});

  const outline = device.getMap().locator('.boundary');
  await expect(device.getPin('Stand 1').locator('.pin-disc')).toHaveCSS(
    'background-color',
    GREEN,
  );
  await expect(device.getPin('Stand 2').locator('.pin-disc')).toHaveCSS(
    'background-color',
    GREEN,
  );
  await expect(outline).toHaveCSS('stroke', YELLOW);
  await expect(outline).toHaveAttribute('d', /^M[\d ]+(L[\d ]+){3}z$/);
});

test('an offline restart shows the downloaded imagery', async ({
  api,
  launchDevice,
}) => {
  const {member} = await api.createClub();
  const device = await launchDevice({user: member});
  await device.openTab('Club');
  await device.getButton(/^Offline map/).click();
  await device.getText('Ready for no signal').waitFor();

  await device.goOffline();
  await device.restart();

  await expect(device.getPin('Stand 1')).toBeVisible();
  await expect(device.getMap().getByText('Demo imagery')).toBeVisible();
  await expect.poll(() => countPaintedTiles(device)).toBeGreaterThanOrEqual(4);
});

test('markup in a stand name stays text on the map', async ({
  api,
  launchDevice,
}) => {
  const name = '<img src=x onerror="document.body.remove()"></script>';
  const device = await launchDevice({user: await api.createEmptyClub()});

  await addStand(device, name, {x: 200, y: 300});

  await expect(device.getPin(name)).toHaveText(name);
  await expect(device.getMap().locator('img')).toHaveCount(0);
});

test('dragging a corner across the boundary marks the crossing until it is undone', async ({
  api,
  launchDevice,
}) => {
  const device = await launchDevice({user: await api.createEmptyClub()});
  await drawBoundary(device);
  await device.getButton(/^Draw the boundary/).click();
  const crossing = device
    .getMap()
    .getByRole('img', {name: 'The lines cross here'});

  await device.getMap().getByRole('button', {name: 'Corner 1'}).hover();
  await device.page.mouse.down();
  await device.page.mouse.move(375, 350, {steps: 4});
  await device.page.mouse.up();

  await expect(crossing).toBeVisible();
  await device.getButton('Undo').click();
  await expect(crossing).toBeHidden();
});
