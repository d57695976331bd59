import NetInfo from '@react-native-community/netinfo';
import type {NetworkMonitor} from '../device';

export function createNetworkMonitor(): NetworkMonitor {
  // By default the library polls a Google address on iOS.
  NetInfo.configure({reachabilityShouldRun: () => false});
  return {
    subscribe: listener =>
      // Null means unknown, which must not suspend retries.
      NetInfo.addEventListener(state => listener(state.isConnected !== false)),
  };
}
