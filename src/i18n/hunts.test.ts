import '.';
import {buildHuntLog} from '../../test/builders';
import {formatTimeRange} from './hunts';

test.each([
  ['05:40', '10:15', '5:40 – 10:15 AM'],
  ['11:00', '18:00', '11:00 AM – 6:00 PM'],
  ['22:00', '21:00', '10:00 PM – 9:00 PM next day'],
])('a hunt from %s to %s reads "%s"', (startTime, endTime, expectedText) => {
  const text = formatTimeRange(buildHuntLog({startTime, endTime}));

  expect(text.replace(/\s/g, ' ')).toBe(expectedText);
});
