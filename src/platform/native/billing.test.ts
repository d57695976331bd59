import {createStoreKitBilling} from './billing';

const STOREKIT_TRANSACTION = {
  id: '7',
  jwsRepresentation: 'a.b.c',
  appAccountToken: 'ABCDEF00-0000-4000-8000-000000000001',
};
const CLUB_ID = 'abcdef00-0000-4000-8000-000000000001';
const TRANSACTION = {id: '7', signedTransaction: 'a.b.c', clubId: CLUB_ID};

const storeKit = {
  getDisplayPrice: jest.fn(),
  purchaseProduct: jest.fn(),
  syncPurchases: jest.fn(),
  listEntitlements: jest.fn(),
  listUnfinishedTransactions: jest.fn(),
  finishTransaction: jest.fn(),
};
const billing = createStoreKitBilling(storeKit);

beforeEach(() => jest.resetAllMocks());

describe('purchaseUnlock', () => {
  test('returns the signed transaction and leaves it unfinished', async () => {
    storeKit.purchaseProduct.mockResolvedValue(STOREKIT_TRANSACTION);

    const result = await billing.purchaseUnlock('unlock.1', CLUB_ID);

    expect(result).toEqual({status: 'purchased', transaction: TRANSACTION});
    expect(storeKit.purchaseProduct).toHaveBeenCalledWith('unlock.1', CLUB_ID);
    expect(storeKit.finishTransaction).not.toHaveBeenCalled();
  });

  test('is pending while the purchase awaits approval', async () => {
    storeKit.purchaseProduct.mockResolvedValue(undefined);

    expect(await billing.purchaseUnlock('unlock.1', CLUB_ID)).toEqual({
      status: 'pending',
    });
  });

  test.each(['cancelled', 'refused'])('reports a %s purchase', async code => {
    storeKit.purchaseProduct.mockRejectedValue({code});

    expect(await billing.purchaseUnlock('unlock.1', CLUB_ID)).toEqual({
      status: code,
    });
  });

  test('rejects when the store is unreachable', async () => {
    storeKit.purchaseProduct.mockRejectedValue({code: 'failed'});

    await expect(billing.purchaseUnlock('unlock.1', CLUB_ID)).rejects.toEqual({
      code: 'failed',
    });
  });
});

describe('restore', () => {
  test("lists the device's entitlements after a dismissed sign-in prompt", async () => {
    storeKit.syncPurchases.mockRejectedValue({code: 'cancelled'});
    storeKit.listEntitlements.mockResolvedValue([STOREKIT_TRANSACTION]);

    expect(await billing.restore()).toEqual([TRANSACTION]);
  });

  test('rejects when the store is unreachable', async () => {
    storeKit.syncPurchases.mockRejectedValue({code: 'failed'});

    await expect(billing.restore()).rejects.toEqual({code: 'failed'});
  });
});

test('a transaction made outside the app has no club', async () => {
  storeKit.listUnfinishedTransactions.mockResolvedValue([
    {id: '7', jwsRepresentation: 'a.b.c'},
  ]);

  expect(await billing.listUnfinishedTransactions()).toEqual([
    {...TRANSACTION, clubId: null},
  ]);
});

test('an unlisted product has a null price', async () => {
  storeKit.getDisplayPrice.mockResolvedValue(undefined);

  expect(await billing.getDisplayPrice('unlock.1')).toBeNull();
});
