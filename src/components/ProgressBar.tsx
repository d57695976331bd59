import type {ReactNode} from 'react';
import {View} from 'react-native';

/** `progress` is a fraction from 0 to 1. */
export function ProgressBar({
  label,
  progress,
}: {
  label: string;
  progress: number;
}): ReactNode {
  const percent = Math.round(progress * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      className="h-2 overflow-hidden rounded-full bg-surface-raised">
      <View
        className="h-2 rounded-full bg-chart-am"
        style={{width: `${percent}%`}}
      />
    </View>
  );
}
