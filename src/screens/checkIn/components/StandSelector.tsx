import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {AppText} from '../../../components/AppText';
import {Avatar} from '../../../components/Avatar';
import {ListCard} from '../../../components/Card';
import {StandGlyph} from '../../../components/glyphs';
import {ListRow} from '../../../components/ListRow';
import {OptionSheet} from '../../../components/OptionSheet';
import type {Stand} from '../../../domain/records';
import type {DateSlot} from '../../../domain/slots';
import {useActiveStands, useMemberNames} from '../../../hooks/useClubRecords';
import {useSlotIndex} from '../../../hooks/useSlotIndex';
import {formatSlotPhrase} from '../../../i18n/dates';
import {NoStandsState} from '../../bookings/components/NoStandsState';
import {CompanionsRow} from './CompanionsRow';

interface StandSelectorProps {
  stand?: Stand;
  /** One of today's slots. */
  dateSlot: DateSlot;
  onSelect(standId: string): void;
}

export function StandSelector({
  stand,
  dateSlot,
  onSelect,
}: StandSelectorProps): ReactNode {
  const {t} = useTranslation('translation', {keyPrefix: 'checkIn.stand'});
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const stands = useActiveStands();
  const slotIndex = useSlotIndex();
  const getMemberName = useMemberNames();
  const when = formatSlotPhrase(dateSlot, dateSlot.date);
  const status = stand && slotIndex.getSlotStatus(stand.id, dateSlot);

  function describeStand({id}: Stand): string {
    const {kind, holderId} = slotIndex.getSlotStatus(id, dateSlot);
    return t(kind, {name: getMemberName(holderId), when});
  }

  if (stands.length === 0) {
    return <NoStandsState />;
  }
  return (
    <ListCard>
      <ListRow
        title={stand?.name ?? t('choose')}
        subtitle={
          status?.kind === 'free'
            ? t('walkUp', {when})
            : stand && describeStand(stand)
        }
        leading={<Avatar glyph={StandGlyph} tone={status?.kind} />}
        trailing={
          stand && (
            <AppText variant="strong" color="link">
              {t('change')}
            </AppText>
          )
        }
        onPress={() => setIsSheetOpen(true)}
      />
      {status?.kind === 'mine' && status.booking && (
        <CompanionsRow booking={status.booking} />
      )}
      {isSheetOpen && (
        <OptionSheet
          title={t('choose')}
          options={stands.map(option => ({
            value: option.id,
            label: option.name,
            description: describeStand(option),
          }))}
          selectedValue={stand?.id}
          onSelect={onSelect}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </ListCard>
  );
}
