import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {AppText} from '../../../components/AppText';
import {getSightingRate, type HuntGroup} from '../../../domain/huntCounts';
import type {Slot} from '../../../domain/records';
import {SLOTS} from '../../../domain/slots';
import {formatHuntCount, formatRate} from '../../../i18n/huntCounts';
import {Bar} from './Bar';

const DOT_CLASSES = {am: 'bg-chart-am', pm: 'bg-chart-pm'};

interface SlotBarsProps {
  slots: HuntGroup<Slot>[];
  maxRate: number;
}

export function SlotLegend(): ReactNode {
  const {t} = useTranslation();
  return SLOTS.map(slot => (
    <View key={slot} className="flex-row items-center gap-1">
      <View className={`h-2 w-2 rounded-full ${DOT_CLASSES[slot]}`} />
      <AppText variant="caption" color="muted">
        {t(`slots.short.${slot}`)}
      </AppText>
    </View>
  ));
}

export function SlotBars({slots, maxRate}: SlotBarsProps): ReactNode {
  return slots.map(counts => (
    <Bar
      key={counts.key}
      value={getSightingRate(counts)}
      maxValue={maxRate}
      color={`chart-${counts.key}`}>
      {counts.huntCount > 0 && `${formatRate(counts)} · `}
      <AppText variant="caption" color="muted">
        {formatHuntCount(counts.huntCount)}
      </AppText>
    </Bar>
  ));
}
