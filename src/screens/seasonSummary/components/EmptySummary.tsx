import type {ReactNode} from 'react';
import {View} from 'react-native';
import {AppText} from '../../../components/AppText';
import {useClub} from '../../../hooks/useClubRecords';
import {describeEmptySeason} from '../../../i18n/seasons';
import {
  EmptySeasonAction,
  type EmptySeasonActionProps,
} from '../../insights/components/EmptySeasonAction';

export function EmptySummary({
  season,
  ...actionProps
}: EmptySeasonActionProps & {season: number}): ReactNode {
  const {title, message} = describeEmptySeason(season, useClub().seasonStart);
  return (
    <View className="gap-4 border-t border-border pt-3">
      <View>
        <AppText role="heading" variant="heading">
          {title}
        </AppText>
        <AppText color="muted">{message}</AppText>
      </View>
      <EmptySeasonAction {...actionProps} />
    </View>
  );
}
