import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {SectionHeader} from '../../../components/SectionHeader';
import type {
  SeasonSummary,
  SummarySubject,
} from '../../../domain/seasonSummary';
import {HourChart} from '../../insights/charts/HourChart';
import {StandRateChart} from '../../insights/charts/StandRateChart';
import {WindChart} from '../../insights/charts/WindChart';
import {PhotoStrip} from '../../photos/PhotoStrip';
import {BestSlotChart} from './BestSlotChart';
import {HarvestList} from './HarvestList';
import {SpeciesChart} from './SpeciesChart';

interface SummaryCardsProps {
  subject: SummarySubject;
  season: number;
  summary: SeasonSummary;
}

export function SummaryCards({
  subject,
  season,
  summary,
}: SummaryCardsProps): ReactNode {
  const {t} = useTranslation('translation', {keyPrefix: 'seasonSummary'});
  const {photos, harvests, totals} = summary;
  const hasSightings = totals.sightingCount > 0;
  return (
    <>
      {photos.length > 0 && (
        <>
          <SectionHeader title={t('photos')} />
          {/* Without a parent of its own, the list grows into the screen's unused height. */}
          <View>
            <PhotoStrip photos={photos} />
          </View>
        </>
      )}
      <BestSlotChart summary={summary} />
      {hasSightings && <SpeciesChart summary={summary} />}
      {subject.standId && hasSightings && (
        <>
          <WindChart insights={summary} />
          <HourChart insights={summary} />
        </>
      )}
      {subject.userId && <StandRateChart insights={summary} season={season} />}
      {harvests.length > 0 && (
        <>
          <SectionHeader title={t('harvests')} />
          <HarvestList subject={subject} harvests={harvests} />
        </>
      )}
    </>
  );
}
