import {useMutation, useQueryClient} from '@tanstack/react-query';
import {useEffect} from 'react';
import {useTranslation} from 'react-i18next';
import {getReminderTimeMs} from '../domain/checkIns';
import {useAdapters, useSyncEngine} from './contexts';
import {useNextDueCheckIn, usePendingCheckOut} from './useCheckIns';
import {useStandNames} from './useClubRecords';
import {
  REMINDER_PERMISSION_QUERY_KEY,
  useReminderPermission,
} from './useReminderPermission';

const SCREENS_BY_KIND = {due: 'checkIn', undelivered: 'map'} as const;

interface ReminderRequest {
  kind: keyof typeof SCREENS_BY_KIND;
  timeMs: number;
  standName?: string;
}

/** Returns a function that replaces the club's reminder, or cancels it if passed null. */
function useReplaceReminder(): (request: ReminderRequest | null) => void {
  const {t} = useTranslation('translation', {keyPrefix: 'checkIn.reminders'});
  const {clock, reminders} = useAdapters();
  const queryClient = useQueryClient();
  const engine = useSyncEngine();
  const {clubId} = engine.scope;
  const id = `check-out-${clubId}`;

  async function replaceReminder(
    request: ReminderRequest | null,
  ): Promise<void> {
    if (!request) {
      return reminders.cancelReminder(id);
    }
    const {kind, timeMs, standName} = request;
    const delayMs = timeMs - engine.getTimeMs();
    if (delayMs > 0) {
      await reminders.scheduleReminder({
        id,
        // The OS fires by the device's clock, which can differ from the corrected one.
        fireAtMs: clock.getTimeMs() + delayMs,
        title: t(`${kind}.title`),
        body: t(`${kind}.message`, {stand: standName}),
        data: {target: {screen: SCREENS_BY_KIND[kind], clubId}},
      });
      await queryClient.invalidateQueries({
        queryKey: REMINDER_PERMISSION_QUERY_KEY,
      });
    }
  }

  // The scope serializes the calls, so that a cancellation cannot overtake a permission prompt.
  return useMutation({mutationFn: replaceReminder, scope: {id}}).mutate;
}

/** Keeps one local notification scheduled until the user's check-out has reached the server. */
export function useCheckOutReminder(): void {
  const engine = useSyncEngine();
  const replaceReminder = useReplaceReminder();
  const getStandName = useStandNames();
  const pendingCheckOut = usePendingCheckOut();
  const checkIn = useNextDueCheckIn() ?? pendingCheckOut;
  const kind = checkIn?.checkedOutAt ? 'undelivered' : 'due';
  const timeMs = checkIn && getReminderTimeMs(checkIn);
  const standName = checkIn && getStandName(checkIn.standId);
  // A change schedules again, which can prompt. The default keeps a first `denied` from being one.
  const permission = useReminderPermission() ?? 'denied';

  useEffect(() => {
    replaceReminder(timeMs === undefined ? null : {kind, timeMs, standName});
  }, [kind, permission, replaceReminder, standName, timeMs]);

  // Erasing the club can unmount this hook before it renders with `isAccessLost`.
  useEffect(
    () =>
      engine.store.subscribe(({isAccessLost}) => {
        if (isAccessLost) {
          replaceReminder(null);
        }
      }),
    [engine, replaceReminder],
  );
}
