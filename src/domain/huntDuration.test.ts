import {buildHuntLog} from '../../test/builders';
import {sumHuntDurationsMs} from './huntDuration';
import {HOUR_MS} from './slots';

test.each([
  ['an ordinary hunt', '2026-11-13', '05:40', '10:10', 4.5],
  ['a hunt past midnight', '2026-11-13', '21:00', '01:30', 4.5],
  ['a hunt with equal times', '2026-11-13', '06:00', '06:00', 0],
  [
    'a hunt through the end of daylight saving',
    '2026-10-31',
    '22:00',
    '03:00',
    6,
  ],
  [
    'a hunt through the start of daylight saving',
    '2027-03-14',
    '01:00',
    '07:00',
    5,
  ],
])(
  'the hours of %s are elapsed time',
  (_, date, startTime, endTime, expected) => {
    const logs = [buildHuntLog({date, startTime, endTime})];

    expect(sumHuntDurationsMs(logs, 'America/New_York') / HOUR_MS).toBe(
      expected,
    );
  },
);
