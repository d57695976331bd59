import {useQuery} from '@tanstack/react-query';
import type {Club} from '../domain/records';
import {isTransientError} from '../services/errors';
import {redeemTransaction} from '../services/unlock';
import {useAdapters, useApiClient, useSyncManager} from './contexts';

export const RECOVERY_QUERY_KEY = ['purchaseRecovery'];

const RETRY_INTERVAL_MS = 30_000;

/**
 * Redeems unfinished transactions. Redeeming is idempotent, so it runs as a query: at launch, on
 * foreground, on reconnection, and on an interval while `retryCount` transactions await the server.
 */
export function usePurchaseRecovery(onUnlocked: (club: Club) => void): void {
  const {billing} = useAdapters();
  const client = useApiClient();
  const manager = useSyncManager();

  useQuery({
    queryKey: RECOVERY_QUERY_KEY,
    queryFn: async () => {
      let retryCount = 0;
      for (const transaction of await billing.listUnfinishedTransactions()) {
        const {clubId} = transaction;
        if (!clubId) {
          continue;
        }
        try {
          onUnlocked(
            await redeemTransaction(client, billing, clubId, transaction),
          );
          manager.getEngine(clubId).sync();
        } catch (error) {
          // A refused transaction stays unfinished: it may belong to another user of this device.
          retryCount += isTransientError(error) ? 1 : 0;
        }
      }
      return {retryCount};
    },
    refetchInterval: ({state}) =>
      state.data?.retryCount ? RETRY_INTERVAL_MS : false,
  });
}
