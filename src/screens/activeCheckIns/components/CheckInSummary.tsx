import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {AppText} from '../../../components/AppText';
import {Avatar} from '../../../components/Avatar';
import {isOverdue} from '../../../domain/checkIns';
import type {CheckIn} from '../../../domain/records';
import {useCompanionBooking} from '../../../hooks/useCheckIns';
import {useMemberNames, useStandNames} from '../../../hooks/useClubRecords';
import {useCurrentTimeMs} from '../../../hooks/useClubTime';
import {useInstantText} from '../../../hooks/useInstantText';
import {formatCompanions} from '../../../i18n/companions';
import {CheckInStatusBadge} from '../../checkIn/components/CheckInStatusBadge';

export function CheckInSummary({checkIn}: {checkIn: CheckIn}): ReactNode {
  const {t} = useTranslation('translation', {keyPrefix: 'activeCheckIns'});
  const name = useMemberNames()(checkIn.userId);
  const standName = useStandNames()(checkIn.standId);
  const companions = formatCompanions(useCompanionBooking(checkIn));
  const tone = isOverdue(checkIn, useCurrentTimeMs()) ? 'danger' : 'neutral';
  const formatTime = useInstantText();

  return (
    <View className="flex-row gap-3">
      <Avatar name={name} tone={tone} />
      <View className="flex-1 gap-0.5">
        <View className="flex-row flex-wrap items-center justify-between gap-x-2 gap-y-0.5">
          <AppText variant="heading" className="shrink">
            {name}
          </AppText>
          <CheckInStatusBadge checkIn={checkIn} />
        </View>
        <AppText variant="label">{standName}</AppText>
        {companions && <AppText variant="caption">{companions}</AppText>}
        <View className="flex-row flex-wrap gap-x-3">
          <AppText variant="caption" color="muted">
            {t('startTime', {time: formatTime(checkIn.startedAt)})}
          </AppText>
          <AppText variant="caption">
            {t('dueTime', {time: formatTime(checkIn.expectedCheckOutAt)})}
          </AppText>
        </View>
      </View>
    </View>
  );
}
