import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Card} from '../../../components/Card';
import {Chip} from '../../../components/Chip';
import {SectionHeader} from '../../../components/SectionHeader';
import {predictCheckOutMs} from '../../../domain/checkInProjection';
import {
  getSlotEndMs,
  serializeInstant,
  SLOTS,
  type DateSlot,
} from '../../../domain/slots';
import {useCurrentUser} from '../../../hooks/contexts';
import {useClub, useClubRecords} from '../../../hooks/useClubRecords';
import {useCurrentTimeMs} from '../../../hooks/useClubTime';
import {CheckOutTimePicker} from './CheckOutTimePicker';

interface CheckOutTimeCardProps {
  standId: string;
  dateSlot: DateSlot;
  /** Null selects the default time. */
  chosenMs: number | null;
  onChange(chosenMs: number | null): void;
}

export function CheckOutTimeCard({
  standId,
  dateSlot,
  chosenMs,
  onChange,
}: CheckOutTimeCardProps): ReactNode {
  const {t} = useTranslation('translation', {keyPrefix: 'checkIn.time'});
  const club = useClub();
  const bookings = useClubRecords('bookings');
  const stands = useClubRecords('stands');
  const userId = useCurrentUser().id;
  const startedAt = serializeInstant(useCurrentTimeMs());
  const defaultMs = predictCheckOutMs(
    {...dateSlot, standId, startedAt, userId},
    {bookings, club, stands},
  );
  const endingSlot = SLOTS.find(
    slot => getSlotEndMs({...dateSlot, slot}, club.timezone) === defaultMs,
  );

  return (
    <Card>
      <SectionHeader title={t('title')} />
      <CheckOutTimePicker valueMs={chosenMs ?? defaultMs} onChange={onChange}>
        <Chip
          label={t(`defaults.${endingSlot ?? 'sunset'}`)}
          isSelected={chosenMs === null}
          onPress={() => onChange(null)}
        />
      </CheckOutTimePicker>
    </Card>
  );
}
