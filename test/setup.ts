import '@shopify/flash-list/jestSetup';
import 'react-native-gesture-handler/jestSetup';
import {timeoutManager} from '@tanstack/react-query';
import {configure} from '@testing-library/react-native';
import {FakeWebSocket} from './fakes/FakeWebSocket';

jest.mock('@gorhom/bottom-sheet', () => ({
  __esModule: true,
  ...require('@gorhom/bottom-sheet/mock'),
}));
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

Object.assign(globalThis, {WebSocket: FakeWebSocket});

// A mutation's garbage collection timer outlives its test, and would keep the worker from exiting.
timeoutManager.setTimeoutProvider({
  setTimeout: (callback, delayMs) =>
    (setTimeout(callback, delayMs) as unknown as {unref(): number}).unref(),
  clearTimeout: timer => clearTimeout(timer),
  setInterval: (callback, delayMs) => setInterval(callback, delayMs),
  clearInterval: timer => clearInterval(timer),
});

// The first render of a test file also loads and transforms React Native's lazy modules.
configure({asyncUtilTimeout: 20_000});
