import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {OptionSheet} from '../../../components/OptionSheet';
import {groupBy} from '../../../domain/collections';
import type {DateSlot} from '../../../domain/slots';
import {useActiveStands} from '../../../hooks/useClubRecords';
import {useToday} from '../../../hooks/useClubTime';
import {useSlotIndex} from '../../../hooks/useSlotIndex';
import {formatSlotPhrase} from '../../../i18n/dates';

const STATUS_ORDER = ['mine', 'free', 'booked'] as const;

interface StandOptionSheetProps {
  dateSlot: DateSlot;
  selectedStandId?: string;
  onSelect(standId: string): void;
  onClose(): void;
}

export function StandOptionSheet({
  dateSlot,
  selectedStandId,
  ...sheetProps
}: StandOptionSheetProps): ReactNode {
  const {t} = useTranslation('translation', {keyPrefix: 'checkIn.stand'});
  const slotIndex = useSlotIndex();
  const when = formatSlotPhrase(dateSlot, useToday());
  const standsByStatus = groupBy(
    useActiveStands(),
    stand => slotIndex.getSlotStatus(stand.id, dateSlot).kind,
  );
  const options = STATUS_ORDER.flatMap(status => {
    const description = t(status, {when});
    const stands = standsByStatus.get(status) ?? [];
    return stands.map(({id, name}) => ({value: id, label: name, description}));
  });

  return (
    <OptionSheet
      title={t('choose')}
      options={options}
      selectedValue={selectedStandId}
      {...sheetProps}
    />
  );
}
