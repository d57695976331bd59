import {screen} from '@testing-library/react-native';
import {buildHuntLog, buildPhoto} from '../../../test/builders';
import {renderEditor, renderFeed, submitLog} from '../../../test/logActions';
import type {TestDevice} from '../../../test/renderApp';
import {pressButton} from '../../../test/userActions';
import type {PhotoPickerResult} from '../../platform/files';
import {ApiError} from '../../services/errors';

const PICKED_PHOTO = {
  uri: 'file:///tmp/picked.jpg',
  width: 2048,
  height: 1536,
  byteCount: 500_000,
};

async function pickPhotos({adapters}: TestDevice, result: PhotoPickerResult) {
  adapters.photoPicker.result = result;
  await pressButton('Choose from library');
}

test('a log takes at most 10 photos', async () => {
  const device = await renderEditor();

  await pickPhotos(device, {
    status: 'picked',
    photos: Array(11).fill(PICKED_PHOTO),
  });

  expect(await screen.findByText('10 of 10')).toBeOnTheScreen();
  expect(screen.getByRole('button', {name: 'Take a photo'})).toBeDisabled();
});

test('a photo over 12 MB is left out and the others are kept', async () => {
  const device = await renderEditor();

  await pickPhotos(device, {
    status: 'picked',
    photos: [PICKED_PHOTO, {...PICKED_PHOTO, byteCount: 12_582_913}],
  });

  expect(
    await screen.findByText('A photo over 12 MB was left out.'),
  ).toBeOnTheScreen();
  expect(screen.getByText('1 of 10')).toBeOnTheScreen();
});

test('a denied permission offers the system settings', async () => {
  const device = await renderEditor();
  await pickPhotos(device, {status: 'denied'});

  await pressButton('Open Settings');

  expect(device.adapters.openSystemSettings).toHaveBeenCalled();
});

test('a failed photo can be retried from the list of pending work', async () => {
  const device = await renderEditor();
  const handleUpload = jest
    .fn()
    .mockRejectedValueOnce(new ApiError(422, 'photo_limit_reached', ''))
    .mockResolvedValue({});
  device.api.routes['POST /photos'] = handleUpload;
  await pickPhotos(device, {status: 'picked', photos: [PICKED_PHOTO]});
  await submitLog(device);
  await pressButton('1 change waiting to sync');
  await screen.findByText('A log holds up to 10 photos.');

  await pressButton('Retry');

  await screen.findByRole('heading', {name: 'Sync'});
  expect(handleUpload).toHaveBeenCalledTimes(2);
});

describe('a log with two photos', () => {
  const logs = [
    buildHuntLog({
      photos: [buildPhoto({id: 'photo-1'}), buildPhoto({id: 'photo-2'})],
    }),
  ];

  test('loses a removed photo when it is saved', async () => {
    const device = await renderFeed({logs});
    await pressButton(/Nothing seen/);
    await pressButton('Edit log');

    await pressButton('Remove photo 1');
    await pressButton('Remove photo');

    expect((await submitLog(device)).photos).toMatchObject([{id: 'photo-2'}]);
  });

  test('opens the viewer on the pressed photo', async () => {
    await renderFeed({logs});
    await pressButton(/Nothing seen/);

    await pressButton('Photo 2 of 2');

    expect(await screen.findByText('Photo 2 of 2')).toBeOnTheScreen();
    expect(screen.getByRole('button', {name: 'Next photo'})).toBeDisabled();
  });
});
