import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Pressable, View} from 'react-native';
import {AppText} from '../../components/AppText';
import {MonthPager} from '../../components/MonthPager';
import {Sheet, SheetTitle} from '../../components/Sheet';
import {addMonths, getMonth, listMonthWeeks} from '../../domain/calendar';
import {getLastBookableDate} from '../../domain/slots';
import {useUpcomingBookings} from '../../hooks/useBookings';
import {useSelectedSlot, useToday} from '../../hooks/useClubTime';
import {formatDate} from '../../i18n/dates';
import {selectSlot} from '../../store/slotStore';

interface DayCellProps {
  date: string;
  isBookable: boolean;
  isSelected: boolean;
  hasOwnBooking: boolean;
  onPress(): void;
}

function DayCell({
  date,
  isBookable,
  isSelected,
  hasOwnBooking,
  onPress,
}: DayCellProps): ReactNode {
  const unselectedColor = hasOwnBooking ? 'mine' : 'foreground';
  const unselectedFillClass = hasOwnBooking ? 'bg-mine/15' : 'bg-transparent';
  return (
    <Pressable
      role="radio"
      aria-checked={isSelected}
      aria-label={formatDate(date, 'full')}
      disabled={!isBookable}
      onPress={onPress}
      className={`flex-1 p-0.5 active:opacity-70 ${isBookable ? '' : 'opacity-30'}`}>
      <View
        className={`min-h-touch items-center justify-center rounded-[14px] ${isSelected ? 'bg-ink' : unselectedFillClass}`}>
        <AppText
          variant="strong"
          color={isSelected ? 'on-ink' : unselectedColor}>
          {formatDate(date, 'day')}
        </AppText>
      </View>
    </Pressable>
  );
}

/** Selects any date of the booking window. The user's booked days are tinted. */
export function CalendarSheet({onClose}: {onClose(): void}): ReactNode {
  const {t} = useTranslation('translation', {keyPrefix: 'bookings'});
  const today = useToday();
  const selectedSlot = useSelectedSlot();
  const bookedDates = new Set(
    useUpcomingBookings().map(booking => booking.date),
  );
  const [month, setMonth] = useState(getMonth(selectedSlot.date));
  const lastDate = getLastBookableDate(today);
  const weeks = listMonthWeeks(month);

  function renderDay(date: string): ReactNode {
    return getMonth(date) === month ? (
      <DayCell
        key={date}
        date={date}
        isBookable={today <= date && date <= lastDate}
        isSelected={date === selectedSlot.date}
        hasOwnBooking={bookedDates.has(date)}
        onPress={() => {
          selectSlot({...selectedSlot, date});
          onClose();
        }}
      />
    ) : (
      <View key={date} className="flex-1 p-0.5" />
    );
  }

  const header = (
    <MonthPager
      hasPrevious={month > getMonth(today)}
      hasNext={month < getMonth(lastDate)}
      onStep={monthCount => setMonth(addMonths(month, monthCount))}>
      <SheetTitle title={formatDate(month, 'monthYear')} />
    </MonthPager>
  );

  return (
    <Sheet title={t('chooseDay')} header={header} onClose={onClose}>
      <View aria-hidden className="flex-row">
        {weeks[0].map(date => (
          <AppText
            key={date}
            variant="badge"
            color="muted"
            className="flex-1 text-center">
            {formatDate(date, 'weekday')}
          </AppText>
        ))}
      </View>
      <View role="radiogroup" className="min-h-72">
        {weeks.map(week => (
          <View key={week[0]} className="flex-row">
            {week.map(renderDay)}
          </View>
        ))}
      </View>
    </Sheet>
  );
}
