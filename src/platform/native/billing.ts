import type {Billing, StoreTransaction} from '../billing';
import {hasNativeErrorCode} from './errors';
import type {
  Spec as StoreKit,
  StoreKitTransaction,
} from './specs/NativeStoreKit';

const FAILURE_STATUSES = ['cancelled', 'refused'] as const;

/** Android has no store integration. */
export const unavailableBilling: Billing = {
  isAvailable: false,
  getDisplayPrice: async () => null,
  purchaseUnlock: async () => ({status: 'refused'}),
  restore: async () => [],
  listUnfinishedTransactions: async () => [],
  finishTransaction: async () => {},
};

function convertTransaction(
  transaction: StoreKitTransaction,
): StoreTransaction {
  return {
    id: transaction.id,
    signedTransaction: transaction.jwsRepresentation,
    // Foundation prints a UUID in upper case.
    clubId: transaction.appAccountToken?.toLowerCase() ?? null,
  };
}

export function createStoreKitBilling(storeKit: StoreKit): Billing {
  return {
    isAvailable: true,

    async getDisplayPrice(productId) {
      return (await storeKit.getDisplayPrice(productId)) ?? null;
    },

    async purchaseUnlock(productId, clubId) {
      try {
        const transaction = await storeKit.purchaseProduct(productId, clubId);
        return transaction
          ? {status: 'purchased', transaction: convertTransaction(transaction)}
          : {status: 'pending'};
      } catch (error) {
        const status = FAILURE_STATUSES.find(code =>
          hasNativeErrorCode(error, code),
        );
        if (!status) {
          throw error;
        }
        return {status};
      }
    },

    async restore() {
      try {
        await storeKit.syncPurchases();
      } catch (error) {
        // After a dismissed sign-in prompt, the entitlements on the device are still valid.
        if (!hasNativeErrorCode(error, 'cancelled')) {
          throw error;
        }
      }
      return (await storeKit.listEntitlements()).map(convertTransaction);
    },

    async listUnfinishedTransactions() {
      return (await storeKit.listUnfinishedTransactions()).map(
        convertTransaction,
      );
    },

    finishTransaction: transactionId =>
      storeKit.finishTransaction(transactionId),
  };
}
