import {serializeInstant} from '../domain/slots';
import type {Operation} from '../services/sync';

type OmitId<Union> = Union extends unknown ? Omit<Union, 'id'> : never;

/** An operation before the engine assigns its id. */
export type OperationInput = OmitId<Operation>;

/** Stamps an edit later than the version that it edits, whatever the device's clock reads. */
export function buildUpdatedAt(
  nowMs: number,
  editedUpdatedAt?: string,
): string {
  return serializeInstant(
    editedUpdatedAt ? Math.max(nowMs, Date.parse(editedUpdatedAt) + 1) : nowMs,
  );
}
