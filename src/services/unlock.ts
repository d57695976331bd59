import type {Club, Schemas} from '../domain/records';
import type {Billing, StoreTransaction} from '../platform/billing';
import type {ApiClient} from './client';

export type UnlockOffer =
  | {status: 'available'; productId: string; displayPrice: string}
  | {
      status:
        | Exclude<Schemas['UnlockOfferResponse']['status'], 'available'>
        | 'not_listed';
    };

/** Combines the product that the server offers with the store's price for it. */
export async function fetchUnlockOffer(
  client: ApiClient,
  billing: Billing,
  clubId: string,
): Promise<UnlockOffer> {
  const {data} = await client.get<Schemas['UnlockOfferResponse']>(
    `/clubs/${clubId}/unlock`,
  );
  const {status, productId} = data;
  if (status !== 'available') {
    return {status};
  }
  const displayPrice = productId && (await billing.getDisplayPrice(productId));
  return productId && displayPrice
    ? {status, productId, displayPrice}
    : {status: 'not_listed'};
}

/** Finishes `transaction` only after the server accepts it, so that the store keeps it until then. */
export async function redeemTransaction(
  client: ApiClient,
  billing: Billing,
  clubId: string,
  {id, signedTransaction}: StoreTransaction,
): Promise<Club> {
  const {data} = await client.post(`/clubs/${clubId}/unlock`, {
    signedTransaction,
  });
  await billing.finishTransaction(id);
  return data;
}
