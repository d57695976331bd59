import Calendar from 'iconsax-react-nativejs/dist/cjs/Calendar';
import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {AppText} from '../../../components/AppText';
import {Avatar} from '../../../components/Avatar';
import {Badge, PendingBadge} from '../../../components/Badge';
import {ListCard} from '../../../components/Card';
import {ExpandButton} from '../../../components/ExpandButton';
import {ListRow} from '../../../components/ListRow';
import type {DateSlot} from '../../../domain/slots';
import {useUpcomingBookings} from '../../../hooks/useBookings';
import {useStandNames} from '../../../hooks/useClubRecords';
import {useToday} from '../../../hooks/useClubTime';
import {formatDate, formatSlot} from '../../../i18n/dates';
import {joinDetails} from '../../../i18n/text';

const COLLAPSED_ROW_COUNT = 2;

export function UpcomingBookings({
  onOpenSlot,
}: {
  onOpenSlot(standId: string, dateSlot: DateSlot): void;
}): ReactNode {
  const {t} = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  const bookings = useUpcomingBookings();
  const getStandName = useStandNames();
  const today = useToday();

  return (
    <ListCard>
      {bookings.length === 0 && (
        <ListRow
          title={t('bookings.none')}
          subtitle={t('bookings.noneHint')}
          leading={<Avatar glyph={Calendar} />}
        />
      )}
      {(isExpanded ? bookings : bookings.slice(0, COLLAPSED_ROW_COUNT)).map(
        booking => (
          <ListRow
            key={booking.id}
            title={getStandName(booking.standId)}
            subtitle={joinDetails([
              formatSlot(booking, today),
              ...booking.companions,
            ])}
            leading={
              <View
                aria-hidden
                className="h-touch w-touch items-center justify-center rounded-[14px] bg-mine/15">
                <AppText variant="heading" color="mine">
                  {formatDate(booking.date, 'day')}
                </AppText>
              </View>
            }
            trailing={
              booking.isPending ? (
                <PendingBadge />
              ) : (
                <Badge label={t('bookings.booked')} tone="mine" />
              )
            }
            onPress={() => onOpenSlot(booking.standId, booking)}
          />
        ),
      )}
      {bookings.length > COLLAPSED_ROW_COUNT && (
        <ExpandButton
          isExpanded={isExpanded}
          rowCount={bookings.length}
          onChange={setIsExpanded}
        />
      )}
    </ListCard>
  );
}
