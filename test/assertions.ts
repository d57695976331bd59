import {waitFor} from '@testing-library/react-native';
import type {InMemoryApi} from './InMemoryApi';
import type {TestDevice} from './renderApp';

/** Waits until the operations that the API has applied match `expected`. */
export function expectOperations(api: InMemoryApi, expected: object[]) {
  return waitFor(() => expect(api.appliedOperations).toMatchObject(expected));
}

export function expectPayloads({api}: TestDevice, expected: object[]) {
  return expectOperations(
    api,
    expected.map(payload => ({payload})),
  );
}
