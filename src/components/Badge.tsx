import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {AppText} from './AppText';
import {TONES, type Tone} from './tones';

export function Badge({
  label,
  tone = 'neutral',
}: {
  label: string;
  tone?: Tone;
}): ReactNode {
  const {fillClass, color} = TONES[tone];
  return (
    <View className={`rounded-full px-2.5 py-1 ${fillClass}`}>
      <AppText variant="badge" color={color} numberOfLines={1}>
        {label}
      </AppText>
    </View>
  );
}

export function PendingBadge(): ReactNode {
  const {t} = useTranslation();
  return (
    <View className="rounded-full border border-dashed border-warning px-2.5 py-1">
      <AppText variant="badge" color="warning" numberOfLines={1}>
        {t('common.waitingToSync')}
      </AppText>
    </View>
  );
}
