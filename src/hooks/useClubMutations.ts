import {useMutation, type UseMutationResult} from '@tanstack/react-query';
import type {ApiClient} from '../services/client';
import type {OperationInput} from '../sync/operations';
import {useApiClient, useSyncEngine} from './contexts';

/** Stores operations in the outbox. It succeeds once they are stored, with or without signal. */
export function useEnqueueOperations(): UseMutationResult<
  void,
  Error,
  OperationInput[]
> {
  const engine = useSyncEngine();
  return useMutation({mutationFn: inputs => engine.enqueueOperations(inputs)});
}

/** Calls a club route that needs a connection, then pulls, so that its effect is on screen. */
export function useClubRequest<Result, Input = void>(
  sendRequest: (
    client: ApiClient,
    clubId: string,
    input: Input,
  ) => Promise<Result>,
  meta?: {hasInlineError: boolean},
): UseMutationResult<Result, Error, Input> {
  const client = useApiClient();
  const engine = useSyncEngine();
  return useMutation({
    mutationFn: input => sendRequest(client, engine.scope.clubId, input),
    onSuccess: () => engine.sync(),
    meta,
  });
}
