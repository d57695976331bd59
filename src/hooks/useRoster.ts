import {useMemo} from 'react';
import {memoizeByIdentity} from '../domain/collections';
import {
  buildRoster,
  listRosterMembers,
  MAX_FREE_MEMBER_COUNT,
  type RosterEntry,
  type RosterMember,
} from '../domain/roster';
import {filterBySeason} from '../domain/seasons';
import {useUnresolvedCheckIns} from './useCheckIns';
import {useClub, useClubRecords} from './useClubRecords';
import {useLogs} from './useLogs';
import {useCurrentSeason} from './useSeasons';

const getRosterMembers = memoizeByIdentity(listRosterMembers);

export function useRosterMembers(): RosterMember[] {
  return getRosterMembers(useClubRecords('members'));
}

export function useIsClubFull(): boolean {
  const memberCount = useRosterMembers().length;
  return !useClub().unlocked && memberCount >= MAX_FREE_MEMBER_COUNT;
}

/** Adds each member's check-in and hunt count for the current season. It loads the logs. */
export function useRoster(): RosterEntry[] {
  const members = useRosterMembers();
  const checkIns = useUnresolvedCheckIns();
  const logs = useLogs();
  const season = useCurrentSeason();
  const {seasonStart} = useClub();
  return useMemo(
    () =>
      buildRoster(
        members,
        logs && filterBySeason(logs, season, seasonStart),
        checkIns,
      ),
    [members, logs, season, seasonStart, checkIns],
  );
}
