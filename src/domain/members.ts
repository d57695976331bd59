import type {Member, Role} from './records';

export function hasAdminRights(role: Role): boolean {
  return role !== 'member';
}

export function isActiveMember(member: Member): boolean {
  return member.removedAt === null;
}

function splitWords(name: string): string[] {
  return name.trim().split(/\s+/);
}

function getInitial(word = ''): string {
  // Destructuring iterates code points, so an emoji is not split.
  const [character = ''] = word;
  return character.toUpperCase();
}

/** "Dale Walker" becomes "DW". */
export function getInitials(name: string): string {
  const [firstWord, ...otherWords] = splitWords(name);
  return getInitial(firstWord) + getInitial(otherWords.at(-1));
}

/** "Dale Walker" becomes "Dale W.". */
export function abbreviateName(name: string): string {
  const [firstWord, ...otherWords] = splitWords(name);
  return otherWords.length > 0
    ? `${firstWord} ${getInitial(otherWords.at(-1))}.`
    : firstWord;
}
