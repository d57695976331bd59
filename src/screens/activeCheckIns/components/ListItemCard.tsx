import type {ReactNode} from 'react';
import {Pressable, View} from 'react-native';
import {CardSegment} from '../../../components/Card';
import type {ListItem} from '../hooks/useListItems';
import {BookingRow} from './BookingRow';
import {CheckInSummary} from './CheckInSummary';
import {OverdueCard} from './OverdueCard';

interface ListItemCardProps {
  item: ListItem;
  onOpenCheckIn(checkInId: string): void;
}

/** An overdue hunter has a card of their own. The rows of another section share one. */
export function ListItemCard({
  item: {section, row, isFirst, isLast},
  onOpenCheckIn,
}: ListItemCardProps): ReactNode {
  if (section === 'overdue') {
    return (
      <View className={isLast ? 'pb-0' : 'pb-3'}>
        <OverdueCard checkIn={row} />
      </View>
    );
  }
  return (
    <CardSegment isFirst={isFirst} isLast={isLast}>
      {section === 'booked' ? (
        <BookingRow booking={row} />
      ) : (
        <Pressable
          role="button"
          onPress={() => onOpenCheckIn(row.id)}
          className="py-2 active:opacity-70">
          <CheckInSummary checkIn={row} />
        </Pressable>
      )}
    </CardSegment>
  );
}
