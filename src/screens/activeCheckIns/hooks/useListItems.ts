import {useMemo} from 'react';
import {isOverdue, listBookingsWithoutCheckIn} from '../../../domain/checkIns';
import type {Booking, CheckIn} from '../../../domain/records';
import {useUnresolvedCheckIns} from '../../../hooks/useCheckIns';
import {useClubRecords} from '../../../hooks/useClubRecords';
import {useCurrentSlot, useCurrentTimeMs} from '../../../hooks/useClubTime';

interface SectionItem<Section, Row> {
  section: Section;
  row: Row;
  isFirst: boolean;
  isLast: boolean;
}

export type ListItem =
  SectionItem<'overdue' | 'out', CheckIn> | SectionItem<'booked', Booking>;

function buildSection<Section extends string, Row>(
  section: Section,
  rows: Row[],
): SectionItem<Section, Row>[] {
  return rows.map((row, index) => ({
    section,
    row,
    isFirst: index === 0,
    isLast: index === rows.length - 1,
  }));
}

export function useListItems(): ListItem[] {
  const unresolvedCheckIns = useUnresolvedCheckIns();
  const checkIns = useClubRecords('checkIns');
  const bookings = useClubRecords('bookings');
  const currentSlot = useCurrentSlot();
  const nowMs = useCurrentTimeMs();

  return useMemo(
    () => [
      // Newest first, so that a check-in forgotten days ago does not precede today's alert.
      ...buildSection(
        'overdue',
        unresolvedCheckIns.filter(row => isOverdue(row, nowMs)).reverse(),
      ),
      ...buildSection(
        'out',
        unresolvedCheckIns.filter(row => !isOverdue(row, nowMs)),
      ),
      ...buildSection(
        'booked',
        listBookingsWithoutCheckIn(bookings, checkIns, currentSlot),
      ),
    ],
    [bookings, checkIns, currentSlot, nowMs, unresolvedCheckIns],
  );
}
