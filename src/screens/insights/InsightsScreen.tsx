import {useNavigation} from '@react-navigation/native';
import Calendar from 'iconsax-react-nativejs/dist/cjs/Calendar';
import Chart from 'iconsax-react-nativejs/dist/cjs/Chart2';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../../components/Button';
import {EmptyState} from '../../components/EmptyState';
import {TabScreen} from '../../components/Screen';
import {SeasonChip} from '../../components/SeasonChip';
import {Skeleton} from '../../components/Skeleton';
import {MIN_INSIGHT_LOG_COUNT} from '../../domain/insights';
import {useClub} from '../../hooks/useClubRecords';
import {useLogs} from '../../hooks/useLogs';
import {useSeasonFilter} from '../../hooks/useSeasons';
import {describeEmptySeason} from '../../i18n/seasons';
import {EmptySeasonAction} from './components/EmptySeasonAction';
import {HistoryNotice} from './components/HistoryNotice';
import {SeasonInsights} from './components/SeasonInsights';

function TooFewLogsState({logCount}: {logCount: number}): ReactNode {
  const {t} = useTranslation('translation', {keyPrefix: 'insights'});
  const navigation = useNavigation();
  return (
    <EmptyState
      glyph={Chart}
      title={t('tooFewLogs.title', {min: MIN_INSIGHT_LOG_COUNT})}
      message={t('tooFewLogs.message', {
        count: MIN_INSIGHT_LOG_COUNT - logCount,
      })}>
      <Button
        label={t('logHunt')}
        onPress={() => navigation.navigate('LogEditor')}
      />
    </EmptyState>
  );
}

export function InsightsScreen(): ReactNode {
  const {t} = useTranslation('translation', {keyPrefix: 'insights'});
  const {seasonStart} = useClub();
  const logs = useLogs();
  const {season, seasonLogs, selectSeason} = useSeasonFilter(logs);

  if (!logs || logs.length < MIN_INSIGHT_LOG_COUNT) {
    return (
      <TabScreen title={t('title')}>
        <HistoryNotice />
        {logs ? <TooFewLogsState logCount={logs.length} /> : <Skeleton />}
      </TabScreen>
    );
  }
  return (
    <TabScreen
      title={t('title')}
      action={<SeasonChip season={season} onChange={selectSeason} />}>
      <HistoryNotice />
      {seasonLogs.length > 0 ? (
        <SeasonInsights season={season} seasonLogs={seasonLogs} />
      ) : (
        <EmptyState
          glyph={Calendar}
          {...describeEmptySeason(season, seasonStart)}>
          <EmptySeasonAction logs={logs} onChangeSeason={selectSeason} />
        </EmptyState>
      )}
    </TabScreen>
  );
}
