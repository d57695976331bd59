import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Avatar} from '../../../components/Avatar';
import {Badge, PendingBadge} from '../../../components/Badge';
import {ListRow} from '../../../components/ListRow';
import type {Booking} from '../../../domain/records';
import {useMemberNames, useStandNames} from '../../../hooks/useClubRecords';

export function BookingRow({booking}: {booking: Booking}): ReactNode {
  const {t} = useTranslation();
  const name = useMemberNames()(booking.userId);
  const names = booking.companions.join(', ');
  const details = [
    useStandNames()(booking.standId),
    names && t('standSheet.withCompanions', {names}),
  ].filter(Boolean);

  return (
    <ListRow
      title={name}
      subtitle={details.join(' · ')}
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
