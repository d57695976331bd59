import {useQuery} from '@tanstack/react-query';
import type {ReactNode} from 'react';
import type {PreviewAdapters} from '../adapters';
import {listPushes, type RecordedPush} from '../devApi';

const notifications: RecordedPush[] = [];
let deliveredPushCount = 0;

/** Acts as the OS: delivers new pushes and due reminders, and returns the visible ones. */
async function deliverNotifications(
  adapters: PreviewAdapters,
): Promise<RecordedPush[]> {
  const reminders = adapters.reminders.takeDueReminders(
    adapters.clock.getTimeMs(),
  );
  notifications.push(
    ...reminders.map(reminder => ({...reminder, message: reminder.body})),
  );

  // Reminders are shown without a connection too.
  const pushes = await listPushes(
    adapters,
    await adapters.push.getToken(),
  ).catch(() => []);
  for (const push of pushes.slice(deliveredPushCount)) {
    deliveredPushCount += 1;
    notifications.push(push);
    adapters.push.emitReceive(push.data);
  }
  return notifications.filter(notification => notification.title !== null);
}

export function PushList({adapters}: {adapters: PreviewAdapters}): ReactNode {
  const {data: pushes = []} = useQuery({
    queryKey: ['pushes'],
    queryFn: () => deliverNotifications(adapters),
    networkMode: 'always',
  });
  return (
    <section>
      <h2>Notifications on this phone</h2>
      {pushes.length === 0 && (
        <p>Pushes and reminders appear here. Click one to open it.</p>
      )}
      {pushes
        .map(({title, message, data}, index) => (
          <button key={index} onClick={() => adapters.push.emitOpen(data)}>
            <strong>{title}</strong>
            {message}
          </button>
        ))
        .reverse()}
    </section>
  );
}
