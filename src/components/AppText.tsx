import type {ReactNode} from 'react';
import {Text, type TextProps} from 'react-native';
import type {ColorToken} from '../theme/palettes';

export const MAX_FONT_SCALE = 1.5;

const VARIANT_CLASSES = {
  display: 'font-poppins-bold text-display',
  title: 'font-poppins-bold text-title',
  subtitle: 'font-poppins-bold text-subtitle',
  heading: 'font-poppins-semibold text-heading',
  strong: 'font-poppins-semibold text-body',
  body: 'font-poppins-medium text-body',
  label: 'font-poppins-semibold text-caption',
  caption: 'font-poppins-medium text-caption',
  badge: 'font-poppins-semibold text-badge',
};

export interface AppTextProps extends TextProps {
  variant?: keyof typeof VARIANT_CLASSES;
  color?: ColorToken;
}

export function AppText({
  variant = 'body',
  color = 'foreground',
  className = '',
  ...props
}: AppTextProps): ReactNode {
  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      className={`${VARIANT_CLASSES[variant]} text-${color} ${className}`}
      {...props}
    />
  );
}
