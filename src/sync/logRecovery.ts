/** Repeats a user's log changes on a server that was restored from an older backup. */

import type {HuntLog} from '../domain/records';
import type {OperationInput} from './operations';
import type {OutboxEntry} from './Outbox';

/** Returns whether `candidate` is a later state of a log than `known`. A deletion is final. */
function supersedesLog(
  candidate: HuntLog,
  known: HuntLog | undefined,
): boolean {
  if (!known) {
    return true;
  }
  return (
    !known.deleted &&
    (candidate.deleted ||
      Date.parse(candidate.updatedAt) > Date.parse(known.updatedAt))
  );
}

function isCoveredByEntry(log: HuntLog, {operation}: OutboxEntry): boolean {
  const {type, payload} = operation;
  if (type === 'log.delete') {
    return payload.id === log.id;
  }
  return (
    type === 'log.save' &&
    payload.id === log.id &&
    !log.deleted &&
    Date.parse(payload.updatedAt) >= Date.parse(log.updatedAt)
  );
}

function buildRecoveryOperation(log: HuntLog): OperationInput {
  if (log.deleted) {
    return {type: 'log.delete', payload: {id: log.id}};
  }
  return {
    type: 'log.save',
    payload: {
      id: log.id,
      standId: log.standId,
      date: log.date,
      slot: log.slot,
      startTime: log.startTime,
      endTime: log.endTime,
      sightings: log.sightings,
      harvests: log.harvests,
      notes: log.notes,
      weather: log.weather,
      updatedAt: log.updatedAt,
    },
  };
}

/**
 * Returns the operations that advance `serverLogsById` to the latest states in `previousLogs`,
 * except for a log whose equal or later state `outbox` already holds.
 */
export function buildRecoveryOperations(
  previousLogs: HuntLog[],
  serverLogsById: ReadonlyMap<string, HuntLog>,
  outbox: OutboxEntry[],
): OperationInput[] {
  const lostLogsById = new Map<string, HuntLog>();
  for (const log of previousLogs) {
    const known = lostLogsById.get(log.id) ?? serverLogsById.get(log.id);
    if (supersedesLog(log, known)) {
      lostLogsById.set(log.id, log);
    }
  }
  return [...lostLogsById.values()]
    .filter(log => !log.deleted || serverLogsById.has(log.id))
    .filter(log => !outbox.some(entry => isCoveredByEntry(log, entry)))
    .map(buildRecoveryOperation);
}
