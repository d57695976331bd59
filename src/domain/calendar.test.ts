import {addMonths, listMonthWeeks} from './calendar';

test('addMonths crosses a year boundary', () => {
  expect(addMonths('2026-12', 1)).toBe('2027-01');
});

describe('listMonthWeeks', () => {
  test.each([
    ['2026-02', 4],
    ['2026-11', 5],
    ['2027-01', 6],
  ])('%s spans %i weeks', (month, expectedCount) => {
    expect(listMonthWeeks(month)).toHaveLength(expectedCount);
  });

  test('the first week starts on the Sunday before the first day', () => {
    expect(listMonthWeeks('2027-01')[0][0]).toBe('2026-12-27');
  });
});
