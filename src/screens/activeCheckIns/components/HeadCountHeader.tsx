import Home from 'iconsax-react-nativejs/dist/cjs/Home2';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {AppText} from '../../../components/AppText';
import {Card} from '../../../components/Card';
import {EmptyState} from '../../../components/EmptyState';
import {OfflineNotice} from '../../../components/OfflineNotice';
import {countHunters} from '../../../domain/checkIns';
import {useHeadCount, useUnresolvedCheckIns} from '../../../hooks/useCheckIns';
import {useSyncState} from '../../../hooks/useClubRecords';
import {useCurrentTimeMs} from '../../../hooks/useClubTime';
import {useLastSyncText} from '../../../hooks/useOutbox';
import {formatAge} from '../../../i18n/dates';

export function HeadCountHeader(): ReactNode {
  const {t} = useTranslation('translation', {keyPrefix: 'activeCheckIns'});
  const headCount = useHeadCount();
  const hunterCount = countHunters(useUnresolvedCheckIns());
  const syncedAtMs = useSyncState(state => state.syncedAtMs ?? 0);
  const age = formatAge(useCurrentTimeMs() - syncedAtMs);
  const breakdown = [
    t('members', {count: hunterCount}),
    t('companions', {count: headCount - hunterCount}),
  ].join(', ');

  return (
    <View className="gap-3 px-gutter pt-1">
      <OfflineNotice message={t('offline', {time: useLastSyncText()})} />
      {headCount === 0 ? (
        <EmptyState
          glyph={Home}
          title={t('empty.title')}
          message={t('empty.message', {age})}
        />
      ) : (
        <Card>
          <View>
            <AppText role="heading" variant="title">
              {t('headCount', {count: headCount})}
            </AppText>
            {headCount > hunterCount && (
              <AppText color="muted">{breakdown}</AppText>
            )}
            <AppText variant="caption" color="muted">
              {t('updated', {age})}
            </AppText>
          </View>
        </Card>
      )}
    </View>
  );
}
