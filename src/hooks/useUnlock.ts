import {
  useMutation,
  useQuery,
  useQueryClient,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import type {Billing, PurchaseResult} from '../platform/billing';
import {isTransientError} from '../services/errors';
import {
  fetchUnlockOffer,
  redeemTransaction,
  type UnlockOffer,
} from '../services/unlock';
import {useAdapters, useApiClient, useSyncEngine} from './contexts';
import {RECOVERY_QUERY_KEY} from './usePurchaseRecovery';

const OFFER_QUERY_KEY = ['unlockOffer'];

type UnlockAction = {type: 'purchase'; productId: string} | {type: 'restore'};
type StoreResult = PurchaseResult | {status: 'not_found'};

/** `unverified`: the store has charged, and the server has not received the transaction yet. */
type UnlockOutcome = StoreResult['status'] | 'unverified';

async function requestTransaction(
  billing: Billing,
  clubId: string,
  action: UnlockAction,
): Promise<StoreResult> {
  if (action.type === 'purchase') {
    return billing.purchaseUnlock(action.productId, clubId);
  }
  const transactions = await billing.restore();
  const transaction = transactions.find(row => row.clubId === clubId);
  return transaction
    ? {status: 'purchased', transaction}
    : {status: 'not_found'};
}

export function useUnlockOffer(): UseQueryResult<UnlockOffer> {
  const {billing} = useAdapters();
  const client = useApiClient();
  const {clubId} = useSyncEngine().scope;
  return useQuery({
    queryKey: [...OFFER_QUERY_KEY, clubId],
    queryFn: () => fetchUnlockOffer(client, billing, clubId),
    gcTime: 0,
  });
}

export function useUnlockClub(): UseMutationResult<
  UnlockOutcome,
  Error,
  UnlockAction
> {
  const {billing} = useAdapters();
  const client = useApiClient();
  const engine = useSyncEngine();
  const queryClient = useQueryClient();
  const {clubId} = engine.scope;

  return useMutation({
    async mutationFn(action) {
      const result = await requestTransaction(billing, clubId, action);
      if (result.status !== 'purchased') {
        return result.status;
      }
      try {
        await redeemTransaction(client, billing, clubId, result.transaction);
      } catch (error) {
        if (!isTransientError(error)) {
          throw error;
        }
        queryClient.invalidateQueries({queryKey: RECOVERY_QUERY_KEY});
        return 'unverified';
      }
      await engine.sync();
      return 'purchased';
    },
    // After `purchase_already_used`, the server offers the next product.
    onError: () => queryClient.invalidateQueries({queryKey: OFFER_QUERY_KEY}),
    meta: {hasInlineError: true},
  });
}
