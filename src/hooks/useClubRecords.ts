/** Reads the selected club from memory. None of these hooks waits for the network. */

import {t} from 'i18next';
import {useCallback} from 'react';
import {indexById, memoizeByIdentity} from '../domain/collections';
import {hasAdminRights} from '../domain/members';
import type {Club, ClubRecords, Member, Stand} from '../domain/records';
import {listActiveStands} from '../domain/stands';
import type {SyncState} from '../sync/SyncEngine';
import {useSyncEngine} from './contexts';
import {useScreenStore} from './useScreenStore';

const getStandsById = memoizeByIdentity(indexById<Stand>);
const getActiveStands = memoizeByIdentity(listActiveStands);
const getNamesByUserId = memoizeByIdentity(
  (members: Member[]) =>
    new Map(members.map(member => [member.userId, member.displayName])),
);

/** `select` must return a stable value: a field or a primitive, not a new object. */
export function useSyncState<Value>(
  select: (state: SyncState) => Value,
): Value {
  return useScreenStore(useSyncEngine().store, select);
}

/** Returns one table. Its identity changes only when its content may have changed. */
export function useClubRecords<Table extends keyof ClubRecords>(
  table: Table,
): ClubRecords[Table] {
  return useSyncState(({records}) => {
    if (!records) {
      throw new Error(`table=${table} was read before the club was loaded`);
    }
    return records[table];
  });
}

export function useClub(): Club {
  return useClubRecords('club');
}

export function useIsAdmin(): boolean {
  return hasAdminRights(useClubRecords('role'));
}

export function useIsOwner(): boolean {
  return useClubRecords('role') === 'owner';
}

/** Includes archived stands. */
export function useStandsById(): Map<string, Stand> {
  return getStandsById(useClubRecords('stands'));
}

/** Sorted by name. */
export function useActiveStands(): Stand[] {
  return getActiveStands(useClubRecords('stands'));
}

export function useStandNames(): (standId: string) => string {
  const standsById = useStandsById();
  return useCallback(
    standId => standsById.get(standId)?.name ?? t('common.unknownStand'),
    [standsById],
  );
}

export function useMemberNames(): (
  userId: string | null | undefined,
) => string {
  const namesByUserId = getNamesByUserId(useClubRecords('members'));
  return useCallback(
    userId => namesByUserId.get(userId ?? '') ?? t('common.formerMember'),
    [namesByUserId],
  );
}

/** True while syncs fail, whatever the radio reports. */
export function useIsOffline(): boolean {
  return useSyncState(state => state.error !== null);
}
