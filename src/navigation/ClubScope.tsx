import {type PropsWithChildren, type ReactNode} from 'react';
import {useStore} from 'zustand';
import {SyncEngineContext, useSyncManager} from '../hooks/contexts';
import {useClubStore} from '../store/clubStore';
import type {SyncEngine} from '../sync/SyncEngine';

interface ClubScopeProps {
  /** Rendered, with the engine but without records, until the club is loaded. */
  fallback?: ReactNode;
}

/** Provides `engine`, and renders `children` once it has records. */
export function EngineScope({
  engine,
  fallback,
  children,
}: PropsWithChildren<ClubScopeProps & {engine: SyncEngine}>): ReactNode {
  const isLoaded = useStore(engine.store, state => state.records !== null);
  return (
    <SyncEngineContext value={engine}>
      {isLoaded ? children : fallback}
    </SyncEngineContext>
  );
}

/** Provides the selected club's sync engine, and renders `children` once it has records. */
export function ClubScope(props: PropsWithChildren<ClubScopeProps>): ReactNode {
  const manager = useSyncManager();
  const clubId = useClubStore(state => state.clubId);
  return (
    clubId && (
      <EngineScope key={clubId} engine={manager.getEngine(clubId)} {...props} />
    )
  );
}
