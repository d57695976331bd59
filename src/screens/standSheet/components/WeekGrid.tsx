import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {AppText} from '../../../components/AppText';
import {SlotCell} from '../../../components/SlotCell';
import {getInitials} from '../../../domain/members';
import {
  hasSlotEnded,
  isSameSlot,
  listBookableWeek,
  SLOTS,
  type DateSlot,
} from '../../../domain/slots';
import {useMemberNames} from '../../../hooks/useClubRecords';
import {useCurrentSlot, useSelectedSlot} from '../../../hooks/useClubTime';
import {useSlotIndex} from '../../../hooks/useSlotIndex';
import {useSlotStatusText} from '../../../hooks/useSlotStatusText';
import {formatDate, formatSlot} from '../../../i18n/dates';
import {selectSlot} from '../../../store/slotStore';

export function WeekGrid({standId}: {standId: string}): ReactNode {
  const {t} = useTranslation();
  const currentSlot = useCurrentSlot();
  const selectedSlot = useSelectedSlot();
  const slotIndex = useSlotIndex();
  const getMemberName = useMemberNames();
  const formatStatus = useSlotStatusText();
  const dates = listBookableWeek(selectedSlot.date, currentSlot.date);

  function renderCell(dateSlot: DateSlot): ReactNode {
    const status = slotIndex.getSlotStatus(standId, dateSlot);
    const hasEnded = hasSlotEnded(dateSlot, currentSlot);
    const labels = {
      free: hasEnded ? '–' : '+',
      mine: t('common.you'),
      booked: getInitials(getMemberName(status.holderId)),
    };
    return (
      <SlotCell
        key={dateSlot.date}
        {...dateSlot}
        kind={status.kind}
        isPending={status.isPending}
        label={labels[status.kind]}
        accessibilityLabel={`${formatSlot(dateSlot, currentSlot.date)}, ${formatStatus(status)}`}
        hasEnded={hasEnded}
        isSelected={isSameSlot(dateSlot, selectedSlot)}
        onPress={selectSlot}
      />
    );
  }

  return (
    // Seven touch targets and the slot label need part of the gutter on a 360-point screen.
    <View className="w-full min-w-[336px] self-center">
      <View aria-hidden className="flex-row pl-7">
        {dates.map(date => (
          <View key={date} className="flex-1 items-center">
            <AppText variant="badge" color="muted" maxFontSizeMultiplier={1.3}>
              {formatDate(date, 'weekday')}
            </AppText>
            <AppText variant="label">{formatDate(date, 'day')}</AppText>
          </View>
        ))}
      </View>
      {SLOTS.map(slot => (
        <View key={slot} className="flex-row items-center">
          <AppText
            aria-hidden
            variant="badge"
            color="muted"
            maxFontSizeMultiplier={1.1}
            className="w-7">
            {t(`slots.short.${slot}`)}
          </AppText>
          {dates.map(date => renderCell({date, slot}))}
        </View>
      ))}
    </View>
  );
}
