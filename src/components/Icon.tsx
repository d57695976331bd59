import type {ComponentType, ReactNode} from 'react';
import {View} from 'react-native';
import type {ColorToken} from '../theme/palettes';
import {usePalette} from '../theme/ThemeScope';

export interface GlyphProps {
  color?: string;
  size?: number;
  variant?: 'Bold' | 'Linear';
}

/** An Iconsax icon, or one of the app's own in `glyphs.tsx`. */
export type Glyph = ComponentType<GlyphProps>;

interface IconProps extends GlyphProps {
  glyph: Glyph;
  color?: ColorToken;
}

export function Icon({
  glyph: GlyphComponent,
  color = 'foreground',
  size = 22,
  variant = 'Bold',
}: IconProps): ReactNode {
  const palette = usePalette();
  return (
    <View aria-hidden>
      <GlyphComponent color={palette[color]} size={size} variant={variant} />
    </View>
  );
}
