import {useQuery} from '@tanstack/react-query';
import type {ReactNode} from 'react';
import type {PreviewAdapters} from '../adapters';
import {deliverNotifications} from './deliverNotifications';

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
