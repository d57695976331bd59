import {formatTimezone, listTimezoneChoices} from './timezones';

test.each([
  ['America/New_York', 'Eastern Time (New York)'],
  ['America/Indiana/Knox', 'Central Time (Knox)'],
  ['UTC', 'UTC'],
])('formats %s as %s', (timezone, expectedLabel) => {
  expect(formatTimezone(timezone)).toBe(expectedLabel);
});

test("lists the zones of the current zone's country first", () => {
  const choices = listTimezoneChoices('Pacific/Auckland');

  expect(choices.slice(0, 2).map(choice => choice.value)).toEqual([
    'Pacific/Auckland',
    'Pacific/Chatham',
  ]);
});
