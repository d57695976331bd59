import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {AppText} from '../../../components/AppText';
import {Button} from '../../../components/Button';
import {canBookAllDay} from '../../../domain/bookings';
import type {Stand} from '../../../domain/records';
import {useBookStand} from '../../../hooks/useBookings';
import {useStandNames} from '../../../hooks/useClubRecords';
import {useCurrentSlot, useSelectedSlot} from '../../../hooks/useClubTime';
import {useSlotIndex} from '../../../hooks/useSlotIndex';
import {formatSlotPhrase} from '../../../i18n/dates';
import {SlotHolder} from './SlotHolder';

/** The selected slot's holder, or the ways to book it. */
export function BookingPanel({stand}: {stand: Stand}): ReactNode {
  const {t} = useTranslation('translation', {keyPrefix: 'standSheet'});
  const currentSlot = useCurrentSlot();
  const dateSlot = useSelectedSlot();
  const slotIndex = useSlotIndex();
  const getStandName = useStandNames();
  const {mutate: bookStand, isPending} = useBookStand();
  const status = slotIndex.getSlotStatus(stand.id, dateSlot);
  const ownBooking = slotIndex.findOwnBooking(dateSlot);
  const request = {standId: stand.id, ...dateSlot};
  const when = formatSlotPhrase(dateSlot, currentSlot.date);

  if (status.kind !== 'free') {
    return <SlotHolder standName={stand.name} status={status} when={when} />;
  }
  if (ownBooking) {
    return (
      <View className="gap-1.5">
        <Button
          label={t('move')}
          variant="accent"
          isLoading={isPending}
          onPress={() => bookStand({...request, movedBooking: ownBooking})}
        />
        <AppText variant="caption" color="muted" className="text-center">
          {t('moveHint', {stand: getStandName(ownBooking.standId), when})}
        </AppText>
      </View>
    );
  }
  return (
    <View className="flex-row gap-2">
      <Button
        label={t('book', {when})}
        variant="accent"
        isLoading={isPending}
        onPress={() => bookStand(request)}
        className="flex-1"
      />
      {canBookAllDay(slotIndex, stand.id, dateSlot.date, currentSlot) && (
        <Button
          label={t('allDay')}
          accessibilityLabel={t('bookAllDay')}
          variant="secondary"
          isDisabled={isPending}
          onPress={() => bookStand({...request, slot: 'allDay'})}
        />
      )}
    </View>
  );
}
