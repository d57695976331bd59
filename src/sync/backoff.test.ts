import {getRetryDelayMs} from './backoff';

afterEach(() => jest.restoreAllMocks());

test('the delay doubles from 1 s up to 30 s', () => {
  jest.spyOn(Math, 'random').mockReturnValue(1);

  const delaysMs = [1, 2, 3, 5, 6, 2000].map(getRetryDelayMs);

  expect(delaysMs).toEqual([1000, 2000, 4000, 16_000, 30_000, 30_000]);
});

test('jitter shortens the delay by at most a quarter', () => {
  jest.spyOn(Math, 'random').mockReturnValueOnce(0);

  expect(getRetryDelayMs(3)).toBe(3000);
});
