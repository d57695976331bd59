import {useNavigation} from '@react-navigation/native';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../../../components/Button';
import {findLastHuntDate} from '../../../domain/recentUse';
import type {HuntLog} from '../../../domain/records';
import {formatSeason, getSeason} from '../../../domain/seasons';
import type {SummarySubject} from '../../../domain/seasonSummary';
import {useCurrentUser} from '../../../hooks/contexts';
import {useClub} from '../../../hooks/useClubRecords';

export interface EmptySeasonActionProps {
  /** The logs of the other seasons. */
  logs: HuntLog[];
  subject?: SummarySubject;
  onChangeSeason(season: number): void;
}

/** Offers the latest season that has logs, or else to log a hunt. */
export function EmptySeasonAction({
  logs,
  subject,
  onChangeSeason,
}: EmptySeasonActionProps): ReactNode {
  const {t} = useTranslation('translation', {keyPrefix: 'insights'});
  const navigation = useNavigation();
  const {seasonStart} = useClub();
  const userId = useCurrentUser().id;
  const lastDate = findLastHuntDate(logs);
  if (lastDate) {
    const season = getSeason(lastDate, seasonStart);
    return (
      <Button
        label={t('emptySeason.showSeason', {
          season: formatSeason(season, seasonStart),
        })}
        onPress={() => onChangeSeason(season)}
      />
    );
  }
  const isOtherMember = (subject?.userId ?? userId) !== userId;
  return (
    !isOtherMember && (
      <Button
        label={t('logHunt')}
        onPress={() =>
          navigation.navigate('LogEditor', {standId: subject?.standId})
        }
      />
    )
  );
}
