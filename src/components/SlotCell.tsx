import type {ReactNode} from 'react';
import {Pressable, View} from 'react-native';
import type {SlotStatus} from '../domain/slotStatus';
import {AppText} from './AppText';
import {TONES} from './tones';

interface SlotCellProps {
  status: SlotStatus;
  label: string;
  accessibilityLabel: string;
  hasEnded: boolean;
  isSelected?: boolean;
  onPress(): void;
}

const SELECTED_TONE = {fillClass: 'bg-ink', color: 'on-ink'} as const;

/** One stand's slot, in the Stand sheet's week and on the club board. */
export function SlotCell({
  status,
  label,
  accessibilityLabel,
  hasEnded,
  isSelected = false,
  onPress,
}: SlotCellProps): ReactNode {
  const {fillClass, color} = isSelected
    ? SELECTED_TONE
    : TONES[hasEnded ? 'neutral' : status.kind];
  const pendingClass = `border border-dashed border-mine ${isSelected ? fillClass : 'bg-transparent'}`;
  return (
    <Pressable
      role="button"
      aria-label={accessibilityLabel}
      disabled={hasEnded}
      onPress={onPress}
      className="min-w-touch flex-1 p-0.5 active:opacity-70">
      <View
        className={`min-h-touch grow items-center justify-center rounded-[14px] px-0.5 ${status.isPending ? pendingClass : fillClass}`}>
        <AppText
          variant="label"
          color={color}
          numberOfLines={1}
          maxFontSizeMultiplier={1.3}>
          {label}
        </AppText>
      </View>
    </Pressable>
  );
}
