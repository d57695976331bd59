import ImageResizer from '@bam.tech/react-native-image-resizer';
import {Platform} from 'react-native';
import {
  launchCamera,
  launchImageLibrary,
  type ImagePickerResponse,
} from 'react-native-image-picker';
import {PERMISSIONS, request, RESULTS} from 'react-native-permissions';
import {MAX_PHOTO_EDGE_PIXELS, PHOTO_QUALITY_PERCENT} from '../fileRules';
import type {PhotoPicker, PickedPhoto} from '../files';

async function openCamera(): Promise<ImagePickerResponse> {
  // After a denial the library would show a black viewfinder. Android's camera app needs no permission.
  if (
    Platform.OS === 'ios' &&
    (await request(PERMISSIONS.IOS.CAMERA)) !== RESULTS.GRANTED
  ) {
    return {errorCode: 'permission'};
  }
  return launchCamera({mediaType: 'photo', presentationStyle: 'fullScreen'});
}

function openLibrary(maxCount: number): Promise<ImagePickerResponse> {
  return launchImageLibrary({
    mediaType: 'photo',
    selectionLimit: maxCount,
    assetRepresentationMode: 'compatible',
  });
}

/** The resizer applies the EXIF orientation and drops the metadata. */
async function resizePhoto(sourceUri: string): Promise<PickedPhoto> {
  const {uri, width, height, size} = await ImageResizer.createResizedImage(
    sourceUri,
    MAX_PHOTO_EDGE_PIXELS,
    MAX_PHOTO_EDGE_PIXELS,
    'JPEG',
    PHOTO_QUALITY_PERCENT,
    /* rotation */ 0,
    /* outputPath */ null,
    /* keepMeta */ false,
    {mode: 'contain', onlyScaleDown: true},
  );
  return {uri, width, height, byteCount: size};
}

export const photoPicker: PhotoPicker = {
  async pickPhotos(source, maxCount) {
    const {
      didCancel,
      errorCode,
      assets = [],
    } = await (source === 'camera' ? openCamera() : openLibrary(maxCount));
    if (didCancel) {
      return {status: 'cancelled'};
    }
    if (errorCode === 'permission') {
      return {status: 'denied'};
    }

    // Older Android pickers ignore `selectionLimit`.
    const uris = assets.flatMap(asset => asset.uri ?? []).slice(0, maxCount);
    const photos: PickedPhoto[] = [];
    // Sequential, because each decoded camera image takes tens of megabytes.
    for (const uri of uris) {
      photos.push(await resizePhoto(uri));
    }
    return photos.length > 0
      ? {status: 'picked', photos}
      : {status: 'unavailable'};
  },
};
