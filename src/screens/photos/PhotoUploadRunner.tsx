import type {ReactNode} from 'react';
import {useStore} from 'zustand';
import {useSyncManager} from '../../hooks/contexts';
import {usePhotoUploader} from '../../hooks/usePhotoUploads';
import type {SyncEngine} from '../../sync/SyncEngine';

function ClubUploadRunner({engine}: {engine: SyncEngine}): ReactNode {
  usePhotoUploader(engine);
  return null;
}

/** Uploads the queued photos of all of the user's clubs, whichever is open. */
export function PhotoUploadRunner(): ReactNode {
  const manager = useSyncManager();
  const clubIds = useStore(manager.store, state => state.clubIds);
  return manager
    .listEngines()
    .filter(engine => clubIds.includes(engine.scope.clubId))
    .map(engine => (
      <ClubUploadRunner key={engine.scope.clubId} engine={engine} />
    ));
}
