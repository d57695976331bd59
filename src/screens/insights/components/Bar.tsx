import type {PropsWithChildren, ReactNode} from 'react';
import {View} from 'react-native';
import {useSafeAreaFrame} from 'react-native-safe-area-context';
import Svg, {Rect} from 'react-native-svg';
import {AppText} from '../../../components/AppText';
import type {ColorToken} from '../../../theme/palettes';
import {usePalette} from '../../../theme/ThemeScope';

const BAR_HEIGHT = 10;
const MIN_BAR_WIDTH = 3;
// The screen's gutters, the card's padding and the longest label.
const RESERVED_WIDTH = 190;

interface BarProps {
  value: number;
  maxValue: number;
  color?: ColorToken;
}

/** A horizontal bar, followed by `children` as its label. */
export function Bar({
  value,
  maxValue,
  color = 'chart-am',
  children,
}: PropsWithChildren<BarProps>): ReactNode {
  const palette = usePalette();
  const maxWidth = useSafeAreaFrame().width - RESERVED_WIDTH;
  const width = Math.max((maxWidth * value) / (maxValue || 1), MIN_BAR_WIDTH);
  return (
    <View className="flex-row items-center gap-2">
      <Svg width={width} height={BAR_HEIGHT}>
        <Rect
          width={width}
          height={BAR_HEIGHT}
          rx={Math.min(width, BAR_HEIGHT) / 2}
          fill={palette[color]}
        />
      </Svg>
      <AppText variant="label" className="flex-1">
        {children}
      </AppText>
    </View>
  );
}
