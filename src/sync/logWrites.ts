/** Each function orders its writes so that an interruption between two of them loses nothing. */

import {v4 as generateUuid} from 'uuid';
import {upsertRows} from '../domain/collections';
import {
  buildCheckInDraft,
  buildDraftFromLog,
  findCheckInDraft,
  type LogDraft,
} from '../domain/logDrafts';
import type {CheckIn, HuntLog, Weather} from '../domain/records';
import {serializeInstant} from '../domain/slots';
import type {Operation} from '../services/sync';
import {
  buildQueuedUpload,
  getLogDrafts,
  getPhotoUploads,
  type PhotoUpload,
} from './logStorage';
import {buildUpdatedAt, type OperationInput} from './operations';
import type {SyncEngine} from './SyncEngine';

/** After these rejections the server refuses every save of the same log id. */
const UNWRITABLE_LOG_CODES = ['log_deleted', 'forbidden'];

async function loadLogs(engine: SyncEngine): Promise<HuntLog[]> {
  await engine.loadLogs();
  return engine.store.getState().records?.logs ?? [];
}

async function findLog(
  engine: SyncEngine,
  logId: string,
): Promise<HuntLog | undefined> {
  return (await loadLogs(engine)).find(log => log.id === logId);
}

async function listUploads(
  engine: SyncEngine,
  logId: string,
): Promise<PhotoUpload[]> {
  const uploads = await getPhotoUploads(engine).loadRows();
  return uploads.filter(upload => upload.logId === logId);
}

export async function saveLog(
  engine: SyncEngine,
  draft: LogDraft,
  weather: Weather | null,
): Promise<void> {
  const {id, addedPhotos, removedPhotoIds} = draft;
  const editedLog = await findLog(engine, id);
  await engine.enqueueOperations([
    ...removedPhotoIds.map((photoId): OperationInput => ({
      type: 'photo.delete',
      payload: {id: photoId},
    })),
    {
      type: 'log.save',
      payload: {
        id,
        standId: draft.standId,
        date: draft.date,
        slot: draft.slot,
        startTime: draft.startTime,
        endTime: draft.endTime,
        sightings: draft.sightings,
        harvests: draft.harvests,
        notes: draft.notes.trim() || null,
        weather,
        updatedAt: buildUpdatedAt(engine.getTimeMs(), editedLog?.updatedAt),
      },
    },
  ]);
  await getPhotoUploads(engine).updateRows(uploads =>
    upsertRows(
      uploads.filter(upload => !removedPhotoIds.includes(upload.id)),
      addedPhotos.map(photo => buildQueuedUpload(photo, id)),
    ),
  );
  await getLogDrafts(engine).removeRows([id]);
  if (addedPhotos.length > 0) {
    // Uploads start after a sync, and the one that sent the log may have finished already.
    engine.sync();
  }
}

/** Deletes the log with its draft and its queued photos, and returns the ids of all its photos. */
export async function deleteLog(
  engine: SyncEngine,
  logId: string,
): Promise<string[]> {
  const log = await findLog(engine, logId);
  const photoIds = [
    ...(log?.photos ?? []),
    ...(await listUploads(engine, logId)),
  ].map(photo => photo.id);
  await engine.enqueueOperations([{type: 'log.delete', payload: {id: logId}}]);
  await getPhotoUploads(engine).removeRows(photoIds);
  await getLogDrafts(engine).removeRows([logId]);
  return photoIds;
}

/** Updates the draft of the hunt that `checkIn` began, and creates it if there is none. */
export async function updateCheckInDraft(
  engine: SyncEngine,
  checkIn: CheckIn,
  timezone: string,
  update: (draft: LogDraft) => LogDraft,
): Promise<void> {
  const logs = await loadLogs(engine);
  const clubTime = {nowMs: engine.getTimeMs(), timezone};
  await getLogDrafts(engine).updateRows(drafts => {
    const draft =
      findCheckInDraft(checkIn, drafts, logs, timezone) ??
      buildCheckInDraft(generateUuid(), checkIn, clubTime);
    return upsertRows(drafts, [
      {...update(draft), editedAt: serializeInstant(clubTime.nowMs)},
    ]);
  });
}

/** Stores a rejected save as a draft, unless the log has a newer one, and returns the draft's id. */
export async function keepRejectedSave(
  engine: SyncEngine,
  {id: operationId, payload}: Extract<Operation, {type: 'log.save'}>,
  errorCode: string,
): Promise<string> {
  const id = UNWRITABLE_LOG_CODES.includes(errorCode)
    ? operationId
    : payload.id;
  const orphanedPhotos = (await findLog(engine, id))
    ? []
    : await listUploads(engine, payload.id);

  await getLogDrafts(engine).updateRows(drafts => {
    const storedDraft = drafts.find(draft => draft.id === id);
    const draft =
      storedDraft?.editedAt && storedDraft.editedAt >= payload.updatedAt
        ? storedDraft
        : // The app gives every sighting and harvest an id.
          buildDraftFromLog({...payload, id} as HuntLog);
    const addedPhotos = upsertRows(
      storedDraft?.addedPhotos ?? [],
      orphanedPhotos,
    );
    return upsertRows(drafts, [{...draft, addedPhotos}]);
  });
  await getPhotoUploads(engine).removeRows(
    orphanedPhotos.map(photo => photo.id),
  );
  return id;
}
