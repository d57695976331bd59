import {buildBooking, buildCheckIn, NOW} from '../../test/builders';
import {buildChanges} from '../../test/syncBuilders';
import {mergeChanges} from './mergeChanges';

test('an old check-in is kept only while it is unresolved', () => {
  const checkIns = [
    buildCheckIn({id: 'unresolved', date: '2026-10-01'}),
    buildCheckIn({id: 'resolved', date: '2026-10-01', checkedOutAt: NOW}),
  ];

  const tables = mergeChanges(null, buildChanges({checkIns}));

  expect(tables.checkIns).toMatchObject([{id: 'unresolved'}]);
});

test('bookings older than 8 days are dropped', () => {
  const bookings = [
    buildBooking({date: '2026-11-05'}),
    buildBooking({date: '2026-11-06'}),
  ];

  const tables = mergeChanges(null, buildChanges({bookings}));

  expect(tables.bookings).toMatchObject([{date: '2026-11-06'}]);
});
