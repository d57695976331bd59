import {useId, type ReactNode} from 'react';
import {View} from 'react-native';
import Svg, {Defs, RadialGradient, Rect, Stop} from 'react-native-svg';
import {usePalette} from '../theme/ThemeScope';

export function HeaderGlow(): ReactNode {
  const {accent} = usePalette();
  const gradientId = useId();
  return (
    <View
      aria-hidden
      pointerEvents="none"
      className="absolute inset-x-0 top-0 h-44">
      <Svg
        width="100%"
        height="100%"
        viewBox="0 0 100 100"
        preserveAspectRatio="none">
        <Defs>
          <RadialGradient
            id={gradientId}
            cx={90}
            cy={0}
            r={85}
            gradientUnits="userSpaceOnUse">
            <Stop offset={0} stopColor={accent} stopOpacity={0.22} />
            <Stop offset={1} stopColor={accent} stopOpacity={0} />
          </RadialGradient>
        </Defs>
        <Rect width={100} height={100} fill={`url(#${gradientId})`} />
      </Svg>
    </View>
  );
}
