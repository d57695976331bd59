import {useMutation, type UseMutationResult} from '@tanstack/react-query';
import type {Schemas} from '../domain/records';
import {createToken, requestSignInCode} from '../services/auth';
import {updateCurrentUser} from '../services/users';
import {startSession, useSessionStore} from '../store/sessionStore';
import {useAdapters, useApiClient} from './contexts';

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

export function useUpdateDisplayName(): UseMutationResult<
  void,
  Error,
  Schemas['UserUpdateRequest']
> {
  const adapters = useAdapters();
  const client = useApiClient();
  return useMutation({
    mutationFn: async request => {
      const user = await updateCurrentUser(client, request);
      const {credentials} = useSessionStore.getState();
      if (credentials) {
        await startSession(adapters, {...credentials, user});
      }
    },
  });
}
