import {useNavigation} from '@react-navigation/native';
import Clock from 'iconsax-react-nativejs/dist/cjs/Clock';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Notice, NoticeAction} from '../../../components/Notice';
import {isDue} from '../../../domain/checkIns';
import type {CheckIn} from '../../../domain/records';
import {useBookStand} from '../../../hooks/useBookings';
import {useMemberNames} from '../../../hooks/useClubRecords';
import {useCurrentSlot} from '../../../hooks/useClubTime';
import {useSlotIndex} from '../../../hooks/useSlotIndex';

/** Shown to a morning hunter who plans to stay past noon without holding the afternoon. */
export function AfternoonNotice({checkIn}: {checkIn: CheckIn}): ReactNode {
  const {t} = useTranslation('translation', {keyPrefix: 'checkIn.afternoon'});
  const navigation = useNavigation();
  const {mutate: bookStand} = useBookStand();
  const slotIndex = useSlotIndex();
  const isMorning = useCurrentSlot().slot === 'am';
  const afternoon = {date: checkIn.date, slot: 'pm'} as const;
  const {kind, holderId} = slotIndex.getSlotStatus(checkIn.standId, afternoon);
  const name = useMemberNames()(holderId);

  const isStayingPastNoon =
    checkIn.slot === 'am' && !isDue(checkIn, Date.parse(checkIn.closesAt));
  if (!isStayingPastNoon || kind === 'mine') {
    return null;
  }
  if (kind === 'booked') {
    // From noon, `StandTakenNotice` reports the holder.
    return isMorning && <Notice glyph={Clock} message={t('booked', {name})} />;
  }
  const {standId} = checkIn;
  // A booking made after noon would not reopen the check-in, which has closed.
  const action = isMorning
    ? {label: t('book'), onPress: () => bookStand({...afternoon, standId})}
    : {
        label: t('checkIn'),
        onPress: () => navigation.navigate('CheckIn', {standId}),
      };
  return (
    <Notice glyph={Clock} message={t('free')}>
      {!slotIndex.findOwnBooking(afternoon) && <NoticeAction {...action} />}
    </Notice>
  );
}
