import {MINUTE_MS} from './slots';
import {getMoonPhase, getSunTimes} from './sun';

function getErrorMinutes(timeMs: number | null, expectedTime: string) {
  return Math.abs(Number(timeMs) - Date.parse(expectedTime)) / MINUTE_MS;
}

// The expected times are the US Naval Observatory's.
test.each([
  {
    date: '2023-11-15',
    position: {lat: 36.95, lng: -112.52},
    timezone: 'America/Phoenix',
    sunrise: '07:08-07:00',
    sunset: '17:21-07:00',
  },
  {
    date: '2019-11-03',
    position: {lat: 29, lng: -81},
    timezone: 'America/New_York',
    sunrise: '11:38Z',
    sunset: '22:37Z',
  },
])(
  'sunrise and sunset on $date in $timezone are within 2 minutes',
  ({date, position, timezone, sunrise, sunset}) => {
    const {sunriseMs, sunsetMs} = getSunTimes(date, position, timezone);

    expect(getErrorMinutes(sunriseMs, `${date}T${sunrise}`)).toBeLessThan(2);
    expect(getErrorMinutes(sunsetMs, `${date}T${sunset}`)).toBeLessThan(2);
  },
);

test('the polar night has no sunrise and no sunset', () => {
  expect(getSunTimes('2019-12-21', {lat: 80, lng: 0}, 'UTC')).toEqual({
    sunriseMs: null,
    sunsetMs: null,
  });
});

// A solar eclipse fell on 2024-04-08, and a lunar eclipse on 2025-03-14.
test.each([
  ['2024-04-08', 'new'],
  ['2024-04-15', 'firstQuarter'],
  ['2025-03-14', 'full'],
  ['2025-03-18', 'waningGibbous'],
])('the moon phase on %s is %s', (date, expectedName) => {
  expect(getMoonPhase(date, 'America/New_York').name).toBe(expectedName);
});
