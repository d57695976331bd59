import type {PropsWithChildren, ReactNode} from 'react';
import {View, type ViewProps} from 'react-native';

export function Card({className = '', ...props}: ViewProps): ReactNode {
  return (
    <View
      className={`gap-3 rounded-card border border-border bg-surface p-4 ${className}`}
      {...props}
    />
  );
}

/** A card of `ListRow`s, which bring their own vertical padding. */
export function ListCard({children}: PropsWithChildren): ReactNode {
  return (
    <CardSegment isFirst isLast>
      {children}
    </CardSegment>
  );
}

interface CardSegmentProps {
  isFirst: boolean;
  isLast: boolean;
}

/** One item of a virtualized list whose items together look like a `ListCard`. */
export function CardSegment({
  isFirst,
  isLast,
  children,
}: PropsWithChildren<CardSegmentProps>): ReactNode {
  const topClass = isFirst ? 'rounded-t-card border-t pt-2' : '';
  const bottomClass = isLast ? 'rounded-b-card border-b pb-2' : '';
  return (
    <View
      className={`border-x border-border bg-surface px-4 ${topClass} ${bottomClass}`}>
      {children}
    </View>
  );
}
