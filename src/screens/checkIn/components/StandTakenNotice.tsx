import Danger from 'iconsax-react-nativejs/dist/cjs/Danger';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Notice} from '../../../components/Notice';
import type {DateSlot} from '../../../domain/slots';
import {useMemberNames} from '../../../hooks/useClubRecords';
import {useToday} from '../../../hooks/useClubTime';
import {useSlotIndex} from '../../../hooks/useSlotIndex';
import {formatSlotPhrase} from '../../../i18n/dates';

interface StandTakenNoticeProps {
  standId: string;
  dateSlot: DateSlot;
  advice: string;
}

/** Shown while another member holds the stand in `dateSlot`. */
export function StandTakenNotice({
  standId,
  dateSlot,
  advice,
}: StandTakenNoticeProps): ReactNode {
  const {t} = useTranslation('translation', {keyPrefix: 'checkIn.taken'});
  const status = useSlotIndex().getSlotStatus(standId, dateSlot);
  const name = useMemberNames()(status.holderId);
  const when = formatSlotPhrase(dateSlot, useToday());
  return (
    status.kind === 'booked' && (
      <Notice
        tone="danger"
        glyph={Danger}
        title={t(status.openCheckIn ? 'onStand' : 'booked', {name, when})}
        message={advice}
      />
    )
  );
}
