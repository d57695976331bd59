import type {ReactNode} from 'react';
import {View} from 'react-native';
import Svg, {Circle, Path} from 'react-native-svg';
import {buildTreelinePath} from '../../../components/treeline';
import {usePalette} from '../../../theme/ThemeScope';

const WIDTH = 320;
const HEIGHT = 84;
const SUN_CENTER = {cx: 72, cy: 42};
// The baselines are below the frame, so that the firs overlap at its edge.
const FAR_TREES = buildTreelinePath({
  width: WIDTH,
  baseline: HEIGHT + 4,
  treeHeight: 50,
  treeCount: 27,
  seed: 3,
});
const NEAR_TREES = buildTreelinePath({
  width: WIDTH,
  baseline: HEIGHT + 12,
  treeHeight: 44,
  treeCount: 21,
  seed: 7,
});

/** A sun over a treeline, behind its parent's content. */
export function SceneryBanner(): ReactNode {
  const palette = usePalette();
  return (
    <View aria-hidden className="absolute inset-0 bg-accent/15">
      <Svg
        width="100%"
        height="100%"
        viewBox={`0 0 ${WIDTH} ${HEIGHT}`}
        preserveAspectRatio="xMidYMax slice">
        <Circle {...SUN_CENTER} r={54} fill={palette.accent} opacity={0.1} />
        <Circle {...SUN_CENTER} r={34} fill={palette.accent} opacity={0.2} />
        <Circle {...SUN_CENTER} r={18} fill={palette.accent} />
        <Path d={FAR_TREES} fill={palette['scenery-far']} />
        <Path d={NEAR_TREES} fill={palette['scenery-near']} />
      </Svg>
    </View>
  );
}
