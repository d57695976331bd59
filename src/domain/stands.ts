import type {Stand, StandType, WindSector} from './records';

export const STAND_TYPES: readonly StandType[] = [
  'ladder',
  'box',
  'ground_blind',
  'tripod',
  'other',
];

export const WIND_SECTORS: readonly WindSector[] = [
  'N',
  'NE',
  'E',
  'SE',
  'S',
  'SW',
  'W',
  'NW',
];

/** Pads numbers, so that "Stand 2" sorts before "Stand 10". */
function buildSortKey(name: string): string {
  return name
    .normalize('NFD')
    .toLowerCase()
    .replace(/\d+/g, digits => digits.padStart(8, '0'));
}

export function sortStandsByName(stands: Stand[]): Stand[] {
  return stands
    .map(stand => ({
      stand,
      sortKey: `${buildSortKey(stand.name)}\t${stand.id}`,
    }))
    .sort((first, second) => (first.sortKey < second.sortKey ? -1 : 1))
    .map(({stand}) => stand);
}

export function listActiveStands(stands: Stand[]): Stand[] {
  return sortStandsByName(stands.filter(stand => !stand.archived));
}
