import type {PreviewAdapters} from '../adapters';
import {listPushes, type RecordedPush} from '../devApi';

const notifications: RecordedPush[] = [];
let deliveredPushCount = 0;

async function deliverPushes(adapters: PreviewAdapters): Promise<void> {
  const pushes = await listPushes(adapters, await adapters.push.getToken());
  for (const push of pushes.slice(deliveredPushCount)) {
    notifications.push(push);
    adapters.push.emitReceive(push.data);
  }
  // The count decreases after a restart of the server, which records pushes in memory.
  deliveredPushCount = pushes.length;
}

/** Acts as the OS: delivers new pushes and due reminders, and returns the visible ones. */
export async function deliverNotifications(
  adapters: PreviewAdapters,
): Promise<RecordedPush[]> {
  const reminders = adapters.reminders.dequeueDueReminders(
    adapters.clock.getTimeMs(),
  );
  notifications.push(
    ...reminders.map(reminder => ({...reminder, message: reminder.body})),
  );
  // Reminders are shown without a connection too.
  await deliverPushes(adapters).catch(() => {});
  return notifications.filter(notification => notification.title !== null);
}
