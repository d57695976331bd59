import {estimateClockOffset} from './clockOffset';

test.each([
  ['corrects a slow clock', 0, 10_200, 70_100, 59_900],
  ['corrects a fast clock', 0, 10_200, 4100, -5900],
  [
    'keeps an offset that is within 1 s of the sample',
    500,
    10_200,
    10_100,
    500,
  ],
  [
    'drops the offset after the clock is set right',
    60_000,
    10_200,
    10_100,
    100,
  ],
  ['ignores the latency of a slow response', 0, 29_000, 10_100, 0],
  [
    "ignores an hour's suspension during the request",
    0,
    3_610_000,
    5000,
    -5000,
  ],
  [
    'follows a clock that was set back during the request',
    0,
    2200,
    10_100,
    7900,
  ],
])(
  'the estimate %s',
  (_description, currentOffsetMs, receivedAtMs, serverTimeMs, expectedMs) => {
    const sample = {sentAtMs: 10_000, receivedAtMs, serverTimeMs};

    expect(estimateClockOffset(currentOffsetMs, sample)).toBe(expectedMs);
  },
);
