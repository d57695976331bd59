import type {ReactNode} from 'react';
import {Card} from '../../../components/Card';
import {Sheet} from '../../../components/Sheet';
import type {CheckIn} from '../../../domain/records';
import {useMemberNames} from '../../../hooks/useClubRecords';
import {CheckInActions} from './CheckInActions';
import {CheckInDetails} from './CheckInDetails';
import {CheckInSummary} from './CheckInSummary';

export function CheckInSheet({
  checkIn,
  onClose,
}: {
  checkIn: CheckIn;
  onClose(): void;
}): ReactNode {
  return (
    <Sheet
      title={useMemberNames()(checkIn.userId)}
      header={<CheckInSummary checkIn={checkIn} />}
      onClose={onClose}>
      <Card>
        <CheckInDetails checkIn={checkIn} />
      </Card>
      <CheckInActions checkIn={checkIn} />
    </Sheet>
  );
}
