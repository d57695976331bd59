import TickCircle from 'iconsax-react-nativejs/dist/cjs/TickCircle';
import Warning from 'iconsax-react-nativejs/dist/cjs/Warning2';
import type {ReactNode} from 'react';
import {AccessibilityInfo, Pressable, View} from 'react-native';
import {useReducedMotion} from 'react-native-reanimated';
import Toast, {type ToastConfig} from 'react-native-toast-message';
import type {ColorToken} from '../theme/palettes';
import {AppText} from './AppText';
import {Icon, type Glyph} from './Icon';
import {useTopInset} from './insets';

// A toast follows a save, and the next tap is often on a button of the header.
const HEADER_HEIGHT = 56;
const NO_ANIMATION = {type: 'timing', duration: 0} as const;

export function dismissToast(): void {
  Toast.hide();
}

function ToastCard({
  message,
  glyph,
  color,
}: {
  message?: string;
  glyph: Glyph;
  color: ColorToken;
}): ReactNode {
  return (
    <View className="min-h-control flex-row items-center gap-2.5 rounded-card border border-border bg-surface px-4 py-2.5">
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
      <ToastCard message={text1} glyph={TickCircle} color="free" />
    </View>
  ),
  error: ({text1}) => (
    <Pressable
      accessible={false}
      onPress={dismissToast}
      className="mx-4 self-stretch">
      <ToastCard message={text1} glyph={Warning} color="danger" />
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
