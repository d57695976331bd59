import type {Locator} from '@playwright/test';
import type {Device} from './support/Device';
import {expect, test} from './support/fixtures';
import {
  CORNER_POINTS,
  getCrossingMarker,
  getVertexHandle,
  pressMap,
} from './support/mapActions';
import {openFromClubTab} from './support/membership';
import {signInWithCode} from './support/signIn';
import {TODAY} from './support/TestApi';

const YELLOW = 'rgb(255, 224, 26)';
const GREEN = 'rgb(21, 128, 61)';

async function drawBoundary(device: Device) {
  await device.getButton(/^Draw the boundary/).click();
  await device.getText('Find your land').waitFor();
  await pressMap(device, ...CORNER_POINTS);
  await getVertexHandle(device, 1).click();
}

async function addStand(device: Device, name: string, x: number, y: number) {
  await device.getButton('New stand').click();
  await device.getText('Where is it?').waitFor();
  await pressMap(device, [x, y]);
  await device.getButton('Use this spot').click();
  await device.page.getByLabel('Name', {exact: true}).fill(name);
  await device.getButton('Save stand').click();
}

async function dragElement(element: Locator, pageX: number, pageY: number) {
  const {mouse} = element.page();
  await element.hover();
  await mouse.down();
  await mouse.move(pageX, pageY, {steps: 4});
  await mouse.up();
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
  await device.getButton('Save boundary').click();
  await addStand(device, 'Stand 1', 0.3, 0.35);
  await addStand(device, 'Stand 2', 0.7, 0.5);

  const outline = device.getMap().locator('.boundary');
  for (const standName of ['Stand 1', 'Stand 2']) {
    const disc = device.getPin(standName).locator('.pin-disc');
    await expect(disc).toHaveCSS('background-color', GREEN);
    await expect(disc).toBeInViewport();
  }
  await expect(outline).toHaveCSS('stroke', YELLOW);
  await expect(outline).toHaveAttribute('d', /^M[\d ]+(L[\d ]+){3}z$/);
  await expect(outline).toBeInViewport({ratio: 1});
});

test('a toast leaves the buttons of the header uncovered', async ({
  api,
  launchDevice,
}) => {
  const device = await launchDevice({user: await api.createEmptyClub()});
  await drawBoundary(device);

  await device.getButton('Save boundary').click();

  const readToastTop = async () =>
    (await device.getText('Boundary saved').boundingBox())!.y;
  const {y, height} = (await device.getButton('New stand').boundingBox())!;
  await expect.poll(readToastTop).toBeGreaterThan(y + height);
});

test('an offline restart shows the downloaded imagery', async ({
  api,
  launchDevice,
}) => {
  const {member} = await api.createClub();
  const device = await launchDevice({user: member});
  await openFromClubTab(device, /^Offline map/);
  await device.getText('Ready for no signal').waitFor();

  await device.goOffline();
  await device.restart();

  await expect(device.getPin('Stand 1')).toBeVisible();
  await expect(device.getMap().getByText('Demo imagery')).toBeVisible();
  await expect.poll(() => countPaintedTiles(device)).toBeGreaterThanOrEqual(4);
});

test('with location denied, the locate button returns to the boundary', async ({
  api,
  launchDevice,
}) => {
  const {member} = await api.createClub();
  const device = await launchDevice({user: member, permissions: []});
  const outline = device.getMap().locator('.boundary');
  await dragElement(device.getPin('Stand 1'), 380, 400);
  await expect(outline).not.toBeInViewport({ratio: 1});

  await device.getButton('Show where I am').click();

  await expect(device.getText(/^Location is off/)).toBeVisible();
  await expect(outline).toBeInViewport({ratio: 1});
});

test('closing the Stand sheet restores the view that it panned', async ({
  api,
  launchDevice,
}) => {
  const {member} = await api.createClub();
  const device = await launchDevice({user: member});
  const readPinTop = async () =>
    (await device.getPin('Stand 2').boundingBox())!.y;
  await device.getButton(/^Best bets/).waitFor();
  await device.waitForImages();
  const initialTop = await readPinTop();
  await device.getPin('Stand 2').click();
  await expect.poll(readPinTop).toBeLessThan(initialTop - 100);

  await device.closeSheet();

  await expect.poll(readPinTop).toBeCloseTo(initialTop, -1);
});

test('markup in the names of a stand and a member stays text on the map', async ({
  api,
  launchDevice,
}) => {
  const standName = '</script><img src=x onerror="alert(1)">';
  const memberName = '"><img src=x> <b>';
  const {clubId, owner, stands} = await api.createClub();
  const updatedAt = `${TODAY}T06:00:00-05:00`;
  await api.applyOperations(owner, [
    {type: 'stand.save', payload: {...stands[0], name: standName, updatedAt}},
  ]);
  const member = await api.addMember(clubId, memberName);
  await api.createBooking(member, stands[0].id, {date: TODAY, slot: 'am'});

  const device = await launchDevice({user: owner});

  const pin = device.getPin(standName);
  await expect(pin).toHaveText(`"<${standName}`);
  await expect(pin).toHaveAccessibleName(
    `${standName}, booked by ${memberName}`,
  );
  await expect(device.getMap().locator('img, b')).toHaveCount(0);
});

test('dragging a corner across an edge marks the crossing', async ({
  api,
  launchDevice,
}) => {
  const device = await launchDevice({user: await api.createEmptyClub()});
  await drawBoundary(device);

  await dragElement(getVertexHandle(device, 1), 375, 320);

  await expect(getCrossingMarker(device)).toBeVisible();
});
