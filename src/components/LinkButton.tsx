import type {ReactNode} from 'react';
import {Pressable} from 'react-native';
import {AppText} from './AppText';
import {preventDoubleTap} from './DoubleTapGuard';

interface LinkButtonProps {
  label: string;
  onPress(): void;
  color?: 'link' | 'danger' | 'muted';
  isDisabled?: boolean;
  accessibilityLabel?: string;
}

export function LinkButton({
  label,
  onPress,
  color = 'link',
  isDisabled = false,
  accessibilityLabel,
}: LinkButtonProps): ReactNode {
  return (
    <Pressable
      role="button"
      aria-label={accessibilityLabel}
      disabled={isDisabled}
      onPress={preventDoubleTap(onPress)}
      className="min-h-touch min-w-touch items-center justify-center active:opacity-70">
      <AppText variant="strong" color={isDisabled ? 'muted' : color}>
        {label}
      </AppText>
    </Pressable>
  );
}
