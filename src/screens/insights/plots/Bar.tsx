import type {ReactNode} from 'react';
import Svg, {Rect} from 'react-native-svg';
import type {ColorToken} from '../../../theme/palettes';
import {usePalette} from '../../../theme/ThemeScope';
import {getMarkPaint, getTrackPaint} from './markStyles';

// The offsets leave room for an outline.
const BAR_FRAME = {x: '0.5%', y: 1, height: 12, rx: 6};
const MAX_WIDTH_PERCENT = 99;
const MIN_WIDTH_PERCENT = 5;

interface BarProps {
  value: number;
  maxValue: number;
  color?: ColorToken;
  isOutlined?: boolean;
}

/** A horizontal bar on a track that fills its parent's width. */
export function Bar({
  value,
  maxValue,
  color = 'chart-am',
  isOutlined = false,
}: BarProps): ReactNode {
  const palette = usePalette();
  return (
    <Svg width="100%" height={BAR_FRAME.height + 2 * BAR_FRAME.y}>
      <Rect
        {...BAR_FRAME}
        width={`${MAX_WIDTH_PERCENT}%`}
        {...getTrackPaint(palette)}
      />
      {value > 0 && (
        <Rect
          {...BAR_FRAME}
          width={`${Math.max((MAX_WIDTH_PERCENT * value) / maxValue, MIN_WIDTH_PERCENT)}%`}
          {...getMarkPaint(isOutlined ? 'outlined' : 'solid', palette[color])}
        />
      )}
    </Svg>
  );
}
