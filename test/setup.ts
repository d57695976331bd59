import '@shopify/flash-list/jestSetup';
import 'react-native-gesture-handler/jestSetup';
import {configure} from '@testing-library/react-native';

jest.mock('@gorhom/bottom-sheet', () => ({
  __esModule: true,
  ...require('@gorhom/bottom-sheet/mock'),
}));
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

/** A socket that never opens. */
class IdleWebSocket {
  close() {}
}

Object.assign(globalThis, {WebSocket: IdleWebSocket});

// The first render of a test file also loads and transforms React Native's lazy modules.
configure({asyncUtilTimeout: 20_000});
