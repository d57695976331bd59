import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../../../components/Button';
import {EmptyState} from '../../../components/EmptyState';
import {StandGlyph} from '../../../components/glyphs';
import {Screen} from '../../../components/Screen';
import {SegmentedControl} from '../../../components/SegmentedControl';
import type {Slot} from '../../../domain/records';
import {useCheckInSlots} from '../../../hooks/useCheckIns';
import {useStandsById} from '../../../hooks/useClubRecords';
import {useCurrentTimeMs, useToday} from '../../../hooks/useClubTime';
import {useSlotIndex} from '../../../hooks/useSlotIndex';
import {NearbyHuntersNotice} from '../NearbyHuntersNotice';
import {StandOccupancyNotice} from '../StandOccupancyNotice';
import {CheckInButton} from './CheckInButton';
import {CheckOutTimeCard} from './CheckOutTimeCard';
import {LocationNotice} from './LocationNotice';
import {SelectedStandCard} from './SelectedStandCard';
import {StandOptionSheet} from './StandOptionSheet';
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
  const [isStandListOpen, setIsStandListOpen] = useState(false);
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
  const requestedStand = useStandsById().get(standId ?? '');
  const stand = requestedStand?.archived ? undefined : requestedStand;
  const isAvailable =
    stand && slotIndex.getSlotStatus(stand.id, dateSlot).kind !== 'booked';
  const chosenCheckOutMs =
    pickedTimeMs !== null && pickedTimeMs > nowMs ? pickedTimeMs : null;

  const footer = isAvailable ? (
    <CheckInButton
      stand={stand}
      dateSlot={dateSlot}
      chosenCheckOutMs={chosenCheckOutMs}
      onCheckedIn={() => onSelect({standId: undefined})}
    />
  ) : (
    <Button
      label={t(stand ? 'checkIn.stand.chooseAnother' : 'checkIn.stand.choose')}
      onPress={() => setIsStandListOpen(true)}
    />
  );

  return (
    <Screen title={t('checkIn.title')} footer={footer}>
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
      {stand ? (
        <>
          <SelectedStandCard
            stand={stand}
            dateSlot={dateSlot}
            onPress={() => setIsStandListOpen(true)}
          />
          <StandTakenNotice
            standId={stand.id}
            dateSlot={dateSlot}
            advice={t('checkIn.taken.blocked')}
          />
        </>
      ) : (
        <EmptyState
          glyph={StandGlyph}
          title={t('checkIn.empty.title')}
          message={
            requestedStand
              ? t('checkIn.stand.archived', {stand: requestedStand.name})
              : t('checkIn.empty.message')
          }
        />
      )}
      {isAvailable && (
        <>
          <StandOccupancyNotice stand={stand} dateSlot={dateSlot} />
          <NearbyHuntersNotice stand={stand} dateSlot={dateSlot} />
          <CheckOutTimeCard
            standId={stand.id}
            dateSlot={dateSlot}
            chosenMs={chosenCheckOutMs}
            onChange={setPickedTimeMs}
          />
          <LocationNotice />
        </>
      )}
      {isStandListOpen && (
        <StandOptionSheet
          dateSlot={dateSlot}
          selectedStandId={stand?.id}
          onSelect={id => onSelect({standId: id})}
          onClose={() => setIsStandListOpen(false)}
        />
      )}
    </Screen>
  );
}
