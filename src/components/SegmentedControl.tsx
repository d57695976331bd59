import type {ReactNode} from 'react';
import {Pressable, View} from 'react-native';
import {AppText} from './AppText';

interface SegmentedControlProps<Value> {
  label: string;
  options: readonly {value: Value; label: string; isDisabled?: boolean}[];
  value: Value;
  onChange(value: Value): void;
  /** Omits the track and sizes the segments to their labels, for use inside another control. */
  isEmbedded?: boolean;
}

export function SegmentedControl<Value extends string>({
  label,
  options,
  value,
  onChange,
  isEmbedded = false,
}: SegmentedControlProps<Value>): ReactNode {
  return (
    <View
      role="radiogroup"
      aria-label={label}
      className={`flex-row ${isEmbedded ? '' : 'rounded-full bg-surface-raised p-1'}`}>
      {options.map(option => {
        const isSelected = option.value === value;
        return (
          <Pressable
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            disabled={option.isDisabled}
            onPress={() => onChange(option.value)}
            className={`min-h-touch min-w-14 items-center justify-center rounded-full px-2 active:opacity-70 ${isEmbedded ? '' : 'flex-1'} ${isSelected ? 'bg-ink' : 'bg-transparent'} ${option.isDisabled ? 'opacity-30' : ''}`}>
            <AppText
              variant="label"
              color={isSelected ? 'on-ink' : 'foreground'}
              numberOfLines={1}>
              {option.label}
            </AppText>
          </Pressable>
        );
      })}
    </View>
  );
}
