import type {ReactNode} from 'react';
import {Pressable, View} from 'react-native';
import type {ColorToken} from '../theme/palettes';
import {AppText} from './AppText';
import {FLOATING_SURFACE_CLASS} from './FloatingCard';
import {Icon, type Glyph} from './Icon';

interface FloatingChipProps {
  glyph: Glyph;
  label: string;
  onPress(): void;
  color?: ColorToken;
  accessibilityLabel?: string;
}

export function FloatingChip({
  glyph,
  label,
  onPress,
  color,
  accessibilityLabel,
}: FloatingChipProps): ReactNode {
  return (
    <Pressable
      role="button"
      aria-label={accessibilityLabel}
      onPress={() => onPress()}
      className="min-h-touch max-w-full justify-center self-start active:opacity-70">
      <View
        className={`min-h-9 flex-row items-center gap-1.5 rounded-full px-3 ${FLOATING_SURFACE_CLASS}`}>
        <Icon glyph={glyph} color={color} size={16} />
        <AppText
          variant="label"
          color={color}
          numberOfLines={1}
          className="shrink">
          {label}
        </AppText>
      </View>
    </Pressable>
  );
}
