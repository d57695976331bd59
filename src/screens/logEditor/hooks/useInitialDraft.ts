import {useState} from 'react';
import {v4 as generateUuid} from 'uuid';
import {buildNewDraft} from '../../../domain/logDefaults';
import {findDraft, type LogDraft} from '../../../domain/logDrafts';
import type {HuntLog} from '../../../domain/records';
import {useCurrentUser} from '../../../hooks/contexts';
import {useActiveStands, useClubRecords} from '../../../hooks/useClubRecords';
import {useClubTime} from '../../../hooks/useClubTime';
import type {LogParams} from '../../../navigation/routes/logs';

/** Returns what the editor opens with: the requested log or draft, else a new one. */
export function useInitialDraft(
  params: NonNullable<LogParams['LogEditor']>,
  drafts: LogDraft[],
  logs: HuntLog[],
): LogDraft {
  const clubTime = useClubTime();
  const records = {
    userId: useCurrentUser().id,
    checkIns: useClubRecords('checkIns'),
    bookings: useClubRecords('bookings'),
    activeStands: useActiveStands(),
    drafts,
    logs,
  };
  const [draft] = useState(
    () =>
      findDraft(params.logId ?? '', drafts, logs) ??
      buildNewDraft(generateUuid(), params, records, clubTime),
  );
  return draft;
}
