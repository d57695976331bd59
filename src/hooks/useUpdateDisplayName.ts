import {useMutation, type UseMutationResult} from '@tanstack/react-query';
import type {Schemas} from '../domain/records';
import {updateCurrentUser} from '../services/users';
import {updateSessionUser} from '../store/sessionStore';
import {useAdapters, useApiClient} from './contexts';

export function useUpdateDisplayName(): UseMutationResult<
  void,
  Error,
  Schemas['UserUpdateRequest']
> {
  const adapters = useAdapters();
  const client = useApiClient();
  return useMutation({
    mutationFn: async request =>
      updateSessionUser(adapters, await updateCurrentUser(client, request)),
    meta: {hasInlineError: true},
  });
}
