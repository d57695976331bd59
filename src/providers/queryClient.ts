import {MutationCache, notifyManager, QueryClient} from '@tanstack/react-query';
import {notifyFailure} from '../components/Toast';
import {getErrorMessage} from '../i18n/errorMessages';

// The default timer lets a second tap arrive before `isPending` disables a button.
notifyManager.setScheduler(queueMicrotask);

/** A failed mutation shows a toast, unless its `meta.hasInlineError` says that its screen reports it. */
export function createQueryClient(): QueryClient {
  return new QueryClient({
    // The radio's state is unreliable in the field, so every request is attempted.
    defaultOptions: {
      queries: {
        networkMode: 'always',
        refetchOnReconnect: true,
        retry: false,
        gcTime: Infinity,
      },
      // A pending mutation without an observer restarts this timer until it settles.
      mutations: {networkMode: 'always', gcTime: 1000},
    },
    mutationCache: new MutationCache({
      onError: (error, _variables, _result, mutation) => {
        if (!mutation.meta?.hasInlineError) {
          notifyFailure(getErrorMessage(error));
        }
      },
    }),
  });
}
