import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {AppText} from '../../../components/AppText';
import {Card} from '../../../components/Card';
import {ProgressBar} from '../../../components/ProgressBar';
import {useSyncState} from '../../../hooks/useClubRecords';
import {SyncBanner} from '../../sync/SyncBanner';
import {DraftList} from './DraftList';

export function FeedHeader(): ReactNode {
  const {t} = useTranslation('translation', {keyPrefix: 'logs'});
  const progress = useSyncState(state => state.historyProgress);
  return (
    <View className="gap-3 px-gutter pt-1">
      <SyncBanner />
      {progress !== null && (
        <Card>
          <AppText variant="label">{t('loadingHistory')}</AppText>
          <ProgressBar label={t('loadingHistory')} progress={progress} />
        </Card>
      )}
      <DraftList />
    </View>
  );
}
