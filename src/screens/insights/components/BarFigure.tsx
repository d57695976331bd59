import type {ReactNode} from 'react';
import {View} from 'react-native';
import {AppText} from '../../../components/AppText';

interface BarFigureProps {
  value: string;
  /** What `value` is based on, such as its hunt count. */
  basis: string;
  className?: string;
}

export function BarFigure({
  value,
  basis,
  className = '',
}: BarFigureProps): ReactNode {
  return (
    <View
      className={`flex-row items-center justify-between gap-x-1.5 ${className}`}>
      <AppText variant="label">{value}</AppText>
      <AppText variant="caption" color="muted">
        {basis}
      </AppText>
    </View>
  );
}
