import {useEffect, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import Animated, {
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import {Card} from './Card';

/** The loading state of a card of rows. */
export function Skeleton({rowCount = 3}: {rowCount?: number}): ReactNode {
  const {t} = useTranslation();
  const opacity = useSharedValue(1);
  useEffect(() => {
    opacity.set(withRepeat(withTiming(0.5, {duration: 800}), -1, true));
  }, [opacity]);

  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label={t('common.loading')}
      style={{opacity}}>
      <Card>
        {Array.from({length: rowCount}, (_, index) => (
          <View key={index} className="flex-row items-center gap-3">
            <View className="h-10 w-10 rounded-full bg-surface-raised" />
            <View className="flex-1 gap-2">
              <View className="h-3.5 w-3/5 rounded-full bg-surface-raised" />
              <View className="h-2.5 w-2/5 rounded-full bg-surface-raised" />
            </View>
          </View>
        ))}
      </Card>
    </Animated.View>
  );
}
