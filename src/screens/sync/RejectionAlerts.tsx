import type {ReactNode} from 'react';
import {isSameSlot} from '../../domain/slots';
import {useDismissRejections, useRejectedEntries} from '../../hooks/useOutbox';
import type {OutboxEntry} from '../../sync/Outbox';
import {RejectedBookingAlert} from '../bookings/RejectedBookingAlert';
import {RejectedCheckInAlert} from '../checkIn/RejectedCheckInAlert';
import {RejectedLogAlert} from '../logs/RejectedLogAlert';
import {RejectionSheet} from './RejectionSheet';

function hasSameCause(first: OutboxEntry, second: OutboxEntry): boolean {
  return (
    first.operation.type === second.operation.type &&
    first.result?.errorCode === second.result?.errorCode
  );
}

function isBookingForCheckIn(
  {operation: booking}: OutboxEntry,
  {operation: checkIn}: OutboxEntry,
): boolean {
  return (
    booking.type === 'booking.create' &&
    checkIn.type === 'checkIn.start' &&
    booking.payload.standId === checkIn.payload.standId &&
    isSameSlot(booking.payload, checkIn.payload)
  );
}

/** Shows each rejected operation in turn. A rejection stays in the outbox until it is dismissed. */
export function RejectionAlerts(): ReactNode {
  const entries = useRejectedEntries();
  const {mutate: dismissRejections} = useDismissRejections();
  // The alert for a check-in also covers the booking that preceded it.
  const entry = entries.find(
    candidate => !entries.some(other => isBookingForCheckIn(candidate, other)),
  );
  if (!entry) {
    return null;
  }

  const {id, operation, result} = entry;
  const alertProps = {
    errorCode: result?.errorCode ?? 'unknown',
    onDismiss: () =>
      dismissRejections([
        entry,
        ...entries.filter(other => isBookingForCheckIn(other, entry)),
      ]),
  };
  switch (operation.type) {
    case 'booking.create':
    case 'booking.createAllDay':
    case 'booking.move':
      return (
        <RejectedBookingAlert key={id} operation={operation} {...alertProps} />
      );
    case 'checkIn.start':
      return (
        <RejectedCheckInAlert key={id} operation={operation} {...alertProps} />
      );
    case 'log.save':
      return (
        <RejectedLogAlert key={id} operation={operation} {...alertProps} />
      );
    default: {
      // One cause can reject a whole import of stands.
      const group = entries.filter(other => hasSameCause(entry, other));
      return (
        <RejectionSheet
          key={id}
          operations={group.map(other => other.operation)}
          errorCode={alertProps.errorCode}
          onDismiss={() => dismissRejections(group)}
        />
      );
    }
  }
}
