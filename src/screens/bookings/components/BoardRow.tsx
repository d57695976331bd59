import {memo, useCallback, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {AppText} from '../../../components/AppText';
import {SlotCell} from '../../../components/SlotCell';
import {abbreviateName} from '../../../domain/members';
import type {Slot, Stand} from '../../../domain/records';
import {hasSlotEnded, SLOTS, type DateSlot} from '../../../domain/slots';
import type {SlotIndex} from '../../../domain/slotStatus';
import {useMemberNames} from '../../../hooks/useClubRecords';
import {useSlotStatusText} from '../../../hooks/useSlotStatusText';

export const SLOT_COLUMNS_CLASS = 'w-[58%] flex-row';

interface BoardRowProps {
  stand: Stand;
  date: string;
  currentSlot: DateSlot;
  slotIndex: SlotIndex;
  onOpenSlot(standId: string, dateSlot: DateSlot): void;
}

const StandLabel = memo(({stand}: {stand: Stand}): ReactNode => {
  const {t} = useTranslation();
  return (
    <View className="flex-1 pr-2">
      <AppText variant="strong" numberOfLines={2}>
        {stand.name}
      </AppText>
      <AppText variant="caption" color="muted">
        {t(`standTypes.${stand.type}`)}
      </AppText>
    </View>
  );
});

export function BoardRow({
  stand,
  date,
  currentSlot,
  slotIndex,
  onOpenSlot,
}: BoardRowProps): ReactNode {
  const {t} = useTranslation();
  const getMemberName = useMemberNames();
  const formatStatus = useSlotStatusText();
  const openSlot = useCallback(
    (dateSlot: DateSlot) => onOpenSlot(stand.id, dateSlot),
    [onOpenSlot, stand.id],
  );

  function renderCell(slot: Slot): ReactNode {
    const status = slotIndex.getSlotStatus(stand.id, {date, slot});
    const hasEnded = hasSlotEnded({date, slot}, currentSlot);
    const labels = {
      free: hasEnded ? '–' : t('bookings.free'),
      mine: t('common.you'),
      booked: abbreviateName(getMemberName(status.holderId)),
    };
    return (
      <SlotCell
        key={slot}
        date={date}
        slot={slot}
        kind={status.kind}
        isPending={status.isPending}
        label={`${status.openCheckIn ? '• ' : ''}${labels[status.kind]}`}
        accessibilityLabel={`${stand.name}, ${t(`slots.long.${slot}`)}, ${formatStatus(status)}`}
        hasEnded={hasEnded}
        onPress={openSlot}
      />
    );
  }

  return (
    <View className="flex-row items-center py-0.5">
      <StandLabel stand={stand} />
      <View className={SLOT_COLUMNS_CLASS}>{SLOTS.map(renderCell)}</View>
    </View>
  );
}
