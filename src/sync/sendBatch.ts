import type {ApiClient} from '../services/client';
import {ApiError} from '../services/errors';
import {
  sendOperations,
  type Operation,
  type OperationResult,
} from '../services/sync';

export const MAX_OPERATION_COUNT = 50;
// Far below the server's 8 MB, so that a weak signal can send a batch within the request timeout.
const MAX_JSON_LENGTH = 100_000;
/** These refuse the token, the membership, the route or the timing, whatever the body holds. */
const RETRYABLE_CLIENT_STATUSES = [401, 404, 405, 408, 429];

/** Returns the longest prefix within the limits, and at least the first operation. */
function selectBatch(operations: Operation[]): Operation[] {
  let jsonLength = 0;
  return operations.slice(0, MAX_OPERATION_COUNT).filter((operation, index) => {
    jsonLength += JSON.stringify(operation).length;
    return index === 0 || jsonLength <= MAX_JSON_LENGTH;
  });
}

function isPermanentRefusal(error: unknown): error is ApiError {
  return (
    error instanceof ApiError &&
    error.status < 500 &&
    !RETRYABLE_CLIENT_STATUSES.includes(error.status)
  );
}

/**
 * Sends a prefix of `operations` and returns its results. A batch that the API refuses whole is
 * halved until one operation is refused alone, and that refusal becomes the operation's rejection.
 */
export async function sendBatch(
  client: ApiClient,
  clubId: string,
  operations: Operation[],
): Promise<OperationResult[]> {
  const batch = selectBatch(operations);
  try {
    return await sendOperations(client, clubId, batch);
  } catch (error) {
    if (!isPermanentRefusal(error)) {
      throw error;
    }
    if (batch.length > 1) {
      const halfLength = Math.floor(batch.length / 2);
      return sendBatch(client, clubId, batch.slice(0, halfLength));
    }
    return [
      {
        id: batch[0].id,
        status: 'rejected',
        errorCode: error.code,
        detail: error.message,
      },
    ];
  }
}
