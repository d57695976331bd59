import Ranking from 'iconsax-react-nativejs/dist/cjs/Ranking';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../../components/Button';
import {Sheet} from '../../components/Sheet';
import {useActiveStands} from '../../hooks/useClubRecords';
import {useSelectedSlot, useToday} from '../../hooks/useClubTime';
import {formatSlot} from '../../i18n/dates';
import {ForecastCard} from './components/ForecastCard';
import {SunAndMoonCard} from './components/SunAndMoonCard';

interface ConditionsSheetProps {
  onOpenBestBets(): void;
  onClose(): void;
}

export function ConditionsSheet({
  onOpenBestBets,
  onClose,
}: ConditionsSheetProps): ReactNode {
  const {t} = useTranslation();
  const dateSlot = useSelectedSlot();
  const hasStands = useActiveStands().length > 0;
  return (
    <Sheet title={formatSlot(dateSlot, useToday())} onClose={onClose}>
      <ForecastCard dateSlot={dateSlot} />
      <SunAndMoonCard date={dateSlot.date} />
      {hasStands && (
        <Button
          label={t('bestBets.open')}
          glyph={Ranking}
          onPress={onOpenBestBets}
        />
      )}
    </Sheet>
  );
}
