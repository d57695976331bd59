import ImageResizer from '@bam.tech/react-native-image-resizer';
import {Platform} from 'react-native';
import {launchCamera, launchImageLibrary} from 'react-native-image-picker';
import {request} from 'react-native-permissions';
import {photoPicker} from './photoPicker';

jest.mock('react-native-permissions', () =>
  require('react-native-permissions/mock'),
);
jest.mock('react-native-image-picker', () => ({
  launchCamera: jest.fn(),
  launchImageLibrary: jest.fn(),
}));
jest.mock('@bam.tech/react-native-image-resizer', () => ({
  createResizedImage: jest.fn(async uri => ({
    uri: `${uri}.jpg`,
    width: 2048,
    height: 1536,
    size: 900,
  })),
}));

beforeEach(() => {
  jest.clearAllMocks();
  jest.replaceProperty(Platform, 'OS', 'ios');
  jest.mocked(request).mockResolvedValue('granted');
  jest.mocked(launchCamera).mockResolvedValue({assets: [{uri: 'file:///a'}]});
});

test('scales a photo down to a 2048-pixel JPEG without metadata', async () => {
  const result = await photoPicker.pickPhotos('camera', 1);

  expect(result).toEqual({
    status: 'picked',
    photos: [{uri: 'file:///a.jpg', width: 2048, height: 1536, byteCount: 900}],
  });
  expect(ImageResizer.createResizedImage).toHaveBeenCalledWith(
    'file:///a',
    2048,
    2048,
    'JPEG',
    80,
    0,
    null,
    false,
    {mode: 'contain', onlyScaleDown: true},
  );
});

test('keeps maxCount photos when the picker ignores the limit', async () => {
  jest.mocked(launchImageLibrary).mockResolvedValue({
    assets: [{uri: 'file:///a'}, {uri: 'file:///b'}, {uri: 'file:///c'}],
  });

  expect(await photoPicker.pickPhotos('library', 2)).toMatchObject({
    photos: [{uri: 'file:///a.jpg'}, {uri: 'file:///b.jpg'}],
  });
});

test.each([
  [{didCancel: true}, 'cancelled'],
  [{errorCode: 'permission'}, 'denied'],
  [{errorCode: 'camera_unavailable'}, 'unavailable'],
  [{errorCode: 'others'}, 'unavailable'],
] as const)(
  'reports the response %j as %s',
  async (response, expectedStatus) => {
    jest.mocked(launchCamera).mockResolvedValue(response);

    expect(await photoPicker.pickPhotos('camera', 1)).toEqual({
      status: expectedStatus,
    });
  },
);

test('does not open the iOS camera after a denial', async () => {
  jest.mocked(request).mockResolvedValue('blocked');

  expect(await photoPicker.pickPhotos('camera', 1)).toEqual({status: 'denied'});
  expect(launchCamera).not.toHaveBeenCalled();
});

test('opens the Android camera without a permission request', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');

  expect(await photoPicker.pickPhotos('camera', 1)).toMatchObject({
    status: 'picked',
  });
  expect(request).not.toHaveBeenCalled();
});
