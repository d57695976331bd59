import {useEffect, useState} from 'react';
import {useStore} from 'zustand';
import {isActiveMember} from '../../../domain/members';
import type {ClubSummary} from '../../../domain/records';
import {useSyncManager} from '../../../hooks/contexts';
import type {SyncManager} from '../../../sync/SyncManager';

function listStoredClubs(manager: SyncManager): ClubSummary[] {
  return manager.listEngines().flatMap(engine => {
    const {records, isAccessLost} = engine.store.getState();
    if (!records || isAccessLost) {
      return [];
    }
    const {club, role, members} = records;
    const memberCount = members.filter(isActiveMember).length;
    return {id: club.id, name: club.name, role, memberCount};
  });
}

/** Returns the clubs that have records on this device, which the cached club list may lack. */
export function useStoredClubs(): ClubSummary[] {
  const manager = useSyncManager();
  const clubIds = useStore(manager.store, state => state.clubIds);
  const [clubs, setClubs] = useState(() => listStoredClubs(manager));

  useEffect(() => {
    const updateClubs = (): void => setClubs(listStoredClubs(manager));
    updateClubs();
    const subscriptions = manager
      .listEngines()
      .map(engine => engine.store.subscribe(updateClubs));
    return () => subscriptions.forEach(unsubscribe => unsubscribe());
  }, [manager, clubIds]);

  return clubs;
}
