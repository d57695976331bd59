import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {AppText} from '../../../components/AppText';
import {SLOTS} from '../../../domain/slots';

const DOT_CLASSES = {am: 'bg-chart-am', pm: 'bg-chart-pm'};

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
