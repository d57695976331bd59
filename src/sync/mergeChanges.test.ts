import {buildCheckIn, buildClubRecords, NOW} from '../../test/builders';
import {mergeChanges} from './mergeChanges';

test('an old check-in is kept only while it is unresolved', () => {
  const checkIns = [
    buildCheckIn({id: 'unresolved', date: '2026-10-01'}),
    buildCheckIn({id: 'resolved', date: '2026-10-01', checkedOutAt: NOW}),
  ];

  const tables = mergeChanges(null, {
    ...buildClubRecords({checkIns}),
    epoch: 'epoch-1',
    cursor: 1,
    logsCursor: 1,
    hasMore: false,
    serverTime: NOW,
  });

  expect(tables.checkIns).toMatchObject([{id: 'unresolved'}]);
});
