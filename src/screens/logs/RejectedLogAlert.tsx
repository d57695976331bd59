import type {ReactNode} from 'react';
import {RejectionSheet, type RejectionAlertProps} from '../sync/RejectionSheet';

export function RejectedLogAlert({
  operation,
  ...sheetProps
}: RejectionAlertProps<'log.save'>): ReactNode {
  return <RejectionSheet operations={[operation]} {...sheetProps} />;
}
