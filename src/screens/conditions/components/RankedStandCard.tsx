import {useNavigation} from '@react-navigation/native';
import type {PropsWithChildren, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Pressable, View} from 'react-native';
import {AppText} from '../../../components/AppText';
import {Card} from '../../../components/Card';
import {LinkButton} from '../../../components/LinkButton';
import {hasMinSampleSize} from '../../../domain/huntCounts';
import type {Slot, Stand} from '../../../domain/records';
import type {DateSlot} from '../../../domain/slots';
import type {RankedStand} from '../../../domain/standRanking';
import {describeRecentUse, formatRate} from '../../../i18n/huntCounts';
import {NearbyHuntersNotice} from '../../checkIn/NearbyHuntersNotice';
import {StandOccupancyNotice} from '../../checkIn/StandOccupancyNotice';
import {BookingPanel} from '../../standSheet/components/BookingPanel';
import {WindRatingBadge} from '../WindBadge';

interface RankedStandCardProps {
  rank: number;
  rankedStand: RankedStand;
  slot: Slot;
  /** Shows `children`. */
  isExpanded: boolean;
  onPress(): void;
}

interface RankedStandActionsProps {
  stand: Stand;
  dateSlot: DateSlot;
  onLeave(): void;
}

export function RankedStandCard({
  rank,
  rankedStand,
  slot,
  isExpanded,
  onPress,
  children,
}: PropsWithChildren<RankedStandCardProps>): ReactNode {
  const {t} = useTranslation('translation', {keyPrefix: 'bestBets'});
  const {stand, windRating, slotCounts} = rankedStand;
  const hunts = t(`hunts.${slot}`, {count: slotCounts.huntCount});
  return (
    <Card>
      <Pressable
        role="button"
        aria-expanded={isExpanded}
        onPress={onPress}
        className="-m-3 p-3 active:opacity-70">
        <View className="mb-1 flex-row items-center gap-2">
          <AppText variant="heading" color="link">
            {rank}
          </AppText>
          <AppText variant="heading" numberOfLines={2} className="flex-1">
            {stand.name}
          </AppText>
          {windRating && <WindRatingBadge rating={windRating} />}
        </View>
        {rankedStand.daysSinceLastHunt !== null && (
          <AppText variant="caption">
            {hasMinSampleSize(slotCounts)
              ? t('rate', {rate: formatRate(slotCounts), hunts})
              : t('unrated', {count: slotCounts.huntCount, hunts})}
          </AppText>
        )}
        <AppText variant="caption" color="muted">
          {describeRecentUse(rankedStand)}
        </AppText>
      </Pressable>
      {isExpanded && children}
    </Card>
  );
}

export function RankedStandActions({
  stand,
  dateSlot,
  onLeave,
}: RankedStandActionsProps): ReactNode {
  const {t} = useTranslation('translation', {keyPrefix: 'bestBets'});
  const navigation = useNavigation();
  function showOnMap(): void {
    onLeave();
    navigation.navigate(
      'Tabs',
      {screen: 'Map', params: {standId: stand.id}},
      {pop: true},
    );
  }
  return (
    <>
      <StandOccupancyNotice stand={stand} dateSlot={dateSlot} />
      <NearbyHuntersNotice stand={stand} dateSlot={dateSlot} />
      <BookingPanel stand={stand} />
      <View className="-my-2">
        <LinkButton label={t('showOnMap')} onPress={showOnMap} />
      </View>
    </>
  );
}
