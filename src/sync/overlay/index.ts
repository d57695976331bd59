import type {ClubRecords} from '../../domain/records';
import {serializeInstant} from '../../domain/slots';
import type {Operation} from '../../services/sync';
import {isRejected, isUnsent, type OutboxEntry} from '../Outbox';
import {
  overlayAllDayBooking,
  overlayBookingCancel,
  overlayBookingCreate,
  overlayBookingMove,
  overlayCompanions,
} from './bookings';
import {
  overlayCheckInEnd,
  overlayCheckInExtend,
  overlayCheckInStart,
} from './checkIns';
import type {OverlayContext} from './context';
import {overlayLogDelete, overlayLogSave, overlayPhotoDelete} from './logs';
import {overlayStandSave} from './stands';

/** Each overlay is idempotent, because the replica may already hold the operation's effect. */
function overlayOperation(
  records: ClubRecords,
  {type, payload}: Operation,
  context: OverlayContext,
): ClubRecords {
  switch (type) {
    case 'stand.save':
      return overlayStandSave(records, payload, context);
    case 'booking.create':
      return overlayBookingCreate(records, payload, context);
    case 'booking.createAllDay':
      return overlayAllDayBooking(records, payload, context);
    case 'booking.move':
      return overlayBookingMove(records, payload, context);
    case 'booking.setCompanions':
      return overlayCompanions(records, payload);
    case 'booking.cancel':
      return overlayBookingCancel(records, payload.id, context);
    case 'checkIn.start':
      return overlayCheckInStart(records, payload, context);
    case 'checkIn.end':
      return overlayCheckInEnd(records, payload, context);
    case 'checkIn.extend':
      return overlayCheckInExtend(records, payload, context);
    case 'log.save':
      return overlayLogSave(records, payload, context);
    case 'log.delete':
      return overlayLogDelete(records, payload.id);
    case 'photo.delete':
      return overlayPhotoDelete(records, payload.id);
  }
}

/** Returns what the screens show: the replica with the outbox's expected effects applied. */
export function overlayOutbox(
  replica: ClubRecords,
  entries: OutboxEntry[],
  userId: string,
): ClubRecords {
  return entries
    .filter(entry => !isRejected(entry))
    .reduce(
      (records, entry) =>
        overlayOperation(records, entry.operation, {
          userId,
          createdAt: serializeInstant(entry.createdAtMs),
          isPending: isUnsent(entry),
        }),
      replica,
    );
}
