import type {ReactNode} from 'react';
import {ActivityIndicator, Pressable} from 'react-native';
import type {ColorToken} from '../theme/palettes';
import {usePalette} from '../theme/ThemeScope';
import {AppText} from './AppText';
import {preventDoubleTap} from './DoubleTapGuard';
import {Icon, type Glyph} from './Icon';
import {TONES} from './tones';

const VARIANTS = {
  ink: {fillClass: 'bg-ink', color: 'on-ink'},
  accent: {fillClass: 'bg-accent', color: 'on-accent'},
  secondary: {fillClass: 'bg-surface-raised', color: 'foreground'},
  danger: TONES.danger,
} satisfies Record<string, {fillClass: string; color: ColorToken}>;

export interface ButtonProps {
  label: string;
  onPress(): void;
  /** A screen has at most one `accent` button. */
  variant?: keyof typeof VARIANTS;
  glyph?: Glyph;
  isLoading?: boolean;
  isDisabled?: boolean;
  accessibilityLabel?: string;
  className?: string;
}

export function Button({
  label,
  onPress,
  variant = 'ink',
  glyph,
  isLoading = false,
  isDisabled = false,
  accessibilityLabel = label,
  className = '',
}: ButtonProps): ReactNode {
  const palette = usePalette();
  const {fillClass, color} = isDisabled ? TONES.neutral : VARIANTS[variant];
  return (
    <Pressable
      role="button"
      aria-label={accessibilityLabel}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={preventDoubleTap(onPress)}
      className={`min-h-control min-w-24 flex-row items-center justify-center gap-2 rounded-full px-4 py-1 active:opacity-70 ${fillClass} ${className}`}>
      {isLoading ? (
        <ActivityIndicator aria-hidden color={palette[color]} />
      ) : (
        <>
          {glyph && <Icon glyph={glyph} color={color} size={20} />}
          <AppText
            variant="strong"
            color={color}
            className="shrink text-center">
            {label}
          </AppText>
        </>
      )}
    </Pressable>
  );
}
