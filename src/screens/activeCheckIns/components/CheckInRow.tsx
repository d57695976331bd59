import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Pressable, View} from 'react-native';
import {AppText} from '../../../components/AppText';
import {Avatar} from '../../../components/Avatar';
import {isOverdue} from '../../../domain/checkIns';
import type {CheckIn} from '../../../domain/records';
import {useCompanionBooking} from '../../../hooks/useCheckIns';
import {useInstantText} from '../../../hooks/useCheckInText';
import {useMemberNames, useStandNames} from '../../../hooks/useClubRecords';
import {useCurrentTimeMs} from '../../../hooks/useClubTime';
import {CheckInStatusBadge} from '../../checkIn/components/CheckInStatusBadge';

export function CheckInSummary({checkIn}: {checkIn: CheckIn}): ReactNode {
  const {t} = useTranslation();
  const name = useMemberNames()(checkIn.userId);
  const standName = useStandNames()(checkIn.standId);
  const companions = useCompanionBooking(checkIn)?.companions ?? [];
  const tone = isOverdue(checkIn, useCurrentTimeMs()) ? 'danger' : 'neutral';
  const formatTime = useInstantText();

  return (
    <View className="flex-row gap-3">
      <Avatar name={name} tone={tone} />
      <View className="flex-1">
        <View className="flex-row flex-wrap items-center justify-between gap-x-2">
          <AppText variant="heading" className="shrink">
            {name}
          </AppText>
          <CheckInStatusBadge checkIn={checkIn} />
        </View>
        <AppText variant="label">{standName}</AppText>
        {companions.length > 0 && (
          <AppText variant="caption">
            {t('standSheet.withCompanions', {names: companions.join(', ')})}
          </AppText>
        )}
        <AppText variant="caption" color="muted">
          {t('activeCheckIns.times', {
            startTime: formatTime(checkIn.startedAt),
            dueTime: formatTime(checkIn.expectedCheckOutAt),
          })}
        </AppText>
      </View>
    </View>
  );
}

export function CheckInRow({
  checkIn,
  onPress,
}: {
  checkIn: CheckIn;
  onPress(): void;
}): ReactNode {
  return (
    <Pressable
      role="button"
      onPress={() => onPress()}
      className="py-2 active:opacity-70">
      <CheckInSummary checkIn={checkIn} />
    </Pressable>
  );
}
