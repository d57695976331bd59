import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Avatar} from '../../components/Avatar';
import {Button} from '../../components/Button';
import {ListCard} from '../../components/Card';
import {EmptyState} from '../../components/EmptyState';
import {ListRow} from '../../components/ListRow';
import {ProgressBar} from '../../components/ProgressBar';
import {Screen} from '../../components/Screen';
import {useClub, useClubRecords, useIsAdmin} from '../../hooks/useClubRecords';
import {useOfflineMapState} from '../../hooks/useOfflineMap';
import {MapPreview} from '../../map/MapPreview';
import {MAX_OFFLINE_BYTE_COUNT} from '../../map/offlineProgress';
import {useMutedPins} from '../../map/useMutedPins';
import type {ScreenProps} from '../../navigation/stack';
import {OfflineMapActions} from './components/OfflineMapActions';
import {isUnfinished, STATUS_STYLES} from './statusStyles';

function convertToMegabytes(byteCount: number): number {
  return Math.ceil(byteCount / 1e5) / 10;
}

export function OfflineMapScreen({
  navigation,
}: ScreenProps<'OfflineMap'>): ReactNode {
  const {t} = useTranslation('translation', {keyPrefix: 'offlineMap'});
  const {units} = useClub();
  const isAdmin = useIsAdmin();
  const hasBoundary = useClubRecords('boundary') !== null;
  const pins = useMutedPins();
  const state = useOfflineMapState();
  const {status, percent, byteCount} = state;
  const title = t(`status.${status}.title`, {percent});
  const message = t(`status.${status}.message`);

  if (status === 'noArea') {
    return (
      <Screen title={t('title')}>
        <EmptyState
          glyph={STATUS_STYLES[status].glyph}
          title={title}
          message={message}>
          {isAdmin && (
            <Button
              label={t('drawBoundary')}
              onPress={() => navigation.navigate('BoundaryEditor')}
            />
          )}
        </EmptyState>
      </Screen>
    );
  }
  return (
    <Screen title={t('title')} footer={<OfflineMapActions {...state} />}>
      <MapPreview pins={hasBoundary ? [] : pins} />
      <ListCard>
        <ListRow
          title={title}
          subtitle={message}
          leading={<Avatar {...STATUS_STYLES[status]} />}
        />
        {isUnfinished(status) && (
          <View className="pb-3 pt-1">
            <ProgressBar label={t('title')} progress={percent / 100} />
          </View>
        )}
      </ListCard>
      {status !== 'noImagery' && (
        <ListCard>
          <ListRow
            title={t('coverage.title')}
            subtitle={t(`coverage.${units}`)}
          />
          <ListRow
            title={t('size.title', {size: convertToMegabytes(byteCount)})}
            subtitle={t('size.message', {
              max: convertToMegabytes(MAX_OFFLINE_BYTE_COUNT),
            })}
          />
        </ListCard>
      )}
    </Screen>
  );
}
