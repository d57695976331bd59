import {useIsFocused} from '@react-navigation/native';
import {useId, type ReactNode} from 'react';
import {StatusBar, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import Svg, {Defs, LinearGradient, Rect, Stop} from 'react-native-svg';
import {usePalette} from '../theme/ThemeScope';

/** Keeps the status bar legible over the imagery. */
export function StatusBarScrim(): ReactNode {
  const {scrim} = usePalette();
  const {top} = useSafeAreaInsets();
  const isFocused = useIsFocused();
  const gradientId = useId();
  return (
    <View aria-hidden pointerEvents="none" className="absolute inset-x-0 top-0">
      {isFocused && <StatusBar barStyle="light-content" />}
      <Svg width="100%" height={top * 2}>
        <Defs>
          <LinearGradient id={gradientId} x2={0} y2={1}>
            <Stop offset={0} stopColor={scrim} stopOpacity={0.55} />
            <Stop offset={1} stopColor={scrim} stopOpacity={0} />
          </LinearGradient>
        </Defs>
        <Rect width="100%" height="100%" fill={`url(#${gradientId})`} />
      </Svg>
    </View>
  );
}
