import {screen} from '@testing-library/react-native';
import {buildClub, CLUB_ID} from '../../../test/builders';
import {createClubDevice} from '../../../test/clubActions';
import {CLUB_PATH} from '../../../test/clubBuilders';
import {reconnectNetwork} from '../../../test/networkActions';
import {buildErrorHandler} from '../../../test/networkFaults';
import {renderApp, type TestDevice} from '../../../test/renderApp';
import {openScreen, pressButton} from '../../../test/userActions';

const OFFER_ROUTE = `GET ${CLUB_PATH}/unlock`;
const UNLOCK_ROUTE = `POST ${CLUB_PATH}/unlock`;
const PURCHASE_LABEL = 'Unlock for $29.99';
const SUCCESS_TEXT = 'Creek Lease is unlocked';

function acceptTransactions({api}: TestDevice) {
  api.routes[UNLOCK_ROUTE] = () => {
    api.records.club = buildClub({unlocked: true});
    return api.records.club;
  };
}

async function createOwnerDevice() {
  const device = await createClubDevice();
  device.api.routes[OFFER_ROUTE] = () => ({
    status: 'available',
    productId: 'unlock.1',
  });
  acceptTransactions(device);
  return {...device, billing: device.adapters.billing};
}

async function openUnlockScreen(device: TestDevice) {
  renderApp(device);
  await openScreen('Unlock');
}

async function addFinishedPurchase({adapters}: TestDevice, clubId: string) {
  await adapters.billing.purchaseUnlock('unlock.1', clubId);
  const [{id}] = await adapters.billing.listUnfinishedTransactions();
  await adapters.billing.finishTransaction(id);
}

test('an accepted purchase unlocks the club and is finished', async () => {
  const device = await createOwnerDevice();
  await openUnlockScreen(device);

  await pressButton(PURCHASE_LABEL);

  await screen.findByText(SUCCESS_TEXT);
  expect(await device.billing.listUnfinishedTransactions()).toEqual([]);
});

test.each([
  ['cancelled', 'Purchase cancelled'],
  ['pending', 'Waiting for approval'],
  ['refused', 'The App Store refused the purchase'],
] as const)('a %s purchase has its own state', async (status, expectedText) => {
  const device = await createOwnerDevice();
  device.billing.nextResult = status;
  await openUnlockScreen(device);

  await pressButton(PURCHASE_LABEL);

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  expect(device.api.records.club.unlocked).toBe(false);
});

test.each([
  [503, 'service_unavailable', 'Your purchase is safe'],
  [422, 'receipt_invalid', "The purchase couldn't be verified."],
])(
  'a %i response leaves the transaction unfinished',
  async (status, code, expectedText) => {
    const device = await createOwnerDevice();
    device.api.routes[UNLOCK_ROUTE] = buildErrorHandler(status, code);
    await openUnlockScreen(device);

    await pressButton(PURCHASE_LABEL);

    await screen.findByText(expectedText);
    expect(await device.billing.listUnfinishedTransactions()).toHaveLength(1);
  },
);

test.each([
  [CLUB_ID, SUCCESS_TEXT],
  ['club-2', 'Nothing to restore'],
])('restoring a purchase for %s shows "%s"', async (clubId, expectedText) => {
  const device = await createOwnerDevice();
  await addFinishedPurchase(device, clubId);
  await openUnlockScreen(device);

  await pressButton('Restore purchase');

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

test('a purchase made during an outage is redeemed when the network returns', async () => {
  const device = await createOwnerDevice();
  device.api.routes[UNLOCK_ROUTE] = buildErrorHandler(
    503,
    'service_unavailable',
  );
  await openUnlockScreen(device);
  await pressButton(PURCHASE_LABEL);
  await screen.findByText('Your purchase is safe');
  acceptTransactions(device);

  await reconnectNetwork(device);

  await screen.findByRole('button', {name: 'Done'});
  expect(await device.billing.listUnfinishedTransactions()).toEqual([]);
});

test('a pending purchase is redeemed at the launch after its approval', async () => {
  const device = await createOwnerDevice();
  device.billing.nextResult = 'pending';
  await openUnlockScreen(device);
  await pressButton(PURCHASE_LABEL);
  await screen.findByText('Waiting for approval');
  screen.unmount();
  await device.billing.approvePendingPurchases();

  renderApp(device);

  expect(await screen.findByText(SUCCESS_TEXT)).toBeOnTheScreen();
});

test('a launch finishes only the interrupted purchases that the server accepts', async () => {
  const device = await createOwnerDevice();
  await device.billing.purchaseUnlock('unlock.1', 'club-2');
  await device.billing.purchaseUnlock('unlock.2', CLUB_ID);

  renderApp(device);

  await screen.findByText(SUCCESS_TEXT);
  expect(await device.billing.listUnfinishedTransactions()).toMatchObject([
    {clubId: 'club-2'},
  ]);
});

test('without billing, the screen says that the purchase is made from an iPhone', async () => {
  const device = await createOwnerDevice();
  device.billing.isAvailable = false;

  await openUnlockScreen(device);

  expect(
    await screen.findByText('The purchase is made from an iPhone'),
  ).toBeOnTheScreen();
  expect(screen.queryByText('Restore purchase')).toBeNull();
});

test('a product that the store does not list cannot be bought', async () => {
  const device = await createOwnerDevice();
  device.billing.displayPrice = null;

  await openUnlockScreen(device);

  expect(await screen.findByText('Not on sale right now')).toBeOnTheScreen();
});

test('a server without products says that purchases are not set up', async () => {
  const device = await createOwnerDevice();
  device.api.routes[OFFER_ROUTE] = () => ({status: 'not_configured'});

  await openUnlockScreen(device);

  expect(await screen.findByText("Purchases aren't set up")).toBeOnTheScreen();
});
