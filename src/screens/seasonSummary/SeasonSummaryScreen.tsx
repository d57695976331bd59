import {useMemo, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Screen} from '../../components/Screen';
import {SeasonChip} from '../../components/SeasonChip';
import {Skeleton} from '../../components/Skeleton';
import {
  computeSeasonSummary,
  filterBySubject,
} from '../../domain/seasonSummary';
import {useClub} from '../../hooks/useClubRecords';
import {useLogs} from '../../hooks/useLogs';
import {useSeasonFilter} from '../../hooks/useSeasons';
import type {ScreenProps} from '../../navigation/stack';
import {HistoryNotice} from '../insights/components/HistoryNotice';
import {EmptySummary} from './components/EmptySummary';
import {SubjectCard} from './components/SubjectCard';
import {SummaryCards} from './components/SummaryCards';
import {SummaryTotals} from './components/SummaryTotals';

export function SeasonSummaryScreen({
  route: {params},
}: ScreenProps<'SeasonSummary'>): ReactNode {
  const {t} = useTranslation('translation', {keyPrefix: 'seasonSummary'});
  const club = useClub();
  const clubLogs = useLogs();
  const logs = useMemo(
    () => clubLogs && filterBySubject(clubLogs, params),
    [clubLogs, params],
  );
  const {season, seasonLogs, selectSeason} = useSeasonFilter(
    logs,
    params.season,
  );
  const summary = useMemo(
    () =>
      seasonLogs.length > 0 ? computeSeasonSummary(seasonLogs, club) : null,
    [seasonLogs, club],
  );

  return (
    <Screen title={t('title')}>
      <SubjectCard
        subject={params}
        action={<SeasonChip season={season} onChange={selectSeason} />}>
        {summary && <SummaryTotals summary={summary} />}
        {logs && !summary && (
          <EmptySummary
            season={season}
            logs={logs}
            subject={params}
            onChangeSeason={selectSeason}
          />
        )}
      </SubjectCard>
      <HistoryNotice />
      {!logs && <Skeleton />}
      {summary && (
        <SummaryCards subject={params} season={season} summary={summary} />
      )}
    </Screen>
  );
}
