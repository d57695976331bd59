import type {ReactNode} from 'react';
import {View} from 'react-native';
import Animated, {useAnimatedStyle, withTiming} from 'react-native-reanimated';
import {ListRow, type ListRowProps} from './ListRow';

const THUMB_TRAVEL = 20;

interface SwitchRowProps extends Pick<
  ListRowProps,
  'title' | 'subtitle' | 'leading'
> {
  value: boolean;
  onChange(value: boolean): void;
}

/** The whole row is the switch. It is drawn here because the system's thumb is white at night. */
export function SwitchRow({
  value,
  onChange,
  ...rowProps
}: SwitchRowProps): ReactNode {
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [
      {translateX: withTiming(value ? THUMB_TRAVEL : 0, {duration: 150})},
    ],
  }));
  return (
    <ListRow
      {...rowProps}
      role="switch"
      aria-checked={value}
      onPress={() => onChange(!value)}
      trailing={
        <View
          className={`h-8 w-control rounded-full p-1 ${value ? 'bg-ink' : 'bg-surface-raised'}`}>
          <Animated.View style={thumbStyle}>
            <View
              className={`h-6 w-6 rounded-full ${value ? 'bg-on-ink' : 'bg-muted'}`}
            />
          </Animated.View>
        </View>
      }
    />
  );
}
