import type {
  DocumentPicker,
  PhotoPicker,
  PhotoPickerResult,
  PhotoSource,
  PickedDocument,
} from '../../src/platform/files';

export class FakePhotoPicker implements PhotoPicker {
  result: PhotoPickerResult = {status: 'cancelled'};

  async pickPhotos(
    _source: PhotoSource,
    maxCount: number,
  ): Promise<PhotoPickerResult> {
    return this.result.status === 'picked'
      ? {status: 'picked', photos: this.result.photos.slice(0, maxCount)}
      : this.result;
  }
}

export class FakeDocumentPicker implements DocumentPicker {
  /** Null simulates a cancellation. */
  result: PickedDocument | null = null;

  async pickDocument(): Promise<PickedDocument | null> {
    return this.result;
  }
}
