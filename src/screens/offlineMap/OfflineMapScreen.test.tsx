import {screen} from '@testing-library/react-native';
import {IMAGE_RESPONSE} from '../../../test/fakes/tileResponses';
import {renderPropertyScreen} from '../../../test/mapActions';
import {createSignedInDevice, renderApp} from '../../../test/renderApp';
import {pressButton} from '../../../test/userActions';
import type {ClubRecords} from '../../domain/records';

const TILESET = {
  bounds: {west: -80, south: 37, east: -78, north: 39},
  minZoom: 14,
  maxZoom: 15,
  attribution: null,
};

async function createDeviceWithImagery(records: Partial<ClubRecords> = {}) {
  const device = await createSignedInDevice(records);
  device.api.routes['GET /tilesets'] = () => [TILESET];
  return device;
}

test('the map downloads by itself and is still ready after an offline restart', async () => {
  const device = await createDeviceWithImagery();
  await renderPropertyScreen(device, 'OfflineMap');
  await screen.findByText('Ready for no signal');
  screen.unmount();
  device.api.isUnavailable = true;
  device.adapters.files.handleDownload = () =>
    Promise.reject(new Error('Network request failed'));

  await renderPropertyScreen(device, 'OfflineMap');

  expect(await screen.findByText('Ready for no signal')).toBeOnTheScreen();
});

test('a paused download shows a chip, and resumes when the network returns', async () => {
  const device = await createDeviceWithImagery();
  const {files, network} = device.adapters;
  files.handleDownload = async () => ({
    ...IMAGE_RESPONSE,
    mediaType: 'text/html',
  });
  renderApp(device);
  await pressButton('Map 0% saved');
  await screen.findByText('Paused at 0%');

  files.handleDownload = async () => IMAGE_RESPONSE;
  network.emitChange(true);

  expect(await screen.findByText('Ready for no signal')).toBeOnTheScreen();
});

async function removeOfflineMap() {
  const device = await createDeviceWithImagery();
  await renderPropertyScreen(device, 'OfflineMap');
  await pressButton('Remove from this phone');
  await pressButton('Remove map');
  await screen.findByText('Not on this phone');
  return device;
}

test('a removed map leaves no file', async () => {
  const {adapters} = await removeOfflineMap();

  expect(adapters.files.listPaths()).toEqual([]);
});

test('a removed map can be downloaded again', async () => {
  await removeOfflineMap();

  await pressButton('Download the map');

  expect(await screen.findByText('Ready for no signal')).toBeOnTheScreen();
});

test('a club with no boundary and no stand has nothing to save', async () => {
  await renderPropertyScreen(
    await createDeviceWithImagery({boundary: null, stands: []}),
    'OfflineMap',
  );

  expect(await screen.findByText('Nothing to save yet')).toBeOnTheScreen();
});
