import Ranking from 'iconsax-react-nativejs/dist/cjs/Ranking';
import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Avatar} from '../../components/Avatar';
import {FloatingCard} from '../../components/FloatingCard';
import {ListRow} from '../../components/ListRow';
import {listFreeStands} from '../../domain/bookings';
import {useActiveStands} from '../../hooks/useClubRecords';
import {useSelectedSlot, useToday} from '../../hooks/useClubTime';
import {useSlotIndex} from '../../hooks/useSlotIndex';
import {formatSlotPhrase} from '../../i18n/dates';
import {BestBetsSheet} from './BestBetsSheet';

/** Renders with the map at launch, so only its sheet reads the logs. */
export function BestBetsCard(): ReactNode {
  const {t} = useTranslation('translation', {keyPrefix: 'bestBets'});
  const [isOpen, setIsOpen] = useState(false);
  const dateSlot = useSelectedSlot();
  const when = formatSlotPhrase(dateSlot, useToday());
  const freeStands = listFreeStands(
    useActiveStands(),
    useSlotIndex(),
    dateSlot,
  );
  return (
    <>
      <FloatingCard>
        <ListRow
          leading={<Avatar glyph={Ranking} tone="accent" />}
          title={t('title')}
          subtitle={t('freeStands', {count: freeStands.length, when})}
          onPress={() => setIsOpen(true)}
        />
      </FloatingCard>
      {isOpen && <BestBetsSheet onClose={() => setIsOpen(false)} />}
    </>
  );
}
