import {listMonthDays, shiftMonthDay} from './seasonStart';

test('February ends on the 28th', () => {
  expect(listMonthDays('02-10').at(-1)).toBe('02-28');
});

test.each([
  ['01-31', 1, '02-28'],
  ['03-29', -1, '02-28'],
  ['12-15', 1, '01-15'],
  ['01-15', -1, '12-15'],
] as const)('shifts %s by %i month to %s', (monthDay, monthCount, expected) => {
  expect(shiftMonthDay(monthDay, monthCount)).toBe(expected);
});
