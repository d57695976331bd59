import {focusManager} from '@tanstack/react-query';
import {act, screen, waitFor} from '@testing-library/react-native';
import {createDeviceWithoutClub} from '../../test/clubActions';
import {reconnectNetwork} from '../../test/networkActions';
import {
  createSignedInDevice,
  renderApp,
  type TestDevice,
} from '../../test/renderApp';
import type {PushStatus} from '../platform/notifications';

const UPLOAD_ROUTE = 'PUT /me/device-tokens';
const DELETION_ROUTE = 'DELETE /me/device-tokens';

function expectRequestCount({api}: TestDevice, route: string, count: number) {
  return waitFor(() =>
    expect(api.listRequestBodies(route)).toHaveLength(count),
  );
}

async function renderClub({isUnavailable = false} = {}) {
  const device = await createSignedInDevice();
  device.api.isUnavailable = isUnavailable;
  device.api.routes[UPLOAD_ROUTE] = () => {};
  device.api.routes[DELETION_ROUTE] = () => {};
  renderApp(device);
  await expectRequestCount(device, UPLOAD_ROUTE, 1);
  return device;
}

/** Simulates a visit to the system settings. */
async function changePermission({adapters}: TestDevice, status: PushStatus) {
  await act(async () => focusManager.setFocused(false));
  adapters.push.status = status;
  await act(async () => focusManager.setFocused(true));
}

test('a user without a club or a join request is not asked for permission', async () => {
  const device = await createDeviceWithoutClub();
  const register = jest.spyOn(device.adapters.push, 'register');

  renderApp(device);

  await screen.findByText('No clubs yet');
  expect(register).not.toHaveBeenCalled();
});

test('a failed upload is repeated when the network returns', async () => {
  const device = await renderClub({isUnavailable: true});
  device.api.isUnavailable = false;

  await reconnectNetwork(device);

  await expectRequestCount(device, UPLOAD_ROUTE, 2);
});

test('a revoked permission deletes the device token', async () => {
  const device = await renderClub();

  await changePermission(device, 'denied');

  await expectRequestCount(device, DELETION_ROUTE, 1);
});

test('a restored permission uploads the same device token again', async () => {
  const device = await renderClub();
  await changePermission(device, 'denied');
  await expectRequestCount(device, DELETION_ROUTE, 1);

  await changePermission(device, 'registered');

  await expectRequestCount(device, UPLOAD_ROUTE, 2);
});
