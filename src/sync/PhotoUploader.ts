import {MINUTE_MS} from '../domain/slots';
import type {FileStore} from '../platform/files';
import type {ApiClient} from '../services/client';
import {ApiError, hasErrorCode} from '../services/errors';
import {uploadPhoto} from '../services/photos';
import {getPhotoUploads, type PhotoUpload} from './logStorage';
import {isApplied} from './Outbox';
import {getPhotoPath} from './PhotoCache';
import type {SyncEngine} from './SyncEngine';

const RETRY_DELAYS_MS = [MINUTE_MS, 5 * MINUTE_MS, 30 * MINUTE_MS];
const PERMANENT_FAILURE_STATUSES = [403, 409, 413, 422];
const DELETION_CODES = ['log_deleted', 'photo_deleted'];

function describeFailure(
  {failureCount}: PhotoUpload,
  error: unknown,
  nowMs: number,
): Partial<PhotoUpload> {
  const isApiError = error instanceof ApiError;
  const canRetry =
    failureCount < RETRY_DELAYS_MS.length &&
    !(isApiError && PERMANENT_FAILURE_STATUSES.includes(error.status));
  return {
    uploadState: canRetry ? 'queued' : 'failed',
    failureCount: failureCount + 1,
    retryAtMs: canRetry ? nowMs + RETRY_DELAYS_MS[failureCount] : 0,
    errorCode: isApiError ? error.code : null,
  };
}

/** Uploads one club's queued photos in order. It has no timers: it runs after each sync. */
export class PhotoUploader {
  private activeRun: Promise<void> | null = null;

  constructor(
    private readonly engine: SyncEngine,
    private readonly client: ApiClient,
    private readonly files: FileStore,
  ) {}

  /** Never rejects: after a storage failure, the next run continues from the stored queue. */
  uploadDuePhotos(): Promise<void> {
    this.activeRun ??= this.processQueue()
      .catch(() => {})
      .finally(() => {
        this.activeRun = null;
      });
    return this.activeRun;
  }

  private async processQueue(): Promise<void> {
    await this.engine.load();
    let upload = await this.findDueUpload();
    while (upload && this.isOnline()) {
      await this.processUpload(upload);
      upload = await this.findDueUpload();
    }
  }

  private isOnline(): boolean {
    return this.engine.store.getState().error === null;
  }

  private async findDueUpload(): Promise<PhotoUpload | undefined> {
    const uploads = await getPhotoUploads(this.engine).loadRows();
    const unsyncedLogIds = this.engine.store
      .getState()
      .outbox.filter(entry => !isApplied(entry))
      .flatMap(({operation}) =>
        operation.type === 'log.save' ? operation.payload.id : [],
      );
    return uploads.find(
      upload =>
        upload.uploadState !== 'failed' &&
        upload.retryAtMs <= this.engine.getTimeMs() &&
        !unsyncedLogIds.includes(upload.logId),
    );
  }

  private async processUpload(upload: PhotoUpload): Promise<void> {
    const error =
      upload.uploadState === 'done' ? null : await this.sendPhoto(upload);
    // The sync adds an uploaded photo to the replica, and tells a failed upload from lost signal.
    await this.engine.sync();
    if (!this.isOnline()) {
      return;
    }
    if (!error || DELETION_CODES.some(code => hasErrorCode(error, code))) {
      await getPhotoUploads(this.engine).removeRows([upload.id]);
    } else {
      await this.updateUpload(
        upload.id,
        describeFailure(upload, error, this.engine.getTimeMs()),
      );
    }
  }

  /** Returns the upload's error, or null if it succeeded. */
  private async sendPhoto(upload: PhotoUpload): Promise<Error | null> {
    await this.updateUpload(upload.id, {uploadState: 'uploading'});
    const path = getPhotoPath(this.engine.scope, upload.id, 'original');
    const error = await this.files
      .getUploadPart(path, 'image/jpeg')
      .then(file => uploadPhoto(this.client, upload, file))
      .then(
        () => null,
        (cause: Error) => cause,
      );
    await this.updateUpload(upload.id, {
      uploadState: error ? 'queued' : 'done',
    });
    return error;
  }

  /** Does nothing if the photo was removed from the queue in the meantime. */
  private updateUpload(
    id: string,
    fields: Partial<PhotoUpload>,
  ): Promise<void> {
    return getPhotoUploads(this.engine).updateRows(uploads =>
      uploads.map(upload =>
        upload.id === id ? {...upload, ...fields} : upload,
      ),
    );
  }
}
