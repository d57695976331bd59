import '.';
import {formatArea, formatDistance} from './measures';

test('formats a distance in whole yards or meters', () => {
  expect(formatDistance(182.88, 'imperial')).toBe('200 yd');
  expect(formatDistance(182.88, 'metric')).toBe('183 m');
});

test.each([
  [4047, '1 acre', '0.4 hectares'],
  [195_000, '48.2 acres', '19.5 hectares'],
  [5_179_976, '1,280 acres', '518 hectares'],
])('formats squareMeters=%d', (squareMeters, imperial, metric) => {
  expect(formatArea(squareMeters, 'imperial')).toBe(imperial);
  expect(formatArea(squareMeters, 'metric')).toBe(metric);
});
