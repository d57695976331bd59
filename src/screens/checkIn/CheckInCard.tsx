import {useNavigation} from '@react-navigation/native';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Badge} from '../../components/Badge';
import {Button} from '../../components/Button';
import type {Booking, CheckIn} from '../../domain/records';
import {
  useCheckInSlots,
  useIsUndelivered,
  useOwnCheckIns,
} from '../../hooks/useCheckIns';
import {useSelectedSlot, useToday} from '../../hooks/useClubTime';
import {useSlotIndex} from '../../hooks/useSlotIndex';
import {formatSlotPhrase} from '../../i18n/dates';
import {CheckOutButton} from './components/CheckOutButton';
import {MapStandCard} from './components/MapStandCard';
import {UndeliveredCheckOutChip} from './components/UndeliveredCheckOutChip';
import {useCheckOutTimeText} from './hooks/useCheckOutTimeText';
import {useIsAllDay} from './hooks/useIsAllDay';

function OnStandCard({checkIn}: {checkIn: CheckIn}): ReactNode {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const isUndelivered = useIsUndelivered(checkIn);
  return (
    <MapStandCard
      standId={checkIn.standId}
      subtitle={useCheckOutTimeText(checkIn)}
      warning={isUndelivered ? t('checkIn.undelivered.title') : undefined}
      onPress={() => navigation.navigate('CheckIn')}>
      <CheckOutButton checkIn={checkIn} />
    </MapStandCard>
  );
}

function BookingCard({booking}: {booking: Booking}): ReactNode {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const today = useToday();
  const {standId, date, slot, isPending} = booking;
  const isAllDay = useIsAllDay(standId, booking);
  const canCheckIn = useCheckInSlots().includes(slot) && date === today;
  return (
    <MapStandCard
      standId={standId}
      subtitle={t(`checkIn.stand.${isAllDay ? 'allDay' : 'mine'}`, {
        when: formatSlotPhrase(booking, today),
      })}
      warning={isPending ? t('common.waitingToSync') : undefined}
      onPress={() =>
        navigation.navigate('Tabs', {screen: 'Map', params: {standId}})
      }>
      {canCheckIn ? (
        <Button
          label={t('checkIn.title')}
          variant="accent"
          onPress={() => navigation.navigate('CheckIn', {standId, slot})}
        />
      ) : (
        !isPending && <Badge label={t('bookings.booked')} tone="mine" />
      )}
    </MapStandCard>
  );
}

export function CheckInCard({fallback}: {fallback: ReactNode}): ReactNode {
  const checkIn = useOwnCheckIns().at(-1);
  const booking = useSlotIndex().findOwnBooking(useSelectedSlot());
  if (checkIn) {
    return <OnStandCard checkIn={checkIn} />;
  }
  return (
    <>
      <UndeliveredCheckOutChip />
      {booking ? <BookingCard booking={booking} /> : fallback}
    </>
  );
}
