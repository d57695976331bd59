import {useMemo, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Screen} from '../../components/Screen';
import {SeasonChip} from '../../components/SeasonChip';
import {Skeleton} from '../../components/Skeleton';
import {useLogs} from '../../hooks/useLogs';
import {useSeasonFilter} from '../../hooks/useSeasons';
import type {ScreenProps} from '../../navigation/stack';
import {EmptySeason} from '../insights/components/EmptySeason';
import {HistoryNotice} from '../insights/components/HistoryNotice';
import {SubjectHeader} from './components/SubjectHeader';
import {SummaryCards} from './components/SummaryCards';

export function SeasonSummaryScreen({
  route: {params},
}: ScreenProps<'SeasonSummary'>): ReactNode {
  const {t} = useTranslation('translation', {keyPrefix: 'seasonSummary'});
  const {standId, userId} = params;
  const clubLogs = useLogs();
  const logs = useMemo(
    () =>
      clubLogs &&
      clubLogs.filter(log => log.standId === standId || log.userId === userId),
    [clubLogs, standId, userId],
  );
  const {season, seasonLogs, selectSeason} = useSeasonFilter(
    logs,
    params.season,
  );

  return (
    <Screen title={t('title')}>
      <SubjectHeader subject={params}>
        <SeasonChip season={season} onChange={selectSeason} />
      </SubjectHeader>
      <HistoryNotice />
      {!logs && <Skeleton />}
      {logs && seasonLogs.length === 0 && (
        <EmptySeason
          season={season}
          logs={logs}
          subject={params}
          onChangeSeason={selectSeason}
        />
      )}
      {seasonLogs.length > 0 && (
        <SummaryCards
          subject={params}
          season={season}
          seasonLogs={seasonLogs}
        />
      )}
    </Screen>
  );
}
