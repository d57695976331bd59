import type {ReactNode} from 'react';
import {View} from 'react-native';
import Svg, {Circle, Path} from 'react-native-svg';
import type {MoonPhase} from '../../../domain/sun';
import {usePalette} from '../../../theme/ThemeScope';

const RADIUS = 11;

export function MoonDisc({
  illuminatedFraction,
  isWaxing,
}: MoonPhase): ReactNode {
  const color = usePalette()['chart-pm'];
  // The lit area lies between the right limb and the terminator, which is half an ellipse.
  const terminatorRadius = RADIUS * Math.abs(2 * illuminatedFraction - 1);
  const sweepFlag = Number(illuminatedFraction > 0.5);
  const litPath = [
    `M0 ${-RADIUS}`,
    `A${RADIUS} ${RADIUS} 0 0 1 0 ${RADIUS}`,
    `A${terminatorRadius} ${RADIUS} 0 0 ${sweepFlag} 0 ${-RADIUS}`,
  ].join('');
  return (
    <View aria-hidden className="rounded-full bg-chart-pm/15">
      <Svg width={40} height={40} viewBox="-20 -20 40 40">
        <Circle r={RADIUS} fill={color} opacity={0.25} />
        <Path
          d={litPath}
          fill={color}
          transform={`rotate(${isWaxing ? 0 : 180})`}
        />
      </Svg>
    </View>
  );
}
