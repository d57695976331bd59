import {useEffect} from 'react';
import {AppState} from 'react-native';
import {revokeEndedSession} from '../store/sessionStore';
import {useAdapters} from './contexts';

const REVOCATION_RETRY_INTERVAL_MS = 15_000;

/** Revokes the token of an ended session: at once, and again until the server responds. */
export function useTokenRevocation(): void {
  const adapters = useAdapters();
  useEffect(() => {
    const attemptRevocation = (): Promise<void> => revokeEndedSession(adapters);
    attemptRevocation();
    const timer = setInterval(
      () => AppState.currentState !== 'background' && attemptRevocation(),
      REVOCATION_RETRY_INTERVAL_MS,
    );
    const unsubscribe = adapters.network.subscribe(attemptRevocation);
    return () => {
      clearInterval(timer);
      unsubscribe();
    };
  }, [adapters]);
}
