import {Fragment, useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Avatar} from '../../components/Avatar';
import {Chip} from '../../components/Chip';
import {StandGlyph} from '../../components/glyphs';
import {LinkButton} from '../../components/LinkButton';
import {ListRow} from '../../components/ListRow';
import {Notice} from '../../components/Notice';
import {SectionHeader} from '../../components/SectionHeader';
import {canBookAllDay, listFreeStands} from '../../domain/bookings';
import {getLastBookableDate, hasSlotEnded} from '../../domain/slots';
import {useBookStand, type BookingRequest} from '../../hooks/useBookings';
import {useActiveStands} from '../../hooks/useClubRecords';
import {useCurrentSlot} from '../../hooks/useClubTime';
import {useSlotIndex} from '../../hooks/useSlotIndex';
import {NearbyHuntersNotice} from '../checkIn/NearbyHuntersNotice';
import {StandOccupancyNotice} from '../checkIn/StandOccupancyNotice';

const INITIAL_ROW_COUNT = 3;
const PAGE_SIZE = 20;

interface FreeStandOffersProps extends Pick<BookingRequest, 'date' | 'slot'> {
  onBooked(standId: string): void;
}

/** Lists the stands that can be booked in place of a rejected booking. */
export function FreeStandOffers({
  date,
  slot,
  onBooked,
}: FreeStandOffersProps): ReactNode {
  const {t} = useTranslation();
  const [rowCount, setRowCount] = useState(INITIAL_ROW_COUNT);
  const stands = useActiveStands();
  const slotIndex = useSlotIndex();
  const currentSlot = useCurrentSlot();
  const {mutate: bookStand} = useBookStand();

  const firstSlot = {date, slot: slot === 'allDay' ? 'am' : slot};
  if (
    hasSlotEnded(firstSlot, currentSlot) ||
    date > getLastBookableDate(currentSlot.date)
  ) {
    return null;
  }
  const freeStands =
    slot === 'allDay'
      ? stands.filter(stand =>
          canBookAllDay(slotIndex, stand.id, date, currentSlot),
        )
      : listFreeStands(stands, slotIndex, firstSlot);
  if (freeStands.length === 0) {
    return <Notice tone="neutral" message={t('bookings.offers.none')} />;
  }
  const movedBooking = slotIndex.findOwnBooking(firstSlot);
  const actionLabel = t(
    movedBooking ? 'standSheet.move' : 'bookings.offers.book',
  );

  return (
    <>
      <SectionHeader title={t('bookings.offers.title')} />
      <View>
        {freeStands.slice(0, rowCount).map(stand => (
          <Fragment key={stand.id}>
            <ListRow
              title={stand.name}
              subtitle={t(`standTypes.${stand.type}`)}
              leading={<Avatar glyph={StandGlyph} tone="free" />}
              trailing={
                <Chip
                  label={actionLabel}
                  accessibilityLabel={`${actionLabel}: ${stand.name}`}
                  onPress={() =>
                    bookStand(
                      {standId: stand.id, date, slot, movedBooking},
                      {onSuccess: () => onBooked(stand.id)},
                    )
                  }
                />
              }
            />
            <StandOccupancyNotice stand={stand} dateSlot={firstSlot} />
            <NearbyHuntersNotice stand={stand} dateSlot={firstSlot} />
          </Fragment>
        ))}
        {freeStands.length > rowCount && (
          <LinkButton
            label={t('common.showMore')}
            onPress={() => setRowCount(rowCount + PAGE_SIZE)}
          />
        )}
      </View>
    </>
  );
}
