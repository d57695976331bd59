import type {ReactNode} from 'react';
import {Pressable, View} from 'react-native';
import {AppText} from '../../../components/AppText';
import {listBookableWeek} from '../../../domain/slots';
import {useSelectedSlot, useToday} from '../../../hooks/useClubTime';
import {formatDate} from '../../../i18n/dates';
import {selectSlot} from '../../../store/slotStore';

export function DayStrip(): ReactNode {
  const today = useToday();
  const selectedSlot = useSelectedSlot();
  return (
    <View role="radiogroup" className="flex-row">
      {listBookableWeek(selectedSlot.date, today).map(date => {
        const isSelected = date === selectedSlot.date;
        const color = isSelected ? 'on-ink' : 'foreground';
        return (
          <Pressable
            key={date}
            role="radio"
            aria-checked={isSelected}
            aria-label={formatDate(date, 'full')}
            onPress={() => selectSlot({...selectedSlot, date})}
            className={`flex-1 items-center rounded-[18px] py-2 active:opacity-70 ${isSelected ? 'bg-ink' : 'bg-transparent'}`}>
            <AppText variant="badge" color={color}>
              {formatDate(date, 'weekday')}
            </AppText>
            <AppText variant="heading" color={color}>
              {formatDate(date, 'day')}
            </AppText>
          </Pressable>
        );
      })}
    </View>
  );
}
