import {v4 as generateUuid} from 'uuid';
import type {
  Billing,
  PurchaseResult,
  StoreTransaction,
} from '../../src/platform/billing';
import type {KeyValueStorage} from '../../src/platform/storage';

const PURCHASES_KEY = 'store-purchases';

interface Purchase {
  id: string;
  productId: string;
  clubId: string;
  state: 'pending' | 'unfinished' | 'finished';
}

/** The unsigned format is the one that the development server's FakeReceiptVerifier accepts. */
function buildTransaction({id, productId, clubId}: Purchase): StoreTransaction {
  const claims = {
    originalTransactionId: id,
    productId,
    appAccountToken: clubId,
  };
  return {id, clubId, signedTransaction: JSON.stringify(claims)};
}

/** A store account whose purchases persist in `storage`. */
export class FakeBilling implements Billing {
  isAvailable = true;
  displayPrice: string | null = '$29.99';
  /** The result of the next purchase. Later purchases succeed. */
  nextResult: PurchaseResult['status'] = 'purchased';

  constructor(private readonly storage: KeyValueStorage) {}

  async getDisplayPrice(): Promise<string | null> {
    return this.displayPrice;
  }

  async purchaseUnlock(
    productId: string,
    clubId: string,
  ): Promise<PurchaseResult> {
    const status = this.nextResult;
    this.nextResult = 'purchased';
    if (status === 'cancelled' || status === 'refused') {
      return {status};
    }

    // As in the App Store, buying an owned non-consumable returns its original transaction.
    const purchases = await this.readPurchases();
    const owned = purchases.find(
      purchase =>
        purchase.productId === productId && purchase.state !== 'pending',
    );
    if (owned) {
      return {status: 'purchased', transaction: buildTransaction(owned)};
    }

    const state = status === 'pending' ? 'pending' : 'unfinished';
    const created: Purchase = {id: generateUuid(), productId, clubId, state};
    await this.writePurchases([
      ...purchases.filter(purchase => purchase.productId !== productId),
      created,
    ]);
    return status === 'pending'
      ? {status}
      : {status, transaction: buildTransaction(created)};
  }

  restore(): Promise<StoreTransaction[]> {
    return this.listTransactions(['unfinished', 'finished']);
  }

  listUnfinishedTransactions(): Promise<StoreTransaction[]> {
    return this.listTransactions(['unfinished']);
  }

  finishTransaction(transactionId: string): Promise<void> {
    return this.updateState(
      purchase => purchase.id === transactionId,
      'finished',
    );
  }

  /** Simulates the approval of deferred purchases, such as Ask to Buy requests. */
  approvePendingPurchases(): Promise<void> {
    return this.updateState(
      purchase => purchase.state === 'pending',
      'unfinished',
    );
  }

  private async listTransactions(
    states: Purchase['state'][],
  ): Promise<StoreTransaction[]> {
    const purchases = await this.readPurchases();
    return purchases
      .filter(purchase => states.includes(purchase.state))
      .map(buildTransaction);
  }

  private async updateState(
    isTarget: (purchase: Purchase) => boolean,
    state: Purchase['state'],
  ): Promise<void> {
    const purchases = await this.readPurchases();
    await this.writePurchases(
      purchases.map(purchase =>
        isTarget(purchase) ? {...purchase, state} : purchase,
      ),
    );
  }

  private async readPurchases(): Promise<Purchase[]> {
    return JSON.parse((await this.storage.getItem(PURCHASES_KEY)) ?? '[]');
  }

  private writePurchases(purchases: Purchase[]): Promise<void> {
    return this.storage.setItem(PURCHASES_KEY, JSON.stringify(purchases));
  }
}
