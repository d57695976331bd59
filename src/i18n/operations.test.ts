import '.';
import {formatUnsentWork} from './operations';

test('counts each kind of unsent work', () => {
  expect(
    formatUnsentWork({
      unsentOperationTypes: ['booking.create', 'log.save', 'booking.create'],
      photoCount: 3,
      draftCount: 1,
    }),
  ).toBe('Booking (2), Hunt log, Photo (3), Draft log');
});

test('returns an empty string when nothing is unsent', () => {
  expect(
    formatUnsentWork({unsentOperationTypes: [], photoCount: 0, draftCount: 0}),
  ).toBe('');
});
