import type {PathProps} from 'react-native-svg';
import {isExcludedFromBest, type HuntCounts} from '../../../domain/huntCounts';
import type {Palette} from '../../../theme/palettes';

/** The appearance of a bar, a column or a wedge. */
export type MarkStyle = 'solid' | 'faded' | 'outlined';

type MarkPaint = Pick<
  PathProps,
  'fill' | 'fillOpacity' | 'stroke' | 'strokeWidth'
>;

export function getMarkPaint(style: MarkStyle, color: string): MarkPaint {
  switch (style) {
    case 'solid':
      return {fill: color};
    case 'faded':
      return {fill: color, fillOpacity: 0.55};
    case 'outlined':
      return {fill: color, fillOpacity: 0.12, stroke: color, strokeWidth: 1.5};
  }
}

/** A track lies behind a mark and has the size of the largest one. */
export function getTrackPaint(palette: Palette): MarkPaint {
  return {fill: palette['surface-raised'], fillOpacity: 0.7};
}

export function getGroupMarkStyle(
  group: HuntCounts,
  bestGroup: HuntCounts | undefined,
): MarkStyle {
  if (group === bestGroup) {
    return 'solid';
  }
  return isExcludedFromBest(group, bestGroup) ? 'outlined' : 'faded';
}
