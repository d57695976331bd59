import {memo, useId, type ReactNode} from 'react';
import {View} from 'react-native';
import Svg, {
  Circle,
  Defs,
  G,
  LinearGradient,
  Path,
  RadialGradient,
  Rect,
  Stop,
} from 'react-native-svg';
import {PALETTES} from '../theme/palettes';
import {DAWN_SCENERY, NIGHT_SCENERY} from '../theme/scenery';
import {useThemeName} from '../theme/ThemeScope';
import {buildTreelinePath} from './treeline';

const WIDTH = 390;
const HEIGHT = 560;
const SUN_CENTER = {cx: 118, cy: 398};

const STARS_PATH =
  'M42 168h.1M96 122h.1M150 196h.1M204 140h.1M252 214h.1M298 128h.1M348 182h.1M70 246h.1M326 252h.1M176 84h.1';
const BIRDS_PATH =
  'M172 322q5-5 9 1q5-5 10-2M196 304q4-4 7 1q4-4 8-2M156 300q3-3 6 1q3-4 6-2';
const RIDGE_PATH = 'M0 408Q40 398 92 416T200 414T300 404T390 410V470H0Z';
// The inner subpaths are windows, which the even-odd fill rule leaves open.
const STAND_CABIN_PATH =
  'M-46 20 0 0l46 20v5H35v52h-70V25h-11ZM-23 35h21v15h-21ZM2 35h21v15H2Z';
const STAND_FRAME_PATH = 'M-41 77h82M-29 77l-17 134M29 77l17 134';
const STAND_BRACING_PATH =
  'M-30 84 36 134M30 84l-66 50h72l-79 56M-36 134l79 56';

function Treeline({
  color,
  ...options
}: Omit<Parameters<typeof buildTreelinePath>[0], 'width'> & {
  color: string;
}): ReactNode {
  return (
    <G fill={color}>
      <Path d={buildTreelinePath({...options, width: WIDTH})} />
      <Rect y={options.baseline - 1} width={WIDTH} height={HEIGHT} />
    </G>
  );
}

function BoxStand({color}: {color: string}): ReactNode {
  return (
    <G
      transform="translate(296 334)"
      fill="none"
      stroke={color}
      strokeLinecap="round"
      strokeLinejoin="round">
      <Path
        d={STAND_CABIN_PATH}
        fill={color}
        fillRule="evenodd"
        strokeWidth={2}
      />
      <Path d={STAND_FRAME_PATH} strokeWidth={6} />
      <Path d={STAND_BRACING_PATH} strokeWidth={3} />
    </G>
  );
}

/** Fills its parent. A shorter parent crops the sky and keeps the ground. */
export const DawnScene = memo((): ReactNode => {
  const isNight = useThemeName() === 'night';
  const palette = isNight ? PALETTES.night : PALETTES.dark;
  const scenery = isNight ? NIGHT_SCENERY : DAWN_SCENERY;
  const skyId = useId();
  const glowId = useId();
  return (
    <View aria-hidden className="absolute inset-0 overflow-hidden">
      <Svg
        width="100%"
        height="100%"
        viewBox={`0 0 ${WIDTH} ${HEIGHT}`}
        preserveAspectRatio="xMidYMax slice">
        <Defs>
          <LinearGradient id={skyId} x2={0} y2={1}>
            <Stop offset={0.1} stopColor={palette.background} />
            <Stop offset={0.38} stopColor={scenery.upperSky} />
            <Stop offset={0.57} stopColor={scenery.lowerSky} />
            <Stop offset={0.73} stopColor={scenery.horizon} />
          </LinearGradient>
          <RadialGradient id={glowId}>
            <Stop offset={0.2} stopColor={scenery.sun} stopOpacity={0.45} />
            <Stop offset={1} stopColor={scenery.horizon} stopOpacity={0} />
          </RadialGradient>
        </Defs>
        <Rect width={WIDTH} height={HEIGHT - 40} fill={`url(#${skyId})`} />
        <G fill="none" strokeLinecap="round" strokeWidth={1.8}>
          <Path d={STARS_PATH} stroke={scenery.star} opacity={0.5} />
          <Circle {...SUN_CENTER} r={140} fill={`url(#${glowId})`} />
          <Path d={BIRDS_PATH} stroke={palette['scenery-near']} />
        </G>
        <Circle {...SUN_CENTER} r={44} fill={scenery.sun} />
        <Path d={RIDGE_PATH} fill={scenery.ridge} />
        <Treeline
          color={palette['scenery-far']}
          baseline={462}
          treeHeight={52}
          treeCount={27}
          seed={2}
        />
        <Treeline
          color={palette['scenery-near']}
          baseline={510}
          treeHeight={72}
          treeCount={18}
          seed={5}
        />
        <BoxStand color={palette.background} />
        <Treeline
          color={palette.background}
          baseline={550}
          treeHeight={62}
          treeCount={17}
          seed={9}
        />
      </Svg>
    </View>
  );
});
