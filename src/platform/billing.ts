export interface StoreTransaction {
  id: string;
  /** The App Store's JWS, which only the server verifies. */
  signedTransaction: string;
  /** The club that the purchase was made for. */
  clubId: string | null;
}

export type PurchaseResult =
  | {status: 'purchased'; transaction: StoreTransaction}
  | {status: 'cancelled' | 'pending' | 'refused'};

export interface Billing {
  isAvailable: boolean;
  /** Returns the localized price, or null if the store does not list `productId`. */
  getDisplayPrice(productId: string): Promise<string | null>;
  purchaseUnlock(productId: string, clubId: string): Promise<PurchaseResult>;
  /** Lists every unlock that the store account owns. It may show the store's sign-in prompt. */
  restore(): Promise<StoreTransaction[]>;
  /** Lists purchases that were never finished, after a crash or a deferred approval. */
  listUnfinishedTransactions(): Promise<StoreTransaction[]>;
  /** Call only after the server has accepted the transaction. */
  finishTransaction(transactionId: string): Promise<void>;
}
