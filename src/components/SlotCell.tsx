import {memo, type ReactNode} from 'react';
import {Pressable, View} from 'react-native';
import type {DateSlot} from '../domain/slots';
import type {SlotStatus} from '../domain/slotStatus';
import {AppText} from './AppText';
import {TONES} from './tones';

interface SlotCellProps
  extends DateSlot, Pick<SlotStatus, 'kind' | 'isPending'> {
  label: string;
  accessibilityLabel: string;
  hasEnded: boolean;
  isSelected?: boolean;
  onPress(dateSlot: DateSlot): void;
}

const SELECTED_TONE = {fillClass: 'bg-ink', color: 'on-ink'} as const;

/** One stand's slot, in the Stand sheet's week and on the club board. */
export const SlotCell = memo(
  ({
    date,
    slot,
    kind,
    isPending,
    label,
    accessibilityLabel,
    hasEnded,
    isSelected = false,
    onPress,
  }: SlotCellProps): ReactNode => {
    const {fillClass, color} = isSelected
      ? SELECTED_TONE
      : TONES[hasEnded ? 'neutral' : kind];
    const pendingClass = `border border-dashed border-mine ${isSelected ? fillClass : 'bg-transparent'}`;
    return (
      <Pressable
        role="button"
        aria-label={accessibilityLabel}
        disabled={hasEnded}
        onPress={() => onPress({date, slot})}
        className="min-w-touch flex-1 p-0.5 active:opacity-70">
        <View
          className={`min-h-touch grow items-center justify-center rounded-[14px] px-0.5 ${isPending ? pendingClass : fillClass}`}>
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
  },
);
