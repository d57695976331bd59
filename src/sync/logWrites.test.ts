import {buildPhoto} from '../../test/builders';
import {createSyncedHarness} from '../../test/EngineHarness';
import {buildLogDraft} from '../../test/logBuilders';
import type {Operation} from '../services/sync';
import {countUnsentLogWork, getLogDrafts} from './logStorage';
import {deleteLog, keepRejectedSave, saveLog} from './logWrites';

const DRAFT = buildLogDraft({
  notes: 'Fresh scrape',
  addedPhotos: [buildPhoto()],
});

async function rejectSave(errorCode: string) {
  const harness = await createSyncedHarness();
  const {engine} = harness;
  harness.api.rejectionCode = errorCode;
  await saveLog(engine, DRAFT, null);
  await engine.sync();
  const operation = harness.state.outbox[0].operation as Extract<
    Operation,
    {type: 'log.save'}
  >;
  return {
    engine,
    keepAsDraft: () => keepRejectedSave(engine, operation, errorCode),
  };
}

test('a rejected new log becomes a draft that takes back its queued photos', async () => {
  const {engine, keepAsDraft} = await rejectSave('start_in_future');

  await keepAsDraft();

  expect(await getLogDrafts(engine).loadRows()).toMatchObject([DRAFT]);
  expect(await countUnsentLogWork(engine)).toEqual({
    photoCount: 0,
    draftCount: 1,
  });
});

test('an edit of a deleted log becomes one draft with a new id, also when repeated', async () => {
  const {engine, keepAsDraft} = await rejectSave('log_deleted');

  await keepAsDraft();
  const id = await keepAsDraft();

  expect(id).not.toBe(DRAFT.id);
  expect(await getLogDrafts(engine).loadRows()).toMatchObject([{...DRAFT, id}]);
});

test('a rejected save does not replace a newer draft', async () => {
  const {engine, keepAsDraft} = await rejectSave('stale_update');
  await getLogDrafts(engine).saveRows([
    buildLogDraft({notes: 'Newer', editedAt: '2026-11-14T12:05:00.000Z'}),
  ]);

  await keepAsDraft();

  expect(await getLogDrafts(engine).loadRows()).toMatchObject([
    {notes: 'Newer'},
  ]);
});

test('deleting a log removes its queued photos and its draft', async () => {
  const {engine} = await createSyncedHarness();
  await saveLog(engine, DRAFT, null);
  await getLogDrafts(engine).saveRows([buildLogDraft()]);

  await deleteLog(engine, DRAFT.id);

  expect(await countUnsentLogWork(engine)).toEqual({
    photoCount: 0,
    draftCount: 0,
  });
});
