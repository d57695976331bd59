import {useNavigation} from '@react-navigation/native';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {AppText} from '../../components/AppText';
import {Avatar} from '../../components/Avatar';
import {ListRow} from '../../components/ListRow';
import {SectionHeader} from '../../components/SectionHeader';
import {Skeleton} from '../../components/Skeleton';
import {sortLogsNewestFirst} from '../../domain/logs';
import type {Stand} from '../../domain/records';
import {useClub, useMemberNames} from '../../hooks/useClubRecords';
import {useToday} from '../../hooks/useClubTime';
import {useLogsByStandId} from '../../hooks/useStandLogs';
import {summarizeSightings} from '../../i18n/animals';
import {formatHuntSlot} from '../../i18n/hunts';
import {joinDetails} from '../../i18n/text';
import {formatWind} from '../../i18n/weather';
import {HarvestBadge} from './components/HarvestBadge';

const RECENT_LOG_COUNT = 3;

export function RecentLogs({stand}: {stand: Stand}): ReactNode {
  const {t} = useTranslation('translation', {keyPrefix: 'logs.recent'});
  const navigation = useNavigation();
  const getMemberName = useMemberNames();
  const {units} = useClub();
  const today = useToday();
  const logsByStandId = useLogsByStandId();
  const logs =
    logsByStandId &&
    sortLogsNewestFirst(logsByStandId.get(stand.id) ?? []).slice(
      0,
      RECENT_LOG_COUNT,
    );

  return (
    <View className="gap-1 pt-1">
      <SectionHeader title={t('title')} />
      {!logs && <Skeleton />}
      {logs?.length === 0 && <AppText color="muted">{t('none')}</AppText>}
      <View>
        {logs?.map(log => (
          <ListRow
            key={log.id}
            title={summarizeSightings(log)}
            subtitle={joinDetails([
              formatHuntSlot(log, today),
              log.weather && formatWind(log.weather, units),
            ])}
            accessibilityHint={getMemberName(log.userId)}
            leading={<Avatar name={getMemberName(log.userId)} />}
            trailing={
              log.harvests.length > 0 && (
                <HarvestBadge harvests={log.harvests} />
              )
            }
            onPress={() => navigation.navigate('LogDetail', {logId: log.id})}
          />
        ))}
      </View>
    </View>
  );
}
