import {
  buildBooking,
  buildCheckIn,
  buildStand,
  OTHER_USER_ID,
  TODAY,
  USER_ID,
} from '../../test/builders';
import {buildHunts} from '../../test/logBuilders';
import {groupBy} from './collections';
import type {HuntLog, Stand} from './records';
import {buildSlotIndex} from './slotStatus';
import {rankAvailableStands} from './standRanking';

function buildStands(...ids: string[]) {
  return ids.map(id => buildStand({id}));
}

function rankStandIds(
  stands: Stand[],
  logs: HuntLog[],
  slotIndex = buildSlotIndex([], [], USER_ID),
) {
  return rankAvailableStands({
    stands,
    logsByStandId: groupBy(logs, log => log.standId),
    slotIndex,
    dateSlot: {date: TODAY, slot: 'am'},
    windFromDeg: 0,
    today: TODAY,
  }).map(({stand}) => stand.id);
}

test('the wind rating outranks the sighting rate', () => {
  const stands = [
    buildStand({id: 'poor', preferredWindSectors: ['S']}),
    buildStand({id: 'unrated'}),
    buildStand({id: 'marginal', preferredWindSectors: ['NW']}),
    buildStand({id: 'good', preferredWindSectors: ['N']}),
  ];
  const logs = buildHunts([9, 9, 9], {standId: 'poor'});

  expect(rankStandIds(stands, logs)).toEqual([
    'good',
    'marginal',
    'unrated',
    'poor',
  ]);
});

test('a rate counts only over at least 3 hunts in the slot', () => {
  const logs = [
    ...buildHunts([9, 9], {standId: 'unrated'}),
    ...buildHunts([9, 9, 9], {standId: 'unrated', slot: 'pm'}),
    ...buildHunts([1, 0, 0], {standId: 'low'}),
    ...buildHunts([2, 2, 2], {standId: 'high'}),
  ];

  expect(rankStandIds(buildStands('unrated', 'low', 'high'), logs)).toEqual([
    'high',
    'low',
    'unrated',
  ]);
});

test('more days since the last hunt break a tie', () => {
  const logs = [
    ...buildHunts([1], {standId: 'recent', date: '2026-11-13', slot: 'pm'}),
    ...buildHunts([1], {standId: 'older', date: '2026-11-02'}),
  ];

  expect(rankStandIds(buildStands('recent', 'older', 'unused'), logs)).toEqual([
    'unused',
    'older',
    'recent',
  ]);
});

test('booked, occupied and archived stands are omitted', () => {
  const stands = [
    ...buildStands('booked', 'occupied', 'free'),
    buildStand({id: 'archived', archived: true}),
  ];
  const slotIndex = buildSlotIndex(
    [buildBooking({standId: 'booked'})],
    [buildCheckIn({standId: 'occupied', userId: OTHER_USER_ID})],
    USER_ID,
  );

  expect(rankStandIds(stands, [], slotIndex)).toEqual(['free']);
});
