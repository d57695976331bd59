import type {ReactNode} from 'react';
import {Text} from 'react-native-svg';
import {usePalette} from '../../../theme/ThemeScope';

const FONT_SIZE = 12;

interface PlotLabelProps {
  x: number;
  y: number;
  isHighlighted?: boolean;
  children: string;
}

/** SVG text, centered on `x` and `y`. */
export function PlotLabel({
  x,
  y,
  isHighlighted = false,
  children,
}: PlotLabelProps): ReactNode {
  const palette = usePalette();
  return (
    <Text
      x={x}
      y={y + FONT_SIZE / 3}
      fill={isHighlighted ? palette.foreground : palette.muted}
      fontFamily={isHighlighted ? 'Poppins-SemiBold' : 'Poppins-Medium'}
      fontSize={FONT_SIZE}
      textAnchor="middle">
      {children}
    </Text>
  );
}
