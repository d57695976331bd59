import Radar from 'iconsax-react-nativejs/dist/cjs/Radar2';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Notice} from '../../components/Notice';
import type {Stand} from '../../domain/records';
import type {DateSlot} from '../../domain/slots';
import {useClub, useMemberNames} from '../../hooks/useClubRecords';
import {useToday} from '../../hooks/useClubTime';
import {useNearbyHunters} from '../../hooks/useNearbyHunters';
import {formatSlotPhrase} from '../../i18n/dates';
import {formatDistance} from '../../i18n/measures';
import {useIsAllDay} from './hooks/useIsAllDay';

interface NearbyHuntersNoticeProps {
  stand: Stand;
  dateSlot: DateSlot;
}

function SlotNotice({stand, dateSlot}: NearbyHuntersNoticeProps): ReactNode {
  const {t} = useTranslation();
  const {units} = useClub();
  const getMemberName = useMemberNames();
  const when = formatSlotPhrase(dateSlot, useToday());
  const lines = useNearbyHunters(stand, dateSlot).map(hunter =>
    t(`nearby.${hunter.presence}`, {
      name: getMemberName(hunter.userId),
      stand: hunter.stand.name,
      direction: t(`directions.${hunter.direction}`),
      distance: formatDistance(hunter.distanceMeters, units),
    }),
  );

  return (
    lines.length > 0 && (
      <Notice
        glyph={Radar}
        title={t('nearby.title', {count: lines.length, when})}
        message={lines.join('\n')}
      />
    )
  );
}

export function NearbyHuntersNotice({
  stand,
  dateSlot,
}: NearbyHuntersNoticeProps): ReactNode {
  const isAllDay = useIsAllDay(stand.id, dateSlot);
  return (
    <>
      <SlotNotice stand={stand} dateSlot={dateSlot} />
      {isAllDay && (
        <SlotNotice
          stand={stand}
          dateSlot={{date: dateSlot.date, slot: 'pm'}}
        />
      )}
    </>
  );
}
