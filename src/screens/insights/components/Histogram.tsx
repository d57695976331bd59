import {Fragment, type ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import Svg, {Rect} from 'react-native-svg';
import {usePalette} from '../../../theme/ThemeScope';
import {ChartLabel} from './ChartLabel';

// A card's inner width on the narrowest phone. The drawing scales up from there.
const WIDTH = 286;
const HEIGHT = 136;
const MARGIN = 18;
const BASELINE_Y = HEIGHT - MARGIN;
const MAX_COLUMN_HEIGHT = BASELINE_Y - MARGIN;
const MIN_COLUMN_HEIGHT = 2;
const COLUMN_FILL_RATIO = 0.84;
const MIN_LABELLED_BIN_WIDTH = 26;

export interface HistogramBin {
  value: number;
  valueLabel?: string;
  isHighlighted: boolean;
}

interface HistogramProps {
  bins: HistogramBin[];
  /** One entry per bin edge, so one more than `bins`. A null edge has no label. */
  edgeLabels: (string | null)[];
  accessibilityLabel: string;
}

export function Histogram({
  bins,
  edgeLabels,
  accessibilityLabel,
}: HistogramProps): ReactNode {
  const palette = usePalette();
  const maxValue = Math.max(...bins.map(bin => bin.value)) || 1;
  const binWidth = (WIDTH - 2 * MARGIN) / bins.length;
  const columnWidth = binWidth * COLUMN_FILL_RATIO;

  return (
    <View
      accessible
      role="img"
      aria-label={accessibilityLabel}
      style={styles.frame}>
      <Svg width="100%" height="100%" viewBox={`0 0 ${WIDTH} ${HEIGHT}`}>
        {bins.map(({value, valueLabel, isHighlighted}, index) => {
          const centerX = MARGIN + (index + 0.5) * binWidth;
          const height = Math.max(
            (MAX_COLUMN_HEIGHT * value) / maxValue,
            MIN_COLUMN_HEIGHT,
          );
          const isLabelled =
            isHighlighted || binWidth >= MIN_LABELLED_BIN_WIDTH;
          return (
            <Fragment key={index}>
              <Rect
                x={centerX - columnWidth / 2}
                y={BASELINE_Y - height}
                width={columnWidth}
                height={height}
                rx={Math.min(columnWidth / 4, height / 2)}
                fill={value > 0 ? palette['chart-am'] : palette.muted}
                opacity={isHighlighted ? 1 : 0.45}
              />
              {valueLabel && isLabelled && (
                <ChartLabel
                  x={centerX}
                  y={BASELINE_Y - height - MARGIN / 2}
                  isHighlighted={isHighlighted}>
                  {valueLabel}
                </ChartLabel>
              )}
            </Fragment>
          );
        })}
        {edgeLabels.map(
          (label, index) =>
            label && (
              <ChartLabel
                key={index}
                x={MARGIN + index * binWidth}
                y={HEIGHT - MARGIN / 3}>
                {label}
              </ChartLabel>
            ),
        )}
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({frame: {aspectRatio: WIDTH / HEIGHT}});
