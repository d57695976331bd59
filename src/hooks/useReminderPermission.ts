import {useQuery} from '@tanstack/react-query';
import type {ReminderPermission} from '../platform/notifications';
import {useAdapters} from './contexts';
import {useOwnCheckIns} from './useCheckIns';

export const REMINDER_PERMISSION_QUERY_KEY = ['reminderPermission'];

/** Read again whenever the app returns to the foreground, as it does from the system settings. */
export function useReminderPermission(): ReminderPermission | undefined {
  const {reminders} = useAdapters();
  return useQuery({
    queryKey: REMINDER_PERMISSION_QUERY_KEY,
    queryFn: () => reminders.getPermission(),
    enabled: useOwnCheckIns().length > 0,
  }).data;
}
