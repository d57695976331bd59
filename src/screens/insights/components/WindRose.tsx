import type {ReactNode} from 'react';
import {View} from 'react-native';
import Svg, {Circle, Path} from 'react-native-svg';
import {
  getMaxSightingRate,
  getSightingRate,
  type HuntGroup,
} from '../../../domain/huntCounts';
import type {WindSector} from '../../../domain/records';
import {WIND_SECTORS} from '../../../domain/stands';
import {getSectorDegrees} from '../../../domain/wind';
import {usePalette} from '../../../theme/ThemeScope';
import {ChartLabel} from './ChartLabel';

const SIZE = 200;
const RADIUS = 78;
const LABEL_RADIUS = 92;
const WEDGE_HALF_ANGLE_DEG = 20;

interface WindRoseProps {
  sectors: HuntGroup<WindSector>[];
  highlightedSector?: WindSector;
  accessibilityLabel: string;
}

function getPoint(bearingDeg: number, radius: number): {x: number; y: number} {
  const radians = (bearingDeg * Math.PI) / 180;
  return {x: radius * Math.sin(radians), y: -radius * Math.cos(radians)};
}

/** Returns the wedge of the north sector. */
function buildWedgePath(radius: number): string {
  const {x, y} = getPoint(WEDGE_HALF_ANGLE_DEG, radius);
  return `M0 0L${-x} ${y}A${radius} ${radius} 0 0 1 ${x} ${y}z`;
}

/** A wedge's length is its sector's sightings per hunt. */
export function WindRose({
  sectors,
  highlightedSector,
  accessibilityLabel,
}: WindRoseProps): ReactNode {
  const palette = usePalette();
  const maxRate = getMaxSightingRate(sectors) || 1;
  return (
    <View
      accessible
      role="img"
      aria-label={accessibilityLabel}
      className="items-center">
      <Svg
        width={SIZE}
        height={SIZE}
        viewBox={`${-SIZE / 2} ${-SIZE / 2} ${SIZE} ${SIZE}`}>
        {[RADIUS / 2, RADIUS].map(radius => (
          <Circle key={radius} r={radius} fill="none" stroke={palette.border} />
        ))}
        {sectors.map(sector => (
          <Path
            key={sector.key}
            d={buildWedgePath((RADIUS * getSightingRate(sector)) / maxRate)}
            transform={`rotate(${getSectorDegrees(sector.key)})`}
            fill={palette['chart-am']}
            opacity={sector.key === highlightedSector ? 1 : 0.45}
          />
        ))}
        {WIND_SECTORS.map(sector => (
          <ChartLabel
            key={sector}
            {...getPoint(getSectorDegrees(sector), LABEL_RADIUS)}
            isHighlighted={sector === highlightedSector}>
            {sector}
          </ChartLabel>
        ))}
      </Svg>
    </View>
  );
}
