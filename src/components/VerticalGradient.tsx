import {useId, type ReactNode} from 'react';
import {View} from 'react-native';
import Svg, {Defs, LinearGradient, Rect, Stop} from 'react-native-svg';
import type {ColorToken} from '../theme/palettes';
import {usePalette} from '../theme/ThemeScope';

interface VerticalGradientProps {
  color: ColorToken;
  /** Evenly spaced from top to bottom. */
  opacities: number[];
  height: number;
  edge: 'top' | 'bottom';
}

/** A full-width overlay at one edge of its parent. */
export function VerticalGradient({
  color,
  opacities,
  height,
  edge,
}: VerticalGradientProps): ReactNode {
  const palette = usePalette();
  const gradientId = useId();
  return (
    <View
      aria-hidden
      pointerEvents="none"
      className={`absolute inset-x-0 ${edge === 'top' ? 'top-0' : 'bottom-0'}`}>
      <Svg width="100%" height={height}>
        <Defs>
          <LinearGradient id={gradientId} x2={0} y2={1}>
            {opacities.map((opacity, index) => (
              <Stop
                key={index}
                offset={index / (opacities.length - 1)}
                stopColor={palette[color]}
                stopOpacity={opacity}
              />
            ))}
          </LinearGradient>
        </Defs>
        <Rect width="100%" height="100%" fill={`url(#${gradientId})`} />
      </Svg>
    </View>
  );
}
