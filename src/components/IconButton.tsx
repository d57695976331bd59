import type {ReactNode} from 'react';
import {ActivityIndicator, Pressable} from 'react-native';
import {usePalette} from '../theme/ThemeScope';
import {preventDoubleTap} from './DoubleTapGuard';
import {FLOATING_SURFACE_CLASS} from './FloatingCard';
import {Icon, type Glyph} from './Icon';

const VARIANT_CLASSES = {
  plain: 'h-touch w-touch',
  filled: 'h-12 w-12 bg-surface-raised',
  outlined: 'h-12 w-12 border border-border',
  floating: `h-12 w-12 ${FLOATING_SURFACE_CLASS}`,
};

interface IconButtonProps {
  glyph: Glyph;
  label: string;
  onPress(): void;
  variant?: keyof typeof VARIANT_CLASSES;
  isLoading?: boolean;
  isDisabled?: boolean;
  /** Pass false if a press replaces the button, so that a double tap counts once. */
  isRepeatable?: boolean;
}

export function IconButton({
  glyph,
  label,
  onPress,
  variant = 'filled',
  isLoading = false,
  isDisabled = false,
  isRepeatable = true,
}: IconButtonProps): ReactNode {
  const {foreground} = usePalette();
  return (
    <Pressable
      role="button"
      aria-label={label}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={isRepeatable ? () => onPress() : preventDoubleTap(onPress)}
      className={`items-center justify-center rounded-full active:opacity-70 ${VARIANT_CLASSES[variant]} ${isDisabled ? 'opacity-30' : ''}`}>
      {isLoading ? (
        <ActivityIndicator aria-hidden color={foreground} />
      ) : (
        <Icon glyph={glyph} />
      )}
    </Pressable>
  );
}
