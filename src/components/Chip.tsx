import type {ReactNode} from 'react';
import {Pressable} from 'react-native';
import {AppText} from './AppText';
import {Icon, type Glyph} from './Icon';

interface ChipProps {
  label: string;
  onPress(): void;
  role?: 'button' | 'radio' | 'checkbox';
  isSelected?: boolean;
  trailingGlyph?: Glyph;
  accessibilityLabel?: string;
}

export function Chip({
  label,
  onPress,
  role = 'button',
  isSelected = false,
  trailingGlyph,
  accessibilityLabel,
}: ChipProps): ReactNode {
  const color = isSelected ? 'on-ink' : 'foreground';
  return (
    <Pressable
      role={role}
      aria-label={accessibilityLabel}
      aria-checked={role === 'button' ? undefined : isSelected}
      onPress={() => onPress()}
      className={`min-h-touch max-w-64 flex-row items-center gap-1.5 rounded-full border px-4 active:opacity-70 ${isSelected ? 'border-ink bg-ink' : 'border-border bg-surface'}`}>
      <AppText
        variant="label"
        color={color}
        numberOfLines={1}
        className="shrink">
        {label}
      </AppText>
      {trailingGlyph && <Icon glyph={trailingGlyph} color={color} size={16} />}
    </Pressable>
  );
}
