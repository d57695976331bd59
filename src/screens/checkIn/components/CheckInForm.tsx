import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../../../components/Button';
import {Screen} from '../../../components/Screen';
import {SegmentedControl} from '../../../components/SegmentedControl';
import type {Slot, Stand} from '../../../domain/records';
import {useStartCheckIn} from '../../../hooks/useCheckInMutations';
import {useCheckInSlots} from '../../../hooks/useCheckIns';
import {useActiveStands} from '../../../hooks/useClubRecords';
import {useCurrentTimeMs, useToday} from '../../../hooks/useClubTime';
import {useSlotIndex} from '../../../hooks/useSlotIndex';
import {useMoveConfirmation} from '../hooks/useMoveConfirmation';
import {NearbyHuntersNotice} from '../NearbyHuntersNotice';
import {StandOccupancyNotice} from '../StandOccupancyNotice';
import {CheckOutTimeCard} from './CheckOutTimeCard';
import {LocationNotice} from './LocationNotice';
import {StandSelector} from './StandSelector';
import {StandTakenNotice} from './StandTakenNotice';

interface Selection {
  standId?: string;
  slot?: Slot;
}

interface CheckInFormProps {
  selection: Selection;
  onSelect(change: Selection): void;
}

export function CheckInForm({
  selection,
  onSelect,
}: CheckInFormProps): ReactNode {
  const {t} = useTranslation();
  const [pickedTimeMs, setPickedTimeMs] = useState<number | null>(null);
  const nowMs = useCurrentTimeMs();
  const slots = useCheckInSlots();
  const dateSlot = {
    date: useToday(),
    slot: slots.find(slot => slot === selection.slot) ?? slots[0],
  };
  const slotIndex = useSlotIndex();
  const standId =
    selection.standId ?? slotIndex.findOwnBooking(dateSlot)?.standId;
  const stand = useActiveStands().find(({id}) => id === standId);
  const availableStand =
    stand && slotIndex.getSlotStatus(stand.id, dateSlot).kind !== 'booked'
      ? stand
      : undefined;
  const chosenCheckOutMs =
    pickedTimeMs !== null && pickedTimeMs > nowMs ? pickedTimeMs : null;
  const confirmMove = useMoveConfirmation(dateSlot);
  const {mutate: startCheckIn, isPending} = useStartCheckIn(() =>
    onSelect({standId: undefined}),
  );

  async function submitCheckIn(target: Stand): Promise<void> {
    if (await confirmMove(target)) {
      startCheckIn({...dateSlot, standId: target.id, chosenCheckOutMs});
    }
  }

  return (
    <Screen
      title={t('checkIn.title')}
      footer={
        <Button
          label={t('checkIn.confirm')}
          variant="accent"
          isDisabled={!availableStand}
          isLoading={isPending}
          onPress={() => availableStand && submitCheckIn(availableStand)}
        />
      }>
      {slots.length > 1 && (
        <SegmentedControl
          label={t('checkIn.slot')}
          options={slots.map(value => ({
            value,
            label: t(`slots.long.${value}`),
          }))}
          value={dateSlot.slot}
          onChange={slot => onSelect({slot})}
        />
      )}
      <StandSelector
        stand={stand}
        dateSlot={dateSlot}
        onSelect={id => onSelect({standId: id})}
      />
      {stand && (
        <StandTakenNotice
          standId={stand.id}
          dateSlot={dateSlot}
          advice={t('checkIn.taken.chooseAnother')}
        />
      )}
      {availableStand && (
        <>
          <StandOccupancyNotice stand={availableStand} dateSlot={dateSlot} />
          <NearbyHuntersNotice stand={availableStand} dateSlot={dateSlot} />
          <CheckOutTimeCard
            standId={availableStand.id}
            dateSlot={dateSlot}
            chosenMs={chosenCheckOutMs}
            onChange={setPickedTimeMs}
          />
          <LocationNotice />
        </>
      )}
    </Screen>
  );
}
