import {Settings} from 'luxon';
import {TIMEZONE} from '../../test/builders';
import {
  addDays,
  getLastBookableDate,
  getSlotAt,
  getSlotEndMs,
  hasSlotEnded,
} from './slots';

afterEach(() => {
  Settings.defaultZone = 'system';
});

test.each([
  ['just before noon', '2026-11-14T16:59:59Z', '2026-11-14', 'am'],
  ['noon', '2026-11-14T17:00:00Z', '2026-11-14', 'pm'],
  ['just before midnight', '2026-11-15T04:59:59Z', '2026-11-14', 'pm'],
  ['midnight', '2026-11-15T05:00:00Z', '2026-11-15', 'am'],
  ['noon of a 23-hour day', '2027-03-14T16:00:00Z', '2027-03-14', 'pm'],
  ['11:59 of a 25-hour day', '2026-11-01T16:59:59Z', '2026-11-01', 'am'],
])('getSlotAt handles %s', (_, instant, date, slot) => {
  expect(getSlotAt(Date.parse(instant), TIMEZONE)).toEqual({date, slot});
});

test("getSlotAt ignores the phone's timezone", () => {
  Settings.defaultZone = 'Asia/Tokyo';

  const dateSlot = getSlotAt(Date.parse('2026-11-14T16:00:00Z'), TIMEZONE);

  expect(dateSlot).toEqual({date: '2026-11-14', slot: 'am'});
});

test.each([
  ['2027-03-13', 'pm', '2027-03-14T05:00:00Z'],
  ['2027-03-14', 'am', '2027-03-14T16:00:00Z'],
  ['2026-10-31', 'pm', '2026-11-01T04:00:00Z'],
  ['2026-11-01', 'am', '2026-11-01T17:00:00Z'],
] as const)(
  'slot %s %s ends on the wall clock across a daylight-saving change',
  (date, slot, expectedEnd) => {
    expect(getSlotEndMs({date, slot}, TIMEZONE)).toBe(Date.parse(expectedEnd));
  },
);

test('the morning has ended in the afternoon', () => {
  expect(
    hasSlotEnded(
      {date: '2026-11-14', slot: 'am'},
      {date: '2026-11-14', slot: 'pm'},
    ),
  ).toBe(true);
});

test('addDays crosses a leap day', () => {
  expect(addDays('2028-02-28', 2)).toBe('2028-03-01');
});

test('the last bookable date is 60 days ahead', () => {
  expect(getLastBookableDate('2026-11-14')).toBe('2027-01-13');
});
