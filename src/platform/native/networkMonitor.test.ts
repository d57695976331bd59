import NetInfo from '@react-native-community/netinfo';
import {createNetworkMonitor} from './networkMonitor';

jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);

test.each([
  [true, true],
  [null, true],
  [false, false],
])('reports isConnected=%p as %p', (isConnected, expectedValue) => {
  const listener = jest.fn();
  createNetworkMonitor().subscribe(listener);
  const [emitState] = (NetInfo.addEventListener as jest.Mock).mock.lastCall;

  emitState({isConnected});

  expect(listener).toHaveBeenCalledWith(expectedValue);
});

test('disables the reachability requests to a third party', () => {
  createNetworkMonitor();

  const [configuration] = (NetInfo.configure as jest.Mock).mock.lastCall;
  expect(configuration.reachabilityShouldRun()).toBe(false);
});
