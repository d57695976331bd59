import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {AppText} from '../../../components/AppText';
import {Card} from '../../../components/Card';
import {LinkButton} from '../../../components/LinkButton';
import {ProgressBar} from '../../../components/ProgressBar';
import {getElapsedFraction} from '../../../domain/checkIns';
import type {CheckIn} from '../../../domain/records';
import {useStandNames} from '../../../hooks/useClubRecords';
import {useCurrentTimeMs} from '../../../hooks/useClubTime';
import {useInstantText} from '../../../hooks/useInstantText';
import {useCheckOutTimeText} from '../hooks/useCheckOutTimeText';
import {CheckInStatusBadge} from './CheckInStatusBadge';
import {CheckOutTimeSheet} from './CheckOutTimeSheet';
import {ExtensionChips} from './ExtensionChips';

export function OnStandSummary({checkIn}: {checkIn: CheckIn}): ReactNode {
  const {t} = useTranslation('translation', {keyPrefix: 'checkIn'});
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const standName = useStandNames()(checkIn.standId);
  const startTime = useInstantText()(checkIn.startedAt);
  const checkOutTimeText = useCheckOutTimeText(checkIn);
  const nowMs = useCurrentTimeMs();

  return (
    <Card>
      <View className="gap-0.5">
        <AppText role="heading" variant="subtitle" numberOfLines={2}>
          {standName}
        </AppText>
        <View className="flex-row flex-wrap items-center justify-between gap-1">
          <AppText variant="caption" color="muted">
            {t('checkedInAt', {time: startTime})}
          </AppText>
          <CheckInStatusBadge checkIn={checkIn} />
        </View>
      </View>
      <ProgressBar
        label={t('elapsedTime')}
        progress={getElapsedFraction(checkIn, nowMs)}
      />
      <View className="-my-1 flex-row items-center gap-3">
        <AppText
          role="heading"
          variant="heading"
          aria-live="polite"
          className="flex-1">
          {checkOutTimeText}
        </AppText>
        <LinkButton
          label={t('time.change')}
          accessibilityLabel={t('time.changeLabel')}
          onPress={() => setIsSheetOpen(true)}
        />
      </View>
      <ExtensionChips checkIn={checkIn} />
      {isSheetOpen && (
        <CheckOutTimeSheet
          checkIn={checkIn}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </Card>
  );
}
