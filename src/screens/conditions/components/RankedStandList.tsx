import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {AppText} from '../../../components/AppText';
import {Button} from '../../../components/Button';
import {EmptyState} from '../../../components/EmptyState';
import {StandGlyph} from '../../../components/glyphs';
import {Notice} from '../../../components/Notice';
import {PagedRows} from '../../../components/PagedRows';
import {Skeleton} from '../../../components/Skeleton';
import {hasMinSampleSize, MIN_SAMPLE_SIZE} from '../../../domain/huntCounts';
import type {DateSlot} from '../../../domain/slots';
import {useWindFromDeg} from '../../../hooks/useForecast';
import {useRankedStands} from '../../../hooks/useRankedStands';
import {RankedStandActions} from './RankedStandActions';
import {RankedStandCard} from './RankedStandCard';

interface RankedStandListProps {
  dateSlot: DateSlot;
  onLeave(): void;
}

export function RankedStandList({
  dateSlot,
  onLeave,
}: RankedStandListProps): ReactNode {
  const {t} = useTranslation('translation', {keyPrefix: 'bestBets'});
  const rankedStands = useRankedStands(dateSlot);
  const hasWind = useWindFromDeg(dateSlot) !== null;
  const [selectedStandId, setSelectedStandId] = useState<string>();

  if (!rankedStands) {
    return <Skeleton />;
  }
  if (rankedStands.length === 0) {
    return (
      <EmptyState
        glyph={StandGlyph}
        title={t('noneFree.title')}
        message={t('noneFree.message')}>
        <Button label={t('noneFree.action')} onPress={onLeave} />
      </EmptyState>
    );
  }

  const expandedStandId = selectedStandId ?? rankedStands[0].stand.id;
  const missingDataMessages = [
    !rankedStands.some(({slotCounts}) => hasMinSampleSize(slotCounts)) &&
      t(`noRates.${dateSlot.slot}`, {min: MIN_SAMPLE_SIZE}),
    !rankedStands.some(({windRating}) => windRating) &&
      t(hasWind ? 'noPreferredWinds' : 'noWind'),
  ].filter(Boolean);

  return (
    <>
      {missingDataMessages.length > 0 && (
        <Notice tone="neutral" message={missingDataMessages.join(' ')} />
      )}
      <PagedRows rows={rankedStands}>
        {(rankedStand, index) => {
          const {stand} = rankedStand;
          return (
            <RankedStandCard
              key={stand.id}
              rank={index + 1}
              rankedStand={rankedStand}
              slot={dateSlot.slot}
              isExpanded={stand.id === expandedStandId}
              onPress={() => setSelectedStandId(stand.id)}>
              <RankedStandActions
                stand={stand}
                dateSlot={dateSlot}
                onLeave={onLeave}
              />
            </RankedStandCard>
          );
        }}
      </PagedRows>
      <AppText variant="caption" color="muted" className="text-center">
        {t('method')}
      </AppText>
    </>
  );
}
