import {TurboModuleRegistry, type TurboModule} from 'react-native';

export type StoreKitTransaction = {
  id: string;
  jwsRepresentation: string;
  appAccountToken?: string;
};

/** Implemented in ios/Standboard/StoreKit. Rejection codes: `cancelled`, `refused` and `failed`. */
export interface Spec extends TurboModule {
  getDisplayPrice(productId: string): Promise<string | null>;
  /** Resolves to no transaction while the purchase awaits approval. */
  purchaseProduct(
    productId: string,
    appAccountToken: string,
  ): Promise<StoreKitTransaction | null>;
  syncPurchases(): Promise<void>;
  listEntitlements(): Promise<StoreKitTransaction[]>;
  listUnfinishedTransactions(): Promise<StoreKitTransaction[]>;
  finishTransaction(transactionId: string): Promise<void>;
}

/** Null on Android. */
export default TurboModuleRegistry.get<Spec>('NativeStoreKit');
