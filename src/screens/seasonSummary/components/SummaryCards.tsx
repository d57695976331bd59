import {useMemo, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {SectionHeader} from '../../../components/SectionHeader';
import type {HuntLog} from '../../../domain/records';
import {
  computeSeasonSummary,
  type SummarySubject,
} from '../../../domain/seasonSummary';
import {useClub} from '../../../hooks/useClubRecords';
import {StandRateChart} from '../../insights/charts/StandRateChart';
import {WindChart} from '../../insights/charts/WindChart';
import {TotalTiles} from '../../insights/components/TotalTiles';
import {PhotoStrip} from '../../photos/PhotoStrip';
import {BestSlotChart} from './BestSlotChart';
import {HarvestList} from './HarvestList';
import {SpeciesChart} from './SpeciesChart';

interface SummaryCardsProps {
  subject: SummarySubject;
  season: number;
  seasonLogs: HuntLog[];
}

export function SummaryCards({
  subject,
  season,
  seasonLogs,
}: SummaryCardsProps): ReactNode {
  const {t} = useTranslation('translation', {keyPrefix: 'seasonSummary'});
  const {units, timezone} = useClub();
  const summary = useMemo(
    () => computeSeasonSummary(seasonLogs, {units, timezone}),
    [seasonLogs, units, timezone],
  );
  const {huntCount, sightingCount, harvestCount} = summary.totals;

  return (
    <>
      <View className="gap-2">
        <TotalTiles hunts={huntCount} hours={summary.durationHours} />
        <TotalTiles seen={sightingCount} harvests={harvestCount} />
      </View>
      {summary.photos.length > 0 && (
        <>
          <SectionHeader title={t('photos')} />
          <PhotoStrip photos={summary.photos} />
        </>
      )}
      <BestSlotChart summary={summary} />
      {sightingCount > 0 && <SpeciesChart summary={summary} />}
      {subject.standId ? (
        <WindChart insights={summary} />
      ) : (
        <StandRateChart insights={summary} season={season} />
      )}
      {harvestCount > 0 && (
        <>
          <SectionHeader title={t('harvests')} />
          <HarvestList subject={subject} harvests={summary.harvests} />
        </>
      )}
    </>
  );
}
