import type {ReactNode} from 'react';
import {View, type ViewProps} from 'react-native';

/** The surface of every control that is drawn over the map. */
export const FLOATING_SURFACE_CLASS = 'border border-border bg-surface/95';

export function FloatingCard({className = '', ...props}: ViewProps): ReactNode {
  return (
    <View
      className={`rounded-card px-4 py-2.5 ${FLOATING_SURFACE_CLASS} ${className}`}
      {...props}
    />
  );
}
