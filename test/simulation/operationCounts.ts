import {OPERATION_TYPES} from './operationGenerators';
import type {Outcome} from './runSimulation';

type OperationCounts = ReturnType<typeof createOperationCounts>;

export function createOperationCounts() {
  return Object.fromEntries(
    OPERATION_TYPES.map(type => [type, {applied: 0, rejected: 0, replayed: 0}]),
  );
}

/** Adds each operation's first arrival to `counts` under its status, and the others as replays. */
export function countOperations(
  counts: OperationCounts,
  {deliveries}: Outcome,
): void {
  const arrivedIds = new Set<string>();
  for (const {operation, result} of deliveries) {
    const column = arrivedIds.has(operation.id) ? 'replayed' : result.status;
    counts[operation.type][column] += 1;
    arrivedIds.add(operation.id);
  }
}
