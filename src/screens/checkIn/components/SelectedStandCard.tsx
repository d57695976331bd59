import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {AppText} from '../../../components/AppText';
import {Avatar} from '../../../components/Avatar';
import {ListCard} from '../../../components/Card';
import {StandGlyph} from '../../../components/glyphs';
import {ListRow} from '../../../components/ListRow';
import type {Stand} from '../../../domain/records';
import type {DateSlot} from '../../../domain/slots';
import {useToday} from '../../../hooks/useClubTime';
import {useSlotIndex} from '../../../hooks/useSlotIndex';
import {formatSlotPhrase} from '../../../i18n/dates';
import {useIsAllDay} from '../hooks/useIsAllDay';
import {CompanionsRow} from './CompanionsRow';

interface SelectedStandCardProps {
  stand: Stand;
  dateSlot: DateSlot;
  onPress(): void;
}

export function SelectedStandCard({
  stand,
  dateSlot,
  onPress,
}: SelectedStandCardProps): ReactNode {
  const {t} = useTranslation('translation', {keyPrefix: 'checkIn.stand'});
  const {kind, booking} = useSlotIndex().getSlotStatus(stand.id, dateSlot);
  const when = formatSlotPhrase(dateSlot, useToday());
  const subtitleKeys = {
    free: 'walkUp',
    booked: 'booked',
    mine: useIsAllDay(stand.id, dateSlot) ? 'allDay' : 'mine',
  } as const;

  return (
    <ListCard>
      <ListRow
        title={stand.name}
        subtitle={t(subtitleKeys[kind], {when})}
        leading={<Avatar glyph={StandGlyph} tone={kind} />}
        trailing={
          <AppText variant="strong" color="link">
            {t('change')}
          </AppText>
        }
        onPress={onPress}
      />
      {kind === 'mine' && booking && <CompanionsRow booking={booking} />}
    </ListCard>
  );
}
