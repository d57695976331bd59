/** The log data that exists only on this device. It is erased with its club. */

import {memoizeByIdentity} from '../domain/collections';
import type {LogDraft} from '../domain/logDrafts';
import type {Photo} from '../domain/records';
import {StoredList} from './StoredList';
import type {SyncEngine} from './SyncEngine';

/** A photo of a saved log. It stays in the queue until the replica has it. */
export interface PhotoUpload extends Photo {
  logId: string;
  uploadState: 'queued' | 'uploading' | 'done' | 'failed';
  failureCount: number;
  retryAtMs: number;
  /** The API's code for the latest failure. */
  errorCode: string | null;
}

export interface UnsentLogWork {
  photoCount: number;
  draftCount: number;
}

export const getLogDrafts = memoizeByIdentity(
  (engine: SyncEngine) => new StoredList<LogDraft>(engine.storage, 'logDrafts'),
);

export const getPhotoUploads = memoizeByIdentity(
  (engine: SyncEngine) =>
    new StoredList<PhotoUpload>(engine.storage, 'photoUploads'),
);

export function buildQueuedUpload(photo: Photo, logId: string): PhotoUpload {
  return {
    ...photo,
    logId,
    uploadState: 'queued',
    failureCount: 0,
    retryAtMs: 0,
    errorCode: null,
  };
}

export function isUnsentUpload(upload: PhotoUpload): boolean {
  return upload.uploadState !== 'done';
}

export async function countUnsentLogWork(
  engine: SyncEngine,
): Promise<UnsentLogWork> {
  const uploads = await getPhotoUploads(engine).loadRows();
  const drafts = await getLogDrafts(engine).loadRows();
  return {
    photoCount: uploads.filter(isUnsentUpload).length,
    draftCount: drafts.length,
  };
}
