import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import Svg, {G, Rect} from 'react-native-svg';
import type {ColorToken} from '../../../theme/palettes';
import {usePalette} from '../../../theme/ThemeScope';
import {getMarkPaint, getTrackPaint, type MarkStyle} from './markStyles';
import {PlotLabel} from './PlotLabel';

// A card's inner width on the narrowest phone. The drawing scales up from there.
const WIDTH = 286;
const HEIGHT = 152;
const SIDE_MARGIN = 17;
const LABEL_HEIGHT = 20;
const BASELINE_Y = HEIGHT - LABEL_HEIGHT;
const MAX_COLUMN_HEIGHT = BASELINE_Y - LABEL_HEIGHT;
const MIN_COLUMN_HEIGHT = 6;
const COLUMN_FILL_RATIO = 0.8;
const MAX_CORNER_RADIUS = 8;

interface HistogramBin {
  value: number;
  valueLabel?: string;
  markStyle?: MarkStyle;
  color?: ColorToken;
}

interface ColumnProps extends HistogramBin {
  width: number;
  maxValue: number;
}

interface HistogramProps {
  bins: HistogramBin[];
  /** One entry per bin edge, so one more than `bins`. A null edge has no label. */
  edgeLabels: (string | null)[];
  accessibilityLabel: string;
}

/** A column on its track, centered on x=0. */
function Column({
  value,
  valueLabel,
  markStyle = 'solid',
  color = 'chart-am',
  width,
  maxValue,
}: ColumnProps): ReactNode {
  const palette = usePalette();
  const frame = {
    x: -width / 2,
    width,
    rx: Math.min(width / 2, MAX_CORNER_RADIUS),
  };
  const height = Math.max(
    (MAX_COLUMN_HEIGHT * value) / maxValue,
    MIN_COLUMN_HEIGHT,
  );
  return (
    <>
      <Rect
        {...frame}
        y={LABEL_HEIGHT}
        height={MAX_COLUMN_HEIGHT}
        {...getTrackPaint(palette)}
      />
      {value > 0 && (
        <Rect
          {...frame}
          y={BASELINE_Y - height}
          height={height}
          {...getMarkPaint(markStyle, palette[color])}
        />
      )}
      {valueLabel && (
        <PlotLabel
          x={0}
          y={BASELINE_Y - height - LABEL_HEIGHT / 2}
          isHighlighted>
          {valueLabel}
        </PlotLabel>
      )}
    </>
  );
}

export function Histogram({
  bins,
  edgeLabels,
  accessibilityLabel,
}: HistogramProps): ReactNode {
  const maxValue = Math.max(...bins.map(bin => bin.value));
  const binWidth = (WIDTH - 2 * SIDE_MARGIN) / bins.length;
  return (
    <View
      accessible
      role="img"
      aria-label={accessibilityLabel}
      style={styles.frame}>
      <Svg width="100%" height="100%" viewBox={`0 0 ${WIDTH} ${HEIGHT}`}>
        {bins.map((bin, index) => (
          <G
            key={index}
            transform={`translate(${SIDE_MARGIN + (index + 0.5) * binWidth} 0)`}>
            <Column
              {...bin}
              width={binWidth * COLUMN_FILL_RATIO}
              maxValue={maxValue}
            />
          </G>
        ))}
        {edgeLabels.map(
          (label, index) =>
            label && (
              <PlotLabel
                key={index}
                x={SIDE_MARGIN + index * binWidth}
                y={HEIGHT - LABEL_HEIGHT / 3}>
                {label}
              </PlotLabel>
            ),
        )}
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({frame: {aspectRatio: WIDTH / HEIGHT}});
