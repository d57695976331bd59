import {groupBy} from './collections';
import {isActiveMember} from './members';
import type {CheckIn, HuntLog, Member, Role} from './records';

export const MAX_FREE_MEMBER_COUNT = 5;

const ROLE_ORDER: readonly Role[] = ['owner', 'admin', 'member'];

export interface RosterMember {
  userId: string;
  name: string;
  role: Role;
}

export interface RosterEntry extends RosterMember {
  /** Null while the logs load. */
  huntCount: number | null;
  unresolvedCheckIn?: CheckIn;
}

/** Removes case and diacritics, so that "jose" matches "José". */
function normalizeName(name: string): string {
  return name
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .trim()
    .toLowerCase();
}

/** Returns the active members, ordered by role and then by name. */
export function listRosterMembers(members: Member[]): RosterMember[] {
  return members
    .filter(isActiveMember)
    .map(({userId, displayName, role}) => {
      const name = displayName ?? '';
      const sortKey = `${ROLE_ORDER.indexOf(role)}${normalizeName(name)}\t${userId}`;
      return {member: {userId, name, role}, sortKey};
    })
    .sort((first, second) => (first.sortKey < second.sortKey ? -1 : 1))
    .map(({member}) => member);
}

export function buildRoster(
  members: RosterMember[],
  logs: HuntLog[] | null,
  unresolvedCheckIns: CheckIn[],
): RosterEntry[] {
  const logsByUserId = groupBy(logs ?? [], log => log.userId);
  const checkInsByUserId = groupBy(unresolvedCheckIns, row => row.userId);
  return members.map(member => ({
    ...member,
    huntCount: logs && (logsByUserId.get(member.userId)?.length ?? 0),
    unresolvedCheckIn: checkInsByUserId.get(member.userId)?.at(-1),
  }));
}

export function searchRoster(
  roster: RosterEntry[],
  query: string,
): RosterEntry[] {
  const normalizedQuery = normalizeName(query);
  return normalizedQuery
    ? roster.filter(({name}) => normalizeName(name).includes(normalizedQuery))
    : roster;
}
