import {
  getDefaultCheckOutMs,
  getNextQuarterHourMs,
  getPreviousQuarterHourMs,
  isValidCheckOutTime,
} from './checkOutTimes';
import {MINUTE_MS} from './slots';

// The US Naval Observatory gives sunset=17:21 for this position and date.
const HUNT = {
  stand: {lat: 36.95, lng: -112.52},
  date: '2023-11-15',
  startedAtMs: parseTime('14:00'),
  includesAfternoon: true,
};
const TIMEZONE = 'America/Phoenix';

function parseTime(time: string) {
  return Date.parse(`2023-11-15T${time}:00-07:00`);
}

test('the morning default is noon', () => {
  const hunt = {
    ...HUNT,
    startedAtMs: parseTime('05:00'),
    includesAfternoon: false,
  };

  expect(getDefaultCheckOutMs(hunt, TIMEZONE)).toBe(parseTime('12:00'));
});

test('the afternoon default is 60 minutes after sunset', () => {
  const errorMs = getDefaultCheckOutMs(HUNT, TIMEZONE) - parseTime('18:21');

  expect(Math.abs(errorMs)).toBeLessThanOrEqual(2 * MINUTE_MS);
});

test.each([
  ['that time has passed', {startedAtMs: parseTime('19:00')}],
  ['the sun does not set', {stand: {lat: -80, lng: -112.52}}],
])('the afternoon default is midnight when %s', (_, fields) => {
  expect(getDefaultCheckOutMs({...HUNT, ...fields}, TIMEZONE)).toBe(
    parseTime('24:00'),
  );
});

test.each([
  ['18:21', '18:15', '18:30'],
  ['12:00', '11:45', '12:15'],
])('%s steps to %s and %s', (time, previous, next) => {
  expect(getPreviousQuarterHourMs(parseTime(time))).toBe(parseTime(previous));
  expect(getNextQuarterHourMs(parseTime(time))).toBe(parseTime(next));
});

test.each([
  ['00:00', false],
  ['00:01', true],
  ['23:59', true],
  ['24:00', false],
])('at 00:00, time=%s has isValid=%s', (time, expected) => {
  expect(isValidCheckOutTime(parseTime(time), parseTime('00:00'))).toBe(
    expected,
  );
});
