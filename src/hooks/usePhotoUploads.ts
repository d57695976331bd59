import {useMutation, type UseMutationResult} from '@tanstack/react-query';
import {useEffect} from 'react';
import {upsertRows} from '../domain/collections';
import type {HuntLog, Photo} from '../domain/records';
import {
  buildQueuedUpload,
  getPhotoUploads,
  isUnsentUpload,
  type PhotoUpload,
} from '../sync/logStorage';
import {PhotoUploader} from '../sync/PhotoUploader';
import {hasSyncFinished, type SyncEngine} from '../sync/SyncEngine';
import {useAdapters, useApiClient, useSyncEngine} from './contexts';
import {usePhotoCache} from './usePhotos';
import {useStoredList} from './useStoredList';

/** Uploads the queued photos of `engine`'s club after each of its syncs. */
export function usePhotoUploader(engine: SyncEngine): void {
  const client = useApiClient();
  const {files} = useAdapters();
  useEffect(() => {
    const uploader = new PhotoUploader(engine, client, files);
    uploader.uploadDuePhotos();
    return engine.store.subscribe((state, previousState) => {
      if (hasSyncFinished(state, previousState)) {
        uploader.uploadDuePhotos();
      }
    });
  }, [engine, client, files]);
}

function usePhotoUploads(): PhotoUpload[] {
  return useStoredList(getPhotoUploads(useSyncEngine())) ?? [];
}

export function useUnsentUploads(): PhotoUpload[] {
  return usePhotoUploads().filter(isUnsentUpload);
}

/** Returns the photos of `log`, including those that are still in the upload queue. */
export function useLogPhotos(log: HuntLog | undefined): Photo[] {
  const uploads = usePhotoUploads().filter(upload => upload.logId === log?.id);
  return upsertRows(log?.photos ?? [], uploads);
}

export function useRetryUpload(): UseMutationResult<void, Error, PhotoUpload> {
  const engine = useSyncEngine();
  return useMutation({
    mutationFn: async upload => {
      await getPhotoUploads(engine).saveRows([
        buildQueuedUpload(upload, upload.logId),
      ]);
      engine.sync();
    },
  });
}

export function useRemoveUpload(): UseMutationResult<void, Error, PhotoUpload> {
  const engine = useSyncEngine();
  const cache = usePhotoCache();
  return useMutation({
    mutationFn: async ({id}) => {
      // The server may have stored an upload whose response was lost.
      await engine.enqueueOperations([{type: 'photo.delete', payload: {id}}]);
      await getPhotoUploads(engine).removeRows([id]);
      await cache.removePhotos([id]);
    },
  });
}
