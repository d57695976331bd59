import {
  buildBooking,
  buildCheckIn,
  buildHuntLog,
  buildStand,
  OTHER_STAND_ID,
  OTHER_USER_ID,
  STAND_ID,
  TODAY,
  TOMORROW,
  USER_ID,
} from '../../test/builders';
import {buildClubTime, buildLogDraft} from '../../test/logBuilders';
import {
  buildNewDraft,
  sortStandsByLastHunt,
  type HunterRecords,
} from './logDefaults';

const CHECK_IN = buildCheckIn({checkedOutAt: '2026-11-14T14:30:00Z'});
const ALL_DAY_CHECK_IN = buildCheckIn({
  slot: 'pm',
  checkedOutAt: '2026-11-14T22:30:00Z',
});
const BOOKINGS = [
  buildBooking(),
  buildBooking({slot: 'pm', standId: OTHER_STAND_ID}),
];

function buildDraft(
  records: Partial<HunterRecords>,
  {time = '21:00', date = TODAY, params = {}} = {},
) {
  return buildNewDraft(
    'new-id',
    params,
    {
      userId: USER_ID,
      checkIns: [],
      bookings: [],
      logs: [],
      drafts: [],
      activeStands: [],
      ...records,
    },
    buildClubTime(time, date),
  );
}

describe('a new log', () => {
  test("takes the stand and times of yesterday's check-in", () => {
    expect(buildDraft({checkIns: [CHECK_IN]}, {date: TOMORROW})).toMatchObject({
      standId: STAND_ID,
      date: TODAY,
      startTime: '07:00',
      endTime: '09:30',
    });
  });

  test('takes the morning slot from a check-in that moved to the afternoon', () => {
    expect(buildDraft({checkIns: [ALL_DAY_CHECK_IN]})).toMatchObject({
      slot: 'am',
      startTime: '07:00',
      endTime: '17:30',
    });
  });

  test('ignores an all-day check-in that has a morning log', () => {
    const records = {
      checkIns: [ALL_DAY_CHECK_IN],
      logs: [buildHuntLog({date: TODAY})],
    };

    expect(buildDraft(records).standId).toBe('');
  });

  test("resumes the check-in's tally", () => {
    const drafts = [buildLogDraft({checkInId: CHECK_IN.id})];

    expect(buildDraft({checkIns: [CHECK_IN], drafts}).id).toBe('log-id');
  });

  test.each([
    ['09:00', STAND_ID, 'am'],
    ['21:00', OTHER_STAND_ID, 'pm'],
  ])('at %s takes the booking of %s in slot %s', (time, standId, slot) => {
    expect(buildDraft({bookings: BOOKINGS}, {time})).toMatchObject({
      standId,
      slot,
    });
  });

  test("in the evening falls back on the morning's booking", () => {
    expect(buildDraft({bookings: [buildBooking()]})).toMatchObject({
      standId: STAND_ID,
      slot: 'am',
      startTime: '06:00',
    });
  });

  test('ignores a check-in and a booking that have a log', () => {
    const records = {
      checkIns: [CHECK_IN],
      bookings: [buildBooking()],
      logs: [buildHuntLog({date: TODAY})],
    };

    expect(buildDraft(records)).toMatchObject({id: 'new-id', standId: ''});
  });

  test('for one stand ignores the records of other stands', () => {
    const records = {checkIns: [CHECK_IN], bookings: BOOKINGS};

    expect(buildDraft(records, {params: {standId: 'stand-3'}}).standId).toBe(
      'stand-3',
    );
  });
});

test("stands are sorted by the user's own last hunt", () => {
  const stands = ['a', 'b', 'c', 'd'].map(id => buildStand({id}));
  const sortedLogs = [
    buildHuntLog({standId: 'b', userId: OTHER_USER_ID}),
    ...['d', 'archived', 'c', 'd'].map(standId => buildHuntLog({standId})),
  ];

  const sortedStands = sortStandsByLastHunt(stands, sortedLogs, USER_ID);

  expect(sortedStands.map(stand => stand.id)).toEqual(['d', 'c', 'a', 'b']);
});
