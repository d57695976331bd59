import {useNavigation} from '@react-navigation/native';
import Calendar from 'iconsax-react-nativejs/dist/cjs/Calendar';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../../../components/Button';
import {EmptyState} from '../../../components/EmptyState';
import {findLastHuntDate} from '../../../domain/recentUse';
import type {HuntLog} from '../../../domain/records';
import {formatSeason, getSeason} from '../../../domain/seasons';
import type {SummarySubject} from '../../../domain/seasonSummary';
import {useCurrentUser} from '../../../hooks/contexts';
import {useClub} from '../../../hooks/useClubRecords';
import {formatSeasonRange} from '../../../i18n/seasons';

interface EmptySeasonProps {
  season: number;
  /** The logs of the other seasons. The latest of those seasons is offered. */
  logs: HuntLog[];
  subject?: SummarySubject;
  onChangeSeason(season: number): void;
}

export function EmptySeason({
  season,
  logs,
  subject,
  onChangeSeason,
}: EmptySeasonProps): ReactNode {
  const {t} = useTranslation('translation', {keyPrefix: 'insights'});
  const navigation = useNavigation();
  const {seasonStart} = useClub();
  const userId = useCurrentUser().id;
  const isOtherMember = (subject?.userId ?? userId) !== userId;
  const lastDate = findLastHuntDate(logs);
  const lastSeason = lastDate ? getSeason(lastDate, seasonStart) : null;
  return (
    <EmptyState
      glyph={Calendar}
      title={t('emptySeason.title', {
        season: formatSeason(season, seasonStart),
      })}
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
      {lastSeason === null && !isOtherMember && (
        <Button
          label={t('logHunt')}
          onPress={() =>
            navigation.navigate('LogEditor', {standId: subject?.standId})
          }
        />
      )}
    </EmptyState>
  );
}
