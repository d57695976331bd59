import {useState} from 'react';
import {v4 as generateUuid} from 'uuid';
import {getDefaultHuntTimes} from '../../../domain/huntTimes';
import {
  buildCheckInDraft,
  buildEmptyDraft,
  findCheckInDraft,
  findCheckInLog,
  findDraft,
  type LogDraft,
} from '../../../domain/logDrafts';
import type {CheckIn, HuntLog} from '../../../domain/records';
import {addDays, isSameSlot} from '../../../domain/slots';
import {useCurrentUser} from '../../../hooks/contexts';
import {
  useActiveStands,
  useClub,
  useClubRecords,
} from '../../../hooks/useClubRecords';
import {useCurrentTimeMs, useToday} from '../../../hooks/useClubTime';
import type {LogParams} from '../../../navigation/routes/logs';

/**
 * Returns what the editor opens with: the requested log or draft, else the user's latest unlogged
 * check-in since yesterday, else an empty draft on the stand that the user booked.
 */
export function useInitialDraft(
  {logId, standId, checkInId}: NonNullable<LogParams['LogEditor']>,
  drafts: LogDraft[],
  logs: HuntLog[],
): LogDraft {
  const userId = useCurrentUser().id;
  const clubTime = {nowMs: useCurrentTimeMs(), timezone: useClub().timezone};
  const yesterday = addDays(useToday(), -1);
  const checkIns = useClubRecords('checkIns');
  const bookings = useClubRecords('bookings');
  const stands = useActiveStands();

  function findUnloggedCheckIn(): CheckIn | undefined {
    return checkIns
      .filter(
        checkIn =>
          checkIn.userId === userId &&
          checkIn.date >= yesterday &&
          (!standId || checkIn.standId === standId) &&
          !findCheckInLog(checkIn, logs),
      )
      .sort(
        (first, second) =>
          Date.parse(first.startedAt) - Date.parse(second.startedAt),
      )
      .at(-1);
  }

  function buildNewDraft(): LogDraft {
    const checkIn =
      checkIns.find(({id}) => id === checkInId) ?? findUnloggedCheckIn();
    if (checkIn) {
      return (
        findCheckInDraft(checkIn, drafts, logs) ??
        buildCheckInDraft(generateUuid(), checkIn, clubTime)
      );
    }
    const times = getDefaultHuntTimes(clubTime);
    const bookedStandId = bookings.find(
      booking => booking.userId === userId && isSameSlot(booking, times),
    )?.standId;
    const soleStandId = stands.length === 1 ? stands[0].id : '';
    return buildEmptyDraft(
      generateUuid(),
      standId ?? bookedStandId ?? soleStandId,
      times,
    );
  }

  const [draft] = useState(
    () => findDraft(logId ?? '', drafts, logs) ?? buildNewDraft(),
  );
  return draft;
}
