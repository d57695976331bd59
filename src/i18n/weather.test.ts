import '.';
import {formatWind} from './weather';

test.each([
  [337.4, 3.1, 'NW 7 mph'],
  [337.5, 3.1, 'N 7 mph'],
  [22.4, null, 'N'],
  [22.5, null, 'NE'],
  [360, null, 'N'],
  [null, 3.1, '7 mph'],
  [180, 0.1, 'Calm'],
  [null, null, null],
])(
  'formats windFromDeg=%p, windSpeedMs=%p as %p',
  (windFromDeg, windSpeedMs, expectedText) => {
    expect(formatWind({windFromDeg, windSpeedMs}, 'imperial')).toBe(
      expectedText,
    );
  },
);
