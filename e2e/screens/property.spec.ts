import {randomUUID} from 'node:crypto';
import {saveBoundary} from '../../src/services/clubs';
import {archiveStand} from '../../src/services/stands';
import {listTilesets} from '../../src/services/tiles';
import type {OperationInput} from '../../src/sync/operations';
import {
  CORNER_POINTS,
  getCrossingMarker,
  getVertexHandle,
  pressMap,
} from '../support/mapActions';
import {openFromClubTab} from '../support/membership';
import {START_TIME} from '../support/TestApi';
import {expect, test} from './support/fixtures';
import {LONG_STAND_NAME} from './support/longNames';
import {suspendRequests} from './support/suspendRequests';

// In Texas, where the development server has no imagery.
const RANCH_RING = [
  {lat: 30.03, lng: -99.025},
  {lat: 30.028, lng: -98.972},
  {lat: 29.99, lng: -98.97},
  {lat: 29.97, lng: -98.98},
  {lat: 29.972, lng: -99.028},
];
const GOLDEN_ANGLE_RADIANS = 2.39996;

/** Spreads 1,000 stands evenly over the ranch. */
function buildRanchStands(): OperationInput[] {
  return Array.from({length: 1000}, (_, index) => {
    const radiusDeg = 0.024 * Math.sqrt(1 - index / 1000);
    return {
      type: 'stand.save',
      payload: {
        id: randomUUID(),
        name: `Sendero ${index + 1}`,
        type: 'tripod',
        lat: 30 + radiusDeg * Math.sin(index * GOLDEN_ANGLE_RADIANS),
        lng: -99 + radiusDeg * Math.cos(index * GOLDEN_ANGLE_RADIANS),
        updatedAt: START_TIME,
      },
    };
  });
}

test('a new club, from the first-run guide to its boundary', async ({
  api,
  launchDevice,
  inspectScreen,
}) => {
  const device = await launchDevice({user: await api.createEmptyClub()});
  await expect(device.getText('Set up your property')).toBeVisible();
  await inspectScreen(device, 'setup-guide');

  await openFromClubTab(device, /^Stands/);
  await expect(device.getText('No stands on the map')).toBeVisible();
  await inspectScreen(device, 'stand-list-empty');

  await device.getButton('Back').click();
  await device.getButton(/^Offline map/).click();
  await expect(device.getText('Nothing to save yet')).toBeVisible();
  await inspectScreen(device, 'offline-map-empty');

  await device.getButton('Back').click();
  await device.openTab('Map');
  await device.getButton(/^Draw the boundary/).click();
  await expect(device.getText('Find your land')).toBeVisible();
  await inspectScreen(device, 'boundary-empty');

  await pressMap(device, ...CORNER_POINTS.slice(0, 3), [0.93, 0.35]);
  await expect(device.getText('4 corners')).toBeVisible();
  await inspectScreen(device, 'boundary-open');

  await device.getButton('Close the boundary').click();
  await expect(getCrossingMarker(device)).toBeVisible();
  await inspectScreen(device, 'boundary-crossing');

  await getVertexHandle(device, 4).click();
  await expect(device.getButton('Remove corner')).toBeVisible();
  await inspectScreen(device, 'boundary-corner-selected');

  await device.getButton('Remove corner').click();
  await device.getButton('Save boundary').click();
  await expect(device.getText('Done')).toBeVisible();
  await inspectScreen(device, 'setup-guide-boundary-saved');
});

test('a new stand, placed with location denied', async ({
  api,
  launchDevice,
  inspectScreen,
}) => {
  const {owner} = await api.createClub();
  const device = await launchDevice({user: owner, permissions: []});
  await device.getButton('New stand').click();
  await expect(device.getText('Where is it?')).toBeVisible();
  await inspectScreen(device, 'stand-position-empty');

  await device.getButton('Use GPS').click();
  await expect(device.getSheet('Location is off')).toBeVisible();
  await inspectScreen(device, 'stand-position-denied');

  await device.getButton('Cancel').click();
  await device.getButton('Type coordinates').click();
  const coordinatesField = device.page.getByLabel('Latitude and longitude');
  await coordinatesField.fill('37.9993');
  await device.getButton('Go there').click();
  await expect(device.getText(/^Enter latitude/)).toBeVisible();
  await inspectScreen(device, 'stand-coordinates-invalid');

  await coordinatesField.fill('37.9993, -78.938');
  await device.getButton('Go there').click();
  await expect(device.getText(/outside the boundary/)).toBeVisible();
  await inspectScreen(device, 'stand-position-outside');

  await device.getButton('Use this spot').click();
  await device.getButton('Save stand').click();
  await expect(device.getText('Give the stand a name.')).toBeVisible();
  await inspectScreen(device, 'stand-editor-invalid');
});

test('the stand list and both editors, with and without signal', async ({
  api,
  launchDevice,
  inspectScreen,
}) => {
  const {clubId, owner} = await api.createDemoClub();
  const {stands} = await api.fetchChanges(owner);
  const powerLine = stands.find(({name}) => name === 'Power Line')!;
  await archiveStand(owner.client, clubId, powerLine.id);
  const device = await launchDevice({
    user: owner,
    permissions: ['geolocation'],
    geolocation: {latitude: 37.9975, longitude: -78.9385},
  });
  await openFromClubTab(device, /^Stands/);
  await expect(device.getButton(/^Pine Ridge/)).toBeVisible();
  await inspectScreen(device, 'stand-list');

  await device.getButton(/^Pine Ridge/).click();
  await expect(device.getText('Edit stand')).toBeVisible();
  await inspectScreen(device, 'stand-editor');

  await device.page.getByLabel('Name', {exact: true}).fill(LONG_STAND_NAME);
  await device.page
    .getByLabel('Notes')
    .fill('Park at the second gate and walk the firebreak. '.repeat(20));
  await inspectScreen(device, 'stand-editor-long-notes');

  await device.goOffline();
  await device.getButton('Save stand').click();
  await expect(device.getText('Waiting to sync')).toBeVisible();
  await inspectScreen(device, 'stand-list-pending');

  await device.page.getByRole('radio', {name: /^Archived/}).click();
  await expect(device.getText('Restoring a stand needs signal.')).toBeVisible();
  await inspectScreen(device, 'stand-list-archived-offline');

  await device.getButton('Back').click();
  await device.getButton(/^Club settings/).click();
  await device.getButton(/^Boundary/).click();
  await expect(device.getText(/boundary needs signal/)).toBeVisible();
  await inspectScreen(device, 'boundary-offline');

  await device.getButton('Start over').click();
  await device.getButton('Use GPS').click();
  await expect(device.getButton('Add a corner at the blue dot')).toBeVisible();
  await inspectScreen(device, 'boundary-located');
});

test('the offline map, removed and downloaded again', async ({
  api,
  launchDevice,
  inspectScreen,
}) => {
  const {member} = await api.createClub();
  const device = await launchDevice({user: member});
  await openFromClubTab(device, /^Offline map/);
  await expect(device.getText('Ready for no signal')).toBeVisible();
  await inspectScreen(device, 'offline-map-ready');

  await device.getButton('Remove from this phone').click();
  await expect(device.getSheet('Remove the offline map?')).toBeVisible();
  await inspectScreen(device, 'offline-map-removal');

  await device.getButton('Remove map').click();
  await expect(device.getText('Not on this phone')).toBeVisible();
  await inspectScreen(device, 'offline-map-removed');

  const abortRequests = await suspendRequests(device, '**/tiles/17/**');
  await device.getButton('Download the map').click();
  await expect(device.getText(/^Downloading/)).toBeVisible();
  await inspectScreen(device, 'offline-map-downloading');

  abortRequests();
  await expect(device.getText(/^Paused at/)).toBeVisible();
  await inspectScreen(device, 'offline-map-paused');

  await device.page.evaluate(() => {
    navigator.storage.estimate = async () => ({quota: 0, usage: 0});
  });
  await device.getButton('Try again now').click();
  await expect(device.getText('Your phone is almost full')).toBeVisible();
  await inspectScreen(device, 'offline-map-storage-full');

  await device.getButton('Back').click();
  await device.openTab('Map');
  await expect(device.getButton('No room for the map')).toBeVisible();
  await inspectScreen(device, 'map-storage-full');
});

test('an offline map that reaches its size limit', async ({
  api,
  launchDevice,
  inspectScreen,
}) => {
  const {clubId, owner} = await api.createClub();
  await saveBoundary(owner.client, clubId, [
    ...RANCH_RING,
    {lat: 30, lng: -99.3},
  ]);
  const [demoTileset] = await listTilesets(owner.client);
  const ranchTileset = {
    ...demoTileset,
    minZoom: 18,
    maxZoom: 18,
    bounds: {west: -100, south: 29, east: -98, north: 31},
  };
  const device = await launchDevice({user: owner});
  await device.getButton('New stand').waitFor();
  await device.page.route('**/tilesets', route =>
    route.fulfill({json: [demoTileset, ranchTileset]}),
  );
  await device.restart();
  await openFromClubTab(device, /^Offline map/);
  await expect(device.getText('Saved up to the size limit')).toBeVisible();
  await inspectScreen(device, 'offline-map-capped');
});

test('a ranch without imagery that grows to 1,000 stands', async ({
  api,
  launchDevice,
  inspectScreen,
}) => {
  const owner = await api.createEmptyClub();
  const operations = buildRanchStands();
  await saveBoundary(owner.client, owner.clubId, RANCH_RING);
  await api.applyOperations(owner, operations.slice(0, 5));
  const device = await launchDevice({user: owner});
  await expect(device.getPin('Sendero 1')).toBeVisible();
  await inspectScreen(device, 'map-without-imagery');

  await openFromClubTab(device, /^Offline map/);
  await expect(device.getText('No imagery for this property')).toBeVisible();
  await inspectScreen(device, 'offline-map-without-imagery');

  await device.goOffline();
  await api.applyOperations(owner, operations.slice(5));
  await device.goOnline();
  await device.getButton('Back').click();
  await device.getButton(/^Stands 1,000/).click();
  await expect(device.page.getByLabel('Search stands')).toBeVisible();
  await inspectScreen(device, 'stand-list-1000-stands');

  await device.page.getByLabel('Search stands').fill('Oak');
  await expect(device.getText('Nothing matches that.')).toBeVisible();
  await inspectScreen(device, 'stand-list-no-matches');

  await device.getButton('Add a stand').click();
  await expect(device.getText('No room for another stand')).toBeVisible();
  await inspectScreen(device, 'stand-editor-limit');

  await device.restart();
  await expect(device.getPin('Sendero 1')).toBeVisible();
  await inspectScreen(device, 'map-1000-stands');
});
