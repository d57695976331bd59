import type {ReactNode} from 'react';
import {RejectionSheet, type RejectionAlertProps} from '../sync/RejectionSheet';

export function RejectedCheckInAlert({
  operation,
  ...sheetProps
}: RejectionAlertProps<'checkIn.start'>): ReactNode {
  return <RejectionSheet operations={[operation]} {...sheetProps} />;
}
