import Danger from 'iconsax-react-nativejs/dist/cjs/Danger';
import Location from 'iconsax-react-nativejs/dist/cjs/Location';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Notice} from '../../components/Notice';
import {getCheckInStatus} from '../../domain/checkIns';
import type {CheckIn, Stand} from '../../domain/records';
import {isSameSlot, type DateSlot} from '../../domain/slots';
import {useCurrentUser} from '../../hooks/contexts';
import {useUnresolvedCheckIns} from '../../hooks/useCheckIns';
import {useMemberNames} from '../../hooks/useClubRecords';
import {useCurrentTimeMs} from '../../hooks/useClubTime';
import {useInstantText} from '../../hooks/useInstantText';

function OccupantNotice({
  checkIn,
  dateSlot,
}: {
  checkIn: CheckIn;
  dateSlot: DateSlot;
}): ReactNode {
  const {t} = useTranslation('translation', {keyPrefix: 'checkIn.occupancy'});
  const subject = useCurrentUser().id === checkIn.userId ? 'own' : 'other';
  const status = getCheckInStatus(checkIn, useCurrentTimeMs());
  const message = t(`${subject}.${status}`, {
    name: useMemberNames()(checkIn.userId),
    time: useInstantText()(checkIn.expectedCheckOutAt),
  });

  if (checkIn.endedAt !== null && subject === 'other') {
    return <Notice glyph={Danger} title={t('title')} message={message} />;
  }
  // In the check-in's own slot, the stand already shows as taken.
  const isExpected = isSameSlot(checkIn, dateSlot) && status === 'onStand';
  return (
    <Notice
      glyph={Location}
      tone={isExpected ? 'neutral' : 'warning'}
      message={message}
    />
  );
}

export function StandOccupancyNotice({
  stand,
  dateSlot,
  excludedUserId,
}: {
  stand: Stand;
  dateSlot: DateSlot;
  excludedUserId?: string;
}): ReactNode {
  return useUnresolvedCheckIns()
    .filter(
      ({standId, userId}) => standId === stand.id && userId !== excludedUserId,
    )
    .map(checkIn => (
      <OccupantNotice key={checkIn.id} checkIn={checkIn} dateSlot={dateSlot} />
    ));
}
