import {FlashList} from '@shopify/flash-list';
import type {ComponentProps, ReactNode} from 'react';

// Rows within this distance of the viewport are mounted, and render again on each filter change.
const DRAW_DISTANCE = 250;

export function VirtualList<Item>(
  props: ComponentProps<typeof FlashList<Item>>,
): ReactNode {
  return (
    <FlashList
      drawDistance={DRAW_DISTANCE}
      maintainVisibleContentPosition={{disabled: true}}
      {...props}
    />
  );
}
