import {useFocusEffect} from '@react-navigation/native';
import {useCallback} from 'react';
import {fetchCurrentUser} from '../services/users';
import {updateSessionUser} from '../store/sessionStore';
import {useAdapters, useApiClient} from './contexts';

/** Fetches the user on focus, because another device may have changed the name. */
export function useRefreshCurrentUser(): void {
  const adapters = useAdapters();
  const client = useApiClient();
  useFocusEffect(
    useCallback(() => {
      const controller = new AbortController();
      // After a failure, the screen keeps the stored user.
      fetchCurrentUser(client, controller.signal)
        .then(user => updateSessionUser(adapters, user))
        .catch(() => {});
      // A late response would replace a name that the next screen has saved.
      return () => controller.abort();
    }, [adapters, client]),
  );
}
