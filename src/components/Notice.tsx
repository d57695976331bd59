import type {PropsWithChildren, ReactNode} from 'react';
import {View} from 'react-native';
import {AppText} from './AppText';
import {Chip} from './Chip';
import {Icon, type Glyph} from './Icon';
import {TONES, type Tone} from './tones';

interface NoticeProps {
  message: string;
  title?: string;
  tone?: Tone;
  glyph?: Glyph;
}

export function Notice({
  message,
  title,
  tone = 'warning',
  glyph,
  children,
}: PropsWithChildren<NoticeProps>): ReactNode {
  const {fillClass, color} = TONES[tone];
  return (
    <View
      aria-live="polite"
      className={`flex-row gap-2.5 rounded-field px-3 py-2.5 ${fillClass}`}>
      {glyph && <Icon glyph={glyph} color={color} size={18} />}
      <View className="flex-1 gap-0.5">
        {title && (
          <AppText variant="label" color={color}>
            {title}
          </AppText>
        )}
        <AppText variant="caption" color={color}>
          {message}
        </AppText>
        {children}
      </View>
    </View>
  );
}

/** A button inside a `Notice`, where link text would lack contrast on the tinted fill. */
export function NoticeAction(props: {
  label: string;
  onPress(): void;
}): ReactNode {
  return (
    <View className="mt-1.5 flex-row">
      <Chip {...props} />
    </View>
  );
}
