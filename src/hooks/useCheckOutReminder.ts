import {useMutation, useQuery, useQueryClient} from '@tanstack/react-query';
import {useEffect} from 'react';
import {useTranslation} from 'react-i18next';
import type {CheckIn} from '../domain/records';
import type {ReminderPermission} from '../platform/notifications';
import {useAdapters, useSyncEngine} from './contexts';
import {useOwnCheckIns} from './useCheckIns';
import {useStandNames, useSyncState} from './useClubRecords';

const PERMISSION_QUERY_KEY = ['reminderPermission'];

interface ReminderRequest {
  /** Undefined cancels the club's reminder. */
  dueAt?: string;
  standName?: string;
}

/** Read again whenever the app returns to the foreground, as it does from the system settings. */
export function useReminderPermission(): ReminderPermission | undefined {
  const {reminders} = useAdapters();
  return useQuery({
    queryKey: PERMISSION_QUERY_KEY,
    queryFn: () => reminders.getPermission(),
    enabled: useOwnCheckIns().length > 0,
  }).data;
}

/** Returns the user's check-in that has the earliest expected check-out time. */
export function useNextDueCheckIn(): CheckIn | undefined {
  return useOwnCheckIns()
    .sort(
      (first, second) =>
        Date.parse(second.expectedCheckOutAt) -
        Date.parse(first.expectedCheckOutAt),
    )
    .at(-1);
}

function useReplaceReminder(): (request: ReminderRequest) => void {
  const {t} = useTranslation('translation', {keyPrefix: 'checkIn.reminder'});
  const {clock, reminders} = useAdapters();
  const queryClient = useQueryClient();
  const engine = useSyncEngine();
  const {clubId} = engine.scope;
  const id = `check-out-${clubId}`;

  async function replaceReminder({
    dueAt,
    standName,
  }: ReminderRequest): Promise<void> {
    if (!dueAt) {
      return reminders.cancelReminder(id);
    }
    const delayMs = Date.parse(dueAt) - engine.getTimeMs();
    if (delayMs > 0) {
      await reminders.scheduleReminder({
        id,
        // The OS fires by the device's clock, which can differ from the corrected one.
        fireAtMs: clock.getTimeMs() + delayMs,
        title: t('title'),
        body: t('message', {stand: standName}),
        data: {kind: 'check_out_reminder', target: {screen: 'checkIn', clubId}},
      });
      await queryClient.invalidateQueries({queryKey: PERMISSION_QUERY_KEY});
    }
  }

  // The scope serializes the calls, so that a cancellation cannot overtake a permission prompt.
  return useMutation({mutationFn: replaceReminder, scope: {id}}).mutate;
}

/** Keeps one local notification scheduled for the user's next check-out in this club. */
export function useCheckOutReminder(): void {
  const replaceReminder = useReplaceReminder();
  const permission = useReminderPermission();
  const getStandName = useStandNames();
  const isAccessLost = useSyncState(state => state.isAccessLost);
  const checkIn = useNextDueCheckIn();
  const dueAt = isAccessLost ? undefined : checkIn?.expectedCheckOutAt;
  const standName = checkIn && getStandName(checkIn.standId);

  // A reminder that was refused is scheduled again when `permission` changes.
  useEffect(() => {
    replaceReminder({dueAt, standName});
  }, [dueAt, permission, replaceReminder, standName]);
}
