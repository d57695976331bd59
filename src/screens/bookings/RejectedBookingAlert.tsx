import type {ReactNode} from 'react';
import {RejectionSheet, type RejectionAlertProps} from '../sync/RejectionSheet';
import {FreeStandOffers} from './FreeStandOffers';

type BookingOperationType =
  'booking.create' | 'booking.createAllDay' | 'booking.move';

export function RejectedBookingAlert({
  operation,
  ...sheetProps
}: RejectionAlertProps<BookingOperationType>): ReactNode {
  const {payload} = operation;
  return (
    <RejectionSheet operations={[operation]} {...sheetProps}>
      <FreeStandOffers
        date={payload.date}
        slot={'slot' in payload ? payload.slot : 'allDay'}
        onBooked={sheetProps.onDismiss}
      />
    </RejectionSheet>
  );
}
