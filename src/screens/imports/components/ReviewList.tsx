import type {ReactNode} from 'react';
import {View} from 'react-native';
import {AppText} from '../../../components/AppText';
import {CardSegment} from '../../../components/Card';
import {VirtualList} from '../../../components/VirtualList';

interface ReviewListProps<Item> {
  caption: string;
  captionColor?: 'muted' | 'warning';
  /** A control beside the caption. */
  action?: ReactNode;
  items: Item[];
  renderRow(item: Item): ReactNode;
}

export function ReviewList<Item>({
  caption,
  captionColor = 'muted',
  action,
  items,
  renderRow,
}: ReviewListProps<Item>): ReactNode {
  return (
    <VirtualList
      data={items}
      ListHeaderComponent={
        <View className="min-h-touch flex-row items-center gap-3 px-gutter">
          <AppText
            aria-live="polite"
            variant="caption"
            color={captionColor}
            className="flex-1 py-2">
            {caption}
          </AppText>
          {action}
        </View>
      }
      renderItem={({item, index}) => (
        <View className="px-gutter">
          <CardSegment
            isFirst={index === 0}
            isLast={index === items.length - 1}>
            {renderRow(item)}
          </CardSegment>
        </View>
      )}
    />
  );
}
