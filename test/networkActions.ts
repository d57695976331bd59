import {act, screen} from '@testing-library/react-native';
import type {TestDevice} from './renderApp';

/** Starts a sync and refetches the stale queries. */
export async function reconnectNetwork({adapters}: TestDevice) {
  await act(async () => adapters.network.emitChange(false));
  await act(async () => adapters.network.emitChange(true));
}

export async function disconnectNetwork({adapters, api}: TestDevice) {
  api.isUnavailable = true;
  await act(async () => adapters.network.emitChange(false));
  await screen.findAllByText(/^Offline/, {includeHiddenElements: true});
}
