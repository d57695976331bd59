import {QueryClient, QueryClientProvider} from '@tanstack/react-query';
import type {ReactNode} from 'react';
import type {PreviewAdapters} from '../adapters';
import {EmailList} from './EmailList';
import {LoginList} from './LoginList';
import './panel.css';
import {PushList} from './PushList';

const queryClient = new QueryClient({
  defaultOptions: {queries: {refetchInterval: 1500, retry: false}},
});

export function Panel({adapters}: {adapters: PreviewAdapters}): ReactNode {
  return (
    <QueryClientProvider client={queryClient}>
      <LoginList adapters={adapters} />
      <PushList adapters={adapters} />
      <EmailList adapters={adapters} />
    </QueryClientProvider>
  );
}
