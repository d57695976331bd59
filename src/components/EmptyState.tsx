import type {PropsWithChildren, ReactNode} from 'react';
import {View} from 'react-native';
import Svg, {Circle, Path, Rect} from 'react-native-svg';
import {usePalette} from '../theme/ThemeScope';
import {AppText} from './AppText';
import {Icon, type Glyph} from './Icon';
import {buildTreelinePath} from './treeline';

const SCENE_SIZE = 144;
const FAR_TREES = buildTreelinePath({
  width: SCENE_SIZE,
  baseline: 124,
  treeHeight: 48,
  treeCount: 11,
  seed: 2,
});
const NEAR_TREES = buildTreelinePath({
  width: SCENE_SIZE,
  baseline: SCENE_SIZE,
  treeHeight: 54,
  treeCount: 8,
  seed: 5,
});

interface EmptyStateProps {
  glyph: Glyph;
  title: string;
  message: string;
}

function Illustration({glyph}: {glyph: Glyph}): ReactNode {
  const palette = usePalette();
  return (
    <View aria-hidden className="mb-3">
      <View className="overflow-hidden rounded-full bg-accent/15">
        <Svg width={SCENE_SIZE} height={SCENE_SIZE}>
          <Circle cx={62} cy={66} r={38} fill={palette.accent} opacity={0.2} />
          <Circle cx={62} cy={66} r={22} fill={palette.accent} />
          <Path d={FAR_TREES} fill={palette['scenery-far']} />
          <Rect
            y={123}
            width={SCENE_SIZE}
            height={21}
            fill={palette['scenery-far']}
          />
          <Path d={NEAR_TREES} fill={palette['scenery-near']} />
        </Svg>
      </View>
      <View className="absolute -right-2 bottom-0 h-14 w-14 items-center justify-center rounded-full border border-border bg-surface">
        <Icon glyph={glyph} size={26} />
      </View>
    </View>
  );
}

/** `children` is the action that resolves the state. */
export function EmptyState({
  glyph,
  title,
  message,
  children,
}: PropsWithChildren<EmptyStateProps>): ReactNode {
  return (
    <View className="grow items-center justify-center gap-2 px-4 py-6">
      <Illustration glyph={glyph} />
      <AppText role="heading" variant="subtitle" className="text-center">
        {title}
      </AppText>
      <AppText color="muted" className="text-center">
        {message}
      </AppText>
      {children && <View className="mt-3 min-w-48 gap-3">{children}</View>}
    </View>
  );
}
