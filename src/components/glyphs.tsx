/** Line glyphs that must stay thin where Iconsax's bold set would draw a filled tile. */

import Svg, {Path} from 'react-native-svg';
import type {Glyph} from './Icon';

const STAND_GLYPH_PATH =
  'M3.5 6.5 12 3l8.5 3.5M6 6.2V13h12V6.2M10.3 9.3h3.4M8.6 13 5.2 22M15.4 13l3.4 9M6.8 18.2h10.4';

function createLineGlyph(path: string, strokeWidth = 1.8): Glyph {
  return ({color, size}) => (
    <Svg width={size} height={size} viewBox="0 0 24 24" fill="none">
      <Path
        d={path}
        stroke={color}
        strokeWidth={strokeWidth}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </Svg>
  );
}

export const CheckGlyph = createLineGlyph('m5 12.5 4.5 4.5L19 7.5', 2.4);
export const ChevronDownGlyph = createLineGlyph('m5 9 7 7 7-7');
export const ChevronLeftGlyph = createLineGlyph('m15 5-7 7 7 7');
export const ChevronRightGlyph = createLineGlyph('m9 5 7 7-7 7');
export const CloseGlyph = createLineGlyph('M6 6l12 12M18 6 6 18');
export const MinusGlyph = createLineGlyph('M6 12h12');
export const MoreGlyph = createLineGlyph(
  'M5.5 12h.01M12 12h.01M18.5 12h.01',
  3.4,
);
export const PlusGlyph = createLineGlyph('M6 12h12M12 6v12');
export const RefreshGlyph = createLineGlyph(
  'M4.5 12a7.5 7.5 0 1 0 2.2-5.3L4.5 9M4.5 4.5V9H9',
);
export const StandGlyph = createLineGlyph(STAND_GLYPH_PATH);
