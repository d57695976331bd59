import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Badge, PendingBadge} from '../../../components/Badge';
import type {Tone} from '../../../components/tones';
import {getCheckInStatus, type CheckInStatus} from '../../../domain/checkIns';
import type {CheckIn} from '../../../domain/records';
import {useCurrentTimeMs} from '../../../hooks/useClubTime';

const TONES_BY_STATUS: Record<CheckInStatus, Tone> = {
  onStand: 'accent',
  due: 'warning',
  overdue: 'danger',
  neverCheckedOut: 'danger',
};

export function CheckInStatusBadge({checkIn}: {checkIn: CheckIn}): ReactNode {
  const {t} = useTranslation('translation', {keyPrefix: 'checkIn.status'});
  const status = getCheckInStatus(checkIn, useCurrentTimeMs());
  return checkIn.isPending && status === 'onStand' ? (
    <PendingBadge />
  ) : (
    <Badge label={t(status)} tone={TONES_BY_STATUS[status]} />
  );
}
