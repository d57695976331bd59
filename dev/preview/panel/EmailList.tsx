import {useQuery} from '@tanstack/react-query';
import type {ReactNode} from 'react';
import type {PreviewAdapters} from '../adapters';
import {listEmails} from '../devApi';

export function EmailList({adapters}: {adapters: PreviewAdapters}): ReactNode {
  const {data: emails = []} = useQuery({
    queryKey: ['emails'],
    queryFn: () => listEmails(adapters),
  });
  return (
    <section>
      <h2>Sent e-mail</h2>
      {emails.length === 0 && <p>Sign-in codes and alerts appear here.</p>}
      {emails
        .map(({recipient, subject, body}, index) => (
          <details key={index}>
            <summary>
              <strong>{subject}</strong>
              {recipient}
            </summary>
            {body}
          </details>
        ))
        .reverse()}
    </section>
  );
}
