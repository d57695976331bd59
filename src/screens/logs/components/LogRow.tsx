import {useNavigation} from '@react-navigation/native';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Pressable, View} from 'react-native';
import {AppText} from '../../../components/AppText';
import {PendingBadge} from '../../../components/Badge';
import {abbreviateName} from '../../../domain/members';
import type {HuntLog} from '../../../domain/records';
import {useMemberNames, useStandNames} from '../../../hooks/useClubRecords';
import {useLogPhotos} from '../../../hooks/usePhotoUploads';
import {summarizeSightings} from '../../../i18n/animals';
import {formatDate} from '../../../i18n/dates';
import {joinDetails, preventLineBreaks} from '../../../i18n/text';
import {PhotoThumbnail} from '../../photos/PhotoThumbnail';
import {HarvestBadge} from './HarvestBadge';

export function LogRow({log}: {log: HuntLog}): ReactNode {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const standName = useStandNames()(log.standId);
  const memberName = useMemberNames()(log.userId);
  const author =
    memberName === t('common.formerMember')
      ? memberName
      : preventLineBreaks(abbreviateName(memberName));
  const [photo] = useLogPhotos(log);
  const hasHarvest = log.harvests.length > 0;

  return (
    <Pressable
      role="button"
      onPress={() => navigation.navigate('LogDetail', {logId: log.id})}
      className="flex-row items-center gap-3 py-2 active:opacity-70">
      <View className="min-h-12 min-w-12 items-center justify-center rounded-[14px] bg-surface-raised p-1">
        <AppText variant="badge" color="muted">
          {formatDate(log.date, 'weekday')}
        </AppText>
        <AppText variant="heading">{formatDate(log.date, 'day')}</AppText>
      </View>
      <View className="flex-1">
        <AppText
          variant="heading"
          color={log.sightings.length > 0 ? 'foreground' : 'muted'}
          numberOfLines={2}>
          {summarizeSightings(log)}
        </AppText>
        <AppText variant="caption" color="muted" numberOfLines={2}>
          {joinDetails([standName, t(`slots.short.${log.slot}`), author])}
        </AppText>
        {(hasHarvest || log.isPending) && (
          <View className="mt-1 flex-row flex-wrap items-center gap-1.5">
            {hasHarvest && <HarvestBadge harvests={log.harvests} />}
            {log.isPending && <PendingBadge />}
          </View>
        )}
      </View>
      {photo && <PhotoThumbnail photoId={photo.id} className="w-14" />}
    </Pressable>
  );
}
