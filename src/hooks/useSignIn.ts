import {
  useMutation,
  useQuery,
  type UseMutationResult,
} from '@tanstack/react-query';
import type {Schemas} from '../domain/records';
import {
  createAppleNonce,
  createAppleToken,
  createToken,
  fetchSignInMethods,
  requestSignInCode,
} from '../services/auth';
import {startSession} from '../store/sessionStore';
import {useAdapters, useApiClient} from './contexts';

const RETRY_INTERVAL_MS = 15_000;

export function useRequestSignInCode(): UseMutationResult<void, Error, string> {
  const client = useApiClient();
  return useMutation({
    mutationFn: email => requestSignInCode(client, email),
    meta: {hasInlineError: true},
  });
}

export function useSignInWithCode(): UseMutationResult<
  void,
  Error,
  Schemas['TokenRequest']
> {
  const adapters = useAdapters();
  const client = useApiClient();
  return useMutation({
    mutationFn: async request =>
      startSession(adapters, await createToken(client, request)),
    meta: {hasInlineError: true},
  });
}

/** True when both the phone and the server support Sign in with Apple. */
export function useIsAppleSignInOffered(): boolean {
  const {appleSignIn} = useAdapters();
  const client = useApiClient();
  const {data: methods} = useQuery({
    queryKey: ['signInMethods'],
    queryFn: () => fetchSignInMethods(client),
    enabled: appleSignIn.isSupported,
    refetchInterval: ({state}) => (state.data ? false : RETRY_INTERVAL_MS),
  });
  return methods?.apple ?? false;
}

/** Succeeds without starting a session when the user cancels. */
export function useSignInWithApple(): UseMutationResult<void, Error, void> {
  const adapters = useAdapters();
  const client = useApiClient();
  return useMutation({
    mutationFn: async () => {
      const nonce = await createAppleNonce(client);
      const credential = await adapters.appleSignIn.requestCredential(nonce);
      if (!credential) {
        return;
      }
      const {identityToken, authorizationCode, fullName} = credential;
      if (!authorizationCode) {
        throw new Error('Apple credential has no authorizationCode');
      }
      const credentials = await createAppleToken(client, {
        identityToken,
        authorizationCode,
        nonce,
      });
      await startSession(adapters, credentials, fullName);
    },
  });
}
