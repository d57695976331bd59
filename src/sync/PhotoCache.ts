import pLimit from 'p-limit';
import {v4 as generateUuid} from 'uuid';
import type {Photo} from '../domain/records';
import type {FileStore, PickedPhoto} from '../platform/files';
import {buildAuthorizedRequest, type ApiClient} from '../services/client';
import {getLogDrafts, getPhotoUploads} from './logStorage';
import {StorageWriteError} from './ScopedStorage';
import {getClubDirectory, type ClubScope} from './storageKeys';
import type {SyncEngine} from './SyncEngine';

export type PhotoSize = 'thumbnail' | 'full';
/** An original is a photo that was picked on this device. */
type Variant = PhotoSize | 'original';

const MEGABYTE = 1024 * 1024;
const MAX_BYTE_COUNTS: Record<Variant, number> = {
  thumbnail: 50 * MEGABYTE,
  full: 150 * MEGABYTE,
  original: 100 * MEGABYTE,
};
const VARIANTS = Object.keys(MAX_BYTE_COUNTS) as Variant[];
// Eviction lists the directories, which is too slow to repeat for every thumbnail.
const EVICTION_INTERVAL_BYTES = 2 * MEGABYTE;
const MAX_CONCURRENT_DOWNLOADS = 4;

function getDirectory(scope: ClubScope, variant: Variant): string {
  return variant === 'original'
    ? getClubDirectory('photos', scope)
    : `${getClubDirectory('photo-cache', scope)}/${variant}`;
}

export function getPhotoPath(
  scope: ClubScope,
  photoId: string,
  variant: Variant,
): string {
  return `${getDirectory(scope, variant)}/${photoId}.jpg`;
}

/** One club's photo files. The oldest are evicted, except those that the server does not have. */
export class PhotoCache {
  private readonly limitConcurrency = pLimit(MAX_CONCURRENT_DOWNLOADS);
  private byteCountSinceEviction = Infinity;

  constructor(
    private readonly engine: SyncEngine,
    private readonly client: ApiClient,
    private readonly files: FileStore,
  ) {}

  async importPhoto({
    uri,
    width,
    height,
    byteCount,
  }: PickedPhoto): Promise<Photo> {
    const id = generateUuid();
    await this.files
      .importFile(uri, this.getPath(id, 'original'))
      .catch(error => {
        throw new StorageWriteError(String(error));
      });
    await this.evictAfterWrite(byteCount);
    return {id, width, height};
  }

  /** Returns a URI for `<Image>`. `signal` cancels a download that has not begun. */
  async loadUri(
    photoId: string,
    size: PhotoSize,
    signal?: AbortSignal,
  ): Promise<string> {
    for (const variant of [size, 'original'] as const) {
      const path = this.getPath(photoId, variant);
      if (await this.files.hasFile(path)) {
        return this.files.getFileUri(path);
      }
    }
    await this.limitConcurrency(() =>
      this.downloadPhoto(photoId, size, signal),
    );
    return this.files.getFileUri(this.getPath(photoId, size));
  }

  /** Removes the files of `photoIds`, except those that a draft or the upload queue needs. */
  removePhotos(photoIds: string[]): Promise<void> {
    return this.removeUnreferencedFiles(
      photoIds.flatMap(id =>
        VARIANTS.map(variant => this.getPath(id, variant)),
      ),
    );
  }

  private getPath(photoId: string, variant: Variant): string {
    return getPhotoPath(this.engine.scope, photoId, variant);
  }

  private async downloadPhoto(
    photoId: string,
    size: PhotoSize,
    signal?: AbortSignal,
  ): Promise<void> {
    if (signal?.aborted) {
      throw new Error(`the download of photoId=${photoId} was aborted`);
    }
    const path = this.getPath(photoId, size);
    const {isStored, status, byteCount} = await this.files.downloadFile({
      ...buildAuthorizedRequest(this.client, `/photos/${photoId}?size=${size}`),
      path,
      mediaTypePrefix: 'image/',
    });
    if (this.engine.storage.isClosed) {
      await this.files.removePath(path);
      throw new Error(`the club of photoId=${photoId} was erased`);
    }
    if (!isStored) {
      throw new Error(`photoId=${photoId} failed with status=${status}`);
    }
    await this.evictAfterWrite(byteCount);
  }

  private async evictAfterWrite(byteCount: number): Promise<void> {
    this.byteCountSinceEviction += byteCount;
    if (this.byteCountSinceEviction >= EVICTION_INTERVAL_BYTES) {
      this.byteCountSinceEviction = 0;
      const pathLists = await Promise.all(
        VARIANTS.map(variant => this.listExcessPaths(variant)),
      );
      await this.removeUnreferencedFiles(pathLists.flat());
    }
  }

  private async listExcessPaths(variant: Variant): Promise<string[]> {
    const directory = getDirectory(this.engine.scope, variant);
    const entries = await this.files.listFiles(directory);
    let totalByteCount = 0;
    return entries
      .sort((first, second) => second.modifiedAtMs - first.modifiedAtMs)
      .filter(entry => {
        totalByteCount += entry.byteCount;
        return totalByteCount > MAX_BYTE_COUNTS[variant];
      })
      .map(entry => `${directory}/${entry.name}`);
  }

  private async removeUnreferencedFiles(paths: string[]): Promise<void> {
    const drafts = await getLogDrafts(this.engine).loadRows();
    const uploads = await getPhotoUploads(this.engine).loadRows();
    const referencedPaths = new Set(
      [...drafts.flatMap(draft => draft.addedPhotos), ...uploads].map(photo =>
        this.getPath(photo.id, 'original'),
      ),
    );
    // A file that cannot be removed now is evicted later.
    await Promise.allSettled(
      paths
        .filter(path => !referencedPaths.has(path))
        .map(path => this.files.removePath(path)),
    );
  }
}
