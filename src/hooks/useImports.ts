import {useMutation, type UseMutationResult} from '@tanstack/react-query';
import {v4 as generateUuid} from 'uuid';
import type {ImportedWaypoint, ImportPreview} from '../domain/imports';
import {serializeInstant} from '../domain/slots';
import type {PickedDocument} from '../platform/files';
import {previewImport} from '../services/imports';
import type {OperationInput} from '../sync/operations';
import {useApiClient, useSyncEngine} from './contexts';

export function usePreviewImport(): UseMutationResult<
  ImportPreview,
  Error,
  PickedDocument
> {
  const client = useApiClient();
  const {clubId} = useSyncEngine().scope;
  return useMutation({
    mutationFn: file => previewImport(client, clubId, file),
    meta: {hasInlineError: true},
  });
}

function buildStandOperation(
  {name, type, lat, lng, notes, preferredWindSectors}: ImportedWaypoint,
  updatedAt: string,
): OperationInput {
  const fields = {name, type, lat, lng, notes, preferredWindSectors};
  return {
    type: 'stand.save',
    payload: {...fields, id: generateUuid(), updatedAt},
  };
}

export function useImportStands(): UseMutationResult<
  void,
  Error,
  ImportedWaypoint[]
> {
  const engine = useSyncEngine();
  return useMutation({
    mutationFn(waypoints) {
      const updatedAt = serializeInstant(engine.getTimeMs());
      return engine.enqueueOperations(
        waypoints.map(waypoint => buildStandOperation(waypoint, updatedAt)),
      );
    },
  });
}
