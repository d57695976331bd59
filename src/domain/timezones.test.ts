import {formatTimezone, listTimezoneChoices} from './timezones';

test.each([
  ['America/New_York', 'Eastern Time (New York)'],
  ['America/Indiana/Knox', 'Central Time (Knox)'],
  ['UTC', 'UTC'],
])('formats %s as %s', (timezone, expectedLabel) => {
  expect(formatTimezone(timezone)).toBe(expectedLabel);
});

test.each(['America/Chicago', 'America/Detroit'])(
  'lists the current zone %s first',
  timezone => {
    expect(listTimezoneChoices(timezone)[0].value).toBe(timezone);
  },
);

test("lists the other zones of the current zone's country next", () => {
  expect(listTimezoneChoices('Pacific/Chatham')[1].value).toBe(
    'Pacific/Auckland',
  );
});
