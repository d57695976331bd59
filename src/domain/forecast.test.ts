import {TODAY} from '../../test/builders';
import {findNearestStep, getSlotReferenceMs} from './forecast';

function parseUtcTime(time: string) {
  return Date.parse(`${TODAY}T${time}Z`);
}

test.each([
  ['am', '06:50', '17:05', '07:50'],
  ['pm', '06:50', '17:05', '16:05'],
  ['am', '11:30', '12:40', '08:00'],
  ['pm', null, null, '16:00'],
] as const)(
  'the %s slot with sunrise=%s and sunset=%s is represented by %s',
  (slot, sunrise, sunset, expected) => {
    const sunTimes = {
      sunriseMs: sunrise && parseUtcTime(sunrise),
      sunsetMs: sunset && parseUtcTime(sunset),
    };

    expect(getSlotReferenceMs({date: TODAY, slot}, sunTimes, 'UTC')).toBe(
      parseUtcTime(expected),
    );
  },
);

test.each([
  ['07:29', 0],
  ['07:31', 1],
  ['09:30', 1],
  ['09:31', undefined],
])('the step nearest %s has tempC=%s', (time, expected) => {
  const steps = [
    {time: `${TODAY}T07:00Z`, tempC: 0},
    {time: `${TODAY}T08:00Z`, tempC: 1},
  ];

  expect(findNearestStep(steps, parseUtcTime(time))?.tempC).toBe(expected);
});
