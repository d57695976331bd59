import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Pressable, View} from 'react-native';
import {AppText} from '../../../components/AppText';
import {FLOATING_SURFACE_CLASS} from '../../../components/FloatingCard';
import {ChevronLeftGlyph, ChevronRightGlyph} from '../../../components/glyphs';
import {IconButton} from '../../../components/IconButton';
import {SegmentedControl} from '../../../components/SegmentedControl';
import {
  addDays,
  getLastBookableDate,
  hasSlotEnded,
  SLOTS,
} from '../../../domain/slots';
import {useCurrentSlot, useSelectedSlot} from '../../../hooks/useClubTime';
import {formatDayAndDate} from '../../../i18n/dates';
import {selectSlot} from '../../../store/slotStore';
import {CalendarSheet} from '../../bookings/CalendarSheet';

export function SlotSelector(): ReactNode {
  const {t} = useTranslation();
  const [isCalendarOpen, setIsCalendarOpen] = useState(false);
  const currentSlot = useCurrentSlot();
  const {date, slot} = useSelectedSlot();
  const today = currentSlot.date;

  return (
    <View
      className={`flex-row items-center rounded-full p-[3px] ${FLOATING_SURFACE_CLASS}`}>
      <IconButton
        variant="plain"
        glyph={ChevronLeftGlyph}
        label={t('map.previousDay')}
        isDisabled={date <= today}
        onPress={() => selectSlot({date: addDays(date, -1), slot})}
      />
      <Pressable
        role="button"
        accessibilityHint={t('bookings.chooseDay')}
        onPress={() => setIsCalendarOpen(true)}
        className="min-h-touch flex-1 items-center justify-center active:opacity-70">
        <AppText
          variant="heading"
          numberOfLines={1}
          maxFontSizeMultiplier={1.1}>
          {formatDayAndDate(date, today)}
        </AppText>
      </Pressable>
      <IconButton
        variant="plain"
        glyph={ChevronRightGlyph}
        label={t('map.nextDay')}
        isDisabled={date >= getLastBookableDate(today)}
        onPress={() => selectSlot({date: addDays(date, 1), slot})}
      />
      <SegmentedControl
        isEmbedded
        label={t('map.slot')}
        options={SLOTS.map(value => ({
          value,
          label: t(`slots.short.${value}`),
          isDisabled: hasSlotEnded({date, slot: value}, currentSlot),
        }))}
        value={slot}
        onChange={value => selectSlot({date, slot: value})}
      />
      {isCalendarOpen && (
        <CalendarSheet onClose={() => setIsCalendarOpen(false)} />
      )}
    </View>
  );
}
