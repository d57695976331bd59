import {
  MAX_PHOTO_EDGE_PIXELS,
  PHOTO_QUALITY_PERCENT,
} from '../../../src/platform/fileRules';
import type {
  DocumentPicker,
  PhotoPicker,
  PickedPhoto,
} from '../../../src/platform/files';

type FileInputOptions = Partial<Pick<HTMLInputElement, 'accept' | 'multiple'>>;

/** Resolves to an empty list when the user cancels. */
function selectFiles(options: FileInputOptions): Promise<File[]> {
  const input = Object.assign(
    document.createElement('input'),
    {type: 'file', hidden: true},
    options,
  );
  document.body.append(input);
  return new Promise<File[]>(resolve => {
    input.onchange = () => resolve([...(input.files ?? [])]);
    input.oncancel = () => resolve([]);
    input.click();
  }).finally(() => input.remove());
}

async function resizePhoto(file: File): Promise<PickedPhoto> {
  // createImageBitmap applies the EXIF orientation.
  const bitmap = await createImageBitmap(file);
  const scale = Math.min(
    1,
    MAX_PHOTO_EDGE_PIXELS / Math.max(bitmap.width, bitmap.height),
  );
  const width = Math.max(1, Math.round(bitmap.width * scale));
  const height = Math.max(1, Math.round(bitmap.height * scale));
  const canvas = new OffscreenCanvas(width, height);
  canvas.getContext('2d')?.drawImage(bitmap, 0, 0, width, height);
  bitmap.close();
  const blob = await canvas.convertToBlob({
    type: 'image/jpeg',
    quality: PHOTO_QUALITY_PERCENT / 100,
  });
  return {uri: URL.createObjectURL(blob), width, height, byteCount: blob.size};
}

export const photoPicker: PhotoPicker = {
  async pickPhotos(source, maxCount) {
    const files = await selectFiles({
      accept: 'image/*',
      multiple: source === 'library' && maxCount > 1,
    });
    if (files.length === 0) {
      return {status: 'cancelled'};
    }
    return {
      status: 'picked',
      photos: await Promise.all(files.slice(0, maxCount).map(resizePhoto)),
    };
  },
};

export const documentPicker: DocumentPicker = {
  async pickDocument() {
    const [file] = await selectFiles({multiple: false});
    return file
      ? {name: file.name, byteCount: file.size, uploadPart: file}
      : null;
  },
};
