import {buildCheckIn, buildHuntLog, TODAY, TOMORROW} from '../../test/builders';
import {buildClubTime} from '../../test/logBuilders';
import {
  changeSlot,
  changeStartTime,
  getCheckInTimes,
  getDefaultHuntTimes,
} from './huntTimes';

test.each([
  ['00:20', 'am', '00:00', '00:20'],
  ['05:12', 'am', '04:12', '05:12'],
  ['08:30', 'am', '06:00', '08:30'],
  ['13:00', 'am', '06:00', '10:00'],
  ['21:00', 'pm', '15:00', '18:00'],
])(
  'a new log at %s defaults to %s, %s to %s',
  (time, slot, startTime, endTime) => {
    expect(getDefaultHuntTimes(buildClubTime(time))).toEqual({
      date: TODAY,
      slot,
      startTime,
      endTime,
    });
  },
);

test('a hunt with a forgotten check-out ends with its slot', () => {
  expect(
    getCheckInTimes(buildCheckIn(), buildClubTime('08:00', TOMORROW)),
  ).toMatchObject({startTime: '07:00', endTime: '12:00'});
});

test('choosing the afternoon replaces morning times', () => {
  expect(
    changeSlot(buildHuntLog(), 'pm', buildClubTime('08:00')),
  ).toMatchObject({slot: 'pm', startTime: '15:00', endTime: '18:00'});
});

test.each([
  ['am', '12:00', 'pm'],
  ['pm', '11:00', 'pm'],
  ['pm', '10:59', 'am'],
] as const)(
  'a hunt in slot %s moved to %s is in slot %s',
  (slot, startTime, expectedSlot) => {
    expect(changeStartTime(buildHuntLog({slot}), startTime).slot).toBe(
      expectedSlot,
    );
  },
);
