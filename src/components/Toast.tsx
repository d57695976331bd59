import TickCircle from 'iconsax-react-nativejs/dist/cjs/TickCircle';
import Warning from 'iconsax-react-nativejs/dist/cjs/Warning2';
import type {ReactNode} from 'react';
import {AccessibilityInfo, Pressable, View} from 'react-native';
import {useReducedMotion} from 'react-native-reanimated';
import Toast, {type ToastConfig} from 'react-native-toast-message';
import {AppText} from './AppText';
import {Icon} from './Icon';
import {useTopInset} from './insets';

// A toast follows a save, and the next tap is often on a button of the header.
const HEADER_HEIGHT = 56;
const NO_ANIMATION = {type: 'timing', duration: 0} as const;

const VARIANTS = {
  success: {glyph: TickCircle, color: 'free', borderClass: 'border-free'},
  error: {glyph: Warning, color: 'danger', borderClass: 'border-danger'},
} as const;

export function dismissToast(): void {
  Toast.hide();
}

function ToastCard({
  message,
  variant,
}: {
  message?: string;
  variant: keyof typeof VARIANTS;
}): ReactNode {
  const {glyph, color, borderClass} = VARIANTS[variant];
  return (
    <View
      className={`min-h-control flex-row items-center gap-2.5 rounded-card border bg-surface px-4 py-2.5 ${borderClass}`}>
      <Icon glyph={glyph} color={color} />
      <AppText variant="label" className="flex-1">
        {message}
      </AppText>
    </View>
  );
}

const TOAST_CONFIG: ToastConfig = {
  success: ({text1}) => (
    <View pointerEvents="none" className="mx-4 self-stretch">
      <ToastCard message={text1} variant="success" />
    </View>
  ),
  error: ({text1}) => (
    <Pressable
      accessible={false}
      onPress={dismissToast}
      className="mx-4 self-stretch">
      <ToastCard message={text1} variant="error" />
    </Pressable>
  ),
};

function presentMessage(
  type: string,
  message: string,
  durationMs: number,
): void {
  Toast.show({type, text1: message, visibilityTime: durationMs});
  AccessibilityInfo.announceForAccessibility(message);
}

export function notifySuccess(message: string): void {
  presentMessage('success', message, 2500);
}

export function notifyFailure(message: string): void {
  presentMessage('error', message, 6000);
}

export function ToastHost(): ReactNode {
  return (
    <Toast
      config={TOAST_CONFIG}
      topOffset={useTopInset() + HEADER_HEIGHT}
      animationConfig={useReducedMotion() ? NO_ANIMATION : undefined}
    />
  );
}
