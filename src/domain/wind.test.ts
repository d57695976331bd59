import {getWindFromDeg, rateWind} from './wind';

test.each([
  [337.5, 'good'],
  [22.4, 'good'],
  [22.5, 'marginal'],
  [337.4, 'marginal'],
  [67.5, 'poor'],
  [180, 'poor'],
  [null, null],
])(
  'a wind from %s degrees at a north-wind stand is %s',
  (windFromDeg, expected) => {
    expect(rateWind(['N'], windFromDeg)).toBe(expected);
  },
);

test('a stand without preferred sectors has no rating', () => {
  expect(rateWind([], 90)).toBeNull();
});

test('calm air has no direction', () => {
  expect(getWindFromDeg({windFromDeg: 90, windSpeedMs: 0})).toBeNull();
});
