import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Avatar} from '../../../components/Avatar';
import {Badge, PendingBadge} from '../../../components/Badge';
import {ListRow} from '../../../components/ListRow';
import type {Booking} from '../../../domain/records';
import {useMemberNames, useStandNames} from '../../../hooks/useClubRecords';
import {formatCompanions} from '../../../i18n/companions';
import {joinDetails} from '../../../i18n/text';

export function BookingRow({booking}: {booking: Booking}): ReactNode {
  const {t} = useTranslation();
  const name = useMemberNames()(booking.userId);
  const standName = useStandNames()(booking.standId);

  return (
    <ListRow
      title={name}
      subtitle={joinDetails([standName, formatCompanions(booking)])}
      leading={<Avatar name={name} />}
      trailing={
        booking.isPending ? (
          <PendingBadge />
        ) : (
          <Badge label={t(`slots.long.${booking.slot}`)} />
        )
      }
    />
  );
}
