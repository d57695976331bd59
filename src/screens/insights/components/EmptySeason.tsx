import {useNavigation} from '@react-navigation/native';
import Calendar from 'iconsax-react-nativejs/dist/cjs/Calendar';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../../../components/Button';
import {EmptyState} from '../../../components/EmptyState';
import {findLastHuntDate} from '../../../domain/recentUse';
import type {HuntLog} from '../../../domain/records';
import {formatSeason, getSeason} from '../../../domain/seasons';
import {useClub} from '../../../hooks/useClubRecords';
import {formatSeasonRange} from '../../../i18n/seasons';

interface EmptySeasonProps {
  season: number;
  /** The logs of the other seasons. The latest of those seasons is offered. */
  logs: HuntLog[];
  /** Preselected in a new log. */
  standId?: string;
  onChangeSeason(season: number): void;
}

export function EmptySeason({
  season,
  logs,
  standId,
  onChangeSeason,
}: EmptySeasonProps): ReactNode {
  const {t} = useTranslation('translation', {keyPrefix: 'insights'});
  const navigation = useNavigation();
  const {seasonStart} = useClub();
  const lastDate = findLastHuntDate(logs);
  const lastSeason = lastDate ? getSeason(lastDate, seasonStart) : null;
  return (
    <EmptyState
      glyph={Calendar}
      title={t('emptySeason.title', {season: formatSeason(season, seasonStart)})}
      message={t('emptySeason.message', {
        range: formatSeasonRange(season, seasonStart),
      })}>
      {lastSeason !== null && (
        <Button
          label={t('emptySeason.showSeason', {
            season: formatSeason(lastSeason, seasonStart),
          })}
          onPress={() => onChangeSeason(lastSeason)}
        />
      )}
      {lastSeason === null && standId && (
        <Button
          label={t('logHunt')}
          onPress={() => navigation.navigate('LogEditor', {standId})}
        />
      )}
    </EmptyState>
  );
}
