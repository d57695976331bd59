import type {ReactNode} from 'react';
import {View} from 'react-native';
import Svg, {Path} from 'react-native-svg';
import {
  getMaxSightingRate,
  getSightingRate,
  type HuntGroup,
} from '../../../domain/huntCounts';
import type {WindSector} from '../../../domain/records';
import {WIND_SECTORS} from '../../../domain/stands';
import {getSectorDegrees, SECTOR_DEGREES} from '../../../domain/wind';
import {usePalette} from '../../../theme/ThemeScope';
import {getGroupMarkStyle, getMarkPaint, getTrackPaint} from './markStyles';
import {PlotLabel} from './PlotLabel';

const SIZE = 232;
const MAX_WEDGE_RADIUS = 88;
const MIN_WEDGE_RADIUS = 8;
// Moving each wedge away from the center opens an even gap between them.
const WEDGE_OFFSET = 5;
const CORNER_RADIUS = 9;
const LABEL_RADIUS = 107;

interface WindRoseProps {
  sectors: HuntGroup<WindSector>[];
  bestSector?: HuntGroup<WindSector>;
  accessibilityLabel: string;
}

function getPoint(bearingDeg: number, radius: number): {x: number; y: number} {
  const radians = (bearingDeg * Math.PI) / 180;
  return {x: radius * Math.sin(radians), y: -radius * Math.cos(radians)};
}

/** Returns the wedge of the north sector, with rounded outer corners. */
function buildWedgePath(radius: number): string {
  const halfAngleDeg = SECTOR_DEGREES / 2;
  const cornerRadius = Math.min(CORNER_RADIUS, radius / 5);
  const cornerAngleDeg = (cornerRadius / radius) * (180 / Math.PI);
  const sideEnd = getPoint(halfAngleDeg, radius - cornerRadius);
  const corner = getPoint(halfAngleDeg, radius);
  const arcEnd = getPoint(halfAngleDeg - cornerAngleDeg, radius);
  return [
    `M0 0L${-sideEnd.x} ${sideEnd.y}`,
    `Q${-corner.x} ${corner.y} ${-arcEnd.x} ${arcEnd.y}`,
    `A${radius} ${radius} 0 0 1 ${arcEnd.x} ${arcEnd.y}`,
    `Q${corner.x} ${corner.y} ${sideEnd.x} ${sideEnd.y}Z`,
  ].join('');
}

function getWedgeTransform(sector: WindSector): string {
  return `rotate(${getSectorDegrees(sector)}) translate(0 ${-WEDGE_OFFSET})`;
}

/** A wedge's length is its sector's sightings per hunt. */
export function WindRose({
  sectors,
  bestSector,
  accessibilityLabel,
}: WindRoseProps): ReactNode {
  const palette = usePalette();
  const radiusPerRate = MAX_WEDGE_RADIUS / getMaxSightingRate(sectors);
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
        {WIND_SECTORS.map(sector => (
          <Path
            key={sector}
            d={buildWedgePath(MAX_WEDGE_RADIUS)}
            transform={getWedgeTransform(sector)}
            {...getTrackPaint(palette)}
          />
        ))}
        {sectors
          .filter(sector => sector.sightingCount > 0)
          .map(sector => (
            <Path
              key={sector.key}
              d={buildWedgePath(
                Math.max(
                  radiusPerRate * getSightingRate(sector),
                  MIN_WEDGE_RADIUS,
                ),
              )}
              transform={getWedgeTransform(sector.key)}
              {...getMarkPaint(
                getGroupMarkStyle(sector, bestSector),
                palette['chart-am'],
              )}
            />
          ))}
        {WIND_SECTORS.map(sector => (
          <PlotLabel
            key={sector}
            {...getPoint(getSectorDegrees(sector), LABEL_RADIUS)}
            isHighlighted={sector === bestSector?.key}>
            {sector}
          </PlotLabel>
        ))}
      </Svg>
    </View>
  );
}
