/**
 * The snapshot is what released versions stored, so it is never edited. If a change of a type or a
 * key makes these tests fail, the app needs a migration.
 */

import {screen, waitFor} from '@testing-library/react-native';
import {CLUB_ID, USER_ID} from '../../test/builders';
import {createDevice, renderApp} from '../../test/renderApp';
import snapshot from '../../test/storageSnapshot/v1.json';
import {EXPECTED_CONTENTS} from '../../test/storageSnapshot/expectedContents';
import type {Adapters} from '../platform/adapters';
import {createApiClient} from '../services/client';
import {getLogDrafts, getPhotoUploads} from './logStorage';
import {Replica} from './Replica';
import {SyncEngine} from './SyncEngine';

async function createDeviceFromSnapshot() {
  const device = createDevice();
  const {storage, tokenStore, files} = device.adapters;
  for (const [key, value] of Object.entries(snapshot)) {
    await storage.setItem(key, JSON.stringify(value));
  }
  await tokenStore.writeToken('token-1');
  files.writeFile('photos/user-1/club-1/queued-photo.jpg');
  return device;
}

async function readContents({apiUrl, storage, clock}: Adapters) {
  const engine = new SyncEngine({
    scope: {userId: USER_ID, clubId: CLUB_ID},
    client: createApiClient({baseUrl: apiUrl}),
    storage,
    clock,
  });
  const replica = new Replica(engine.storage);
  await Promise.all([engine.load(), replica.load()]);
  await replica.loadLogs();
  return {
    header: replica.header,
    records: replica.getRecords(),
    outbox: engine.store.getState().outbox,
    drafts: await getLogDrafts(engine).loadRows(),
    photoUploads: await getPhotoUploads(engine).loadRows(),
  };
}

describe('a launch on storage format 1', () => {
  test('opens the replica, outbox, drafts and photo queue offline', async () => {
    const device = await createDeviceFromSnapshot();
    device.api.isUnavailable = true;

    renderApp(device);
    await screen.findByRole('heading', {name: 'Stand taken'});
    screen.unmount();

    expect(await readContents(device.adapters)).toEqual(EXPECTED_CONTENTS);
  });

  test('uploads the file of a queued photo', async () => {
    const device = await createDeviceFromSnapshot();
    const receivePhoto = jest.fn(() => ({}));
    device.api.routes['POST /photos'] = receivePhoto;

    renderApp(device);

    await waitFor(() => expect(receivePhoto).toHaveBeenCalledTimes(1));
  });
});
