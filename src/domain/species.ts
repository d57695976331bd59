import {groupBy, memoizeByValue} from './collections';

interface SpeciesGroup<Entry> {
  key: string;
  /** The group's most frequent spelling. */
  name: string;
  entries: Entry[];
}

export function normalizeSpecies(species: string): string {
  return species.trim().replace(/\s+/g, ' ');
}

/** Species that differ only in case or spacing have the same key. */
export function getSpeciesKey(species: string): string {
  return normalizeSpecies(species).normalize().toLowerCase();
}

/** Groups sightings or harvests by species. The group with the most entries is first. */
export function groupBySpecies<Entry extends {species: string}>(
  entries: readonly Entry[],
): SpeciesGroup<Entry>[] {
  // Grouping by spelling first computes one key per spelling instead of one per entry.
  const spellings = [...groupBy(entries, entry => entry.species)].sort(
    ([, first], [, second]) => second.length - first.length,
  );
  return [...groupBy(spellings, ([spelling]) => getSpeciesKey(spelling))]
    .map(([key, group]) => ({
      key,
      name: normalizeSpecies(group[0][0]),
      entries: group.flatMap(([, spellingEntries]) => spellingEntries),
    }))
    .sort((first, second) => second.entries.length - first.entries.length);
}

/**
 * Returns the distinct `names` that contain `text`, all of them once `text` is one of them, or
 * `text` itself if none contains it.
 */
export function suggestSpecies(names: string[], text: string): string[] {
  const typedKey = getSpeciesKey(text);
  const namesByKey = groupBy(names, getSpeciesKey);
  const matches = [...namesByKey]
    .filter(([key]) => namesByKey.has(typedKey) || key.includes(typedKey))
    .map(([, [name]]) => name);
  return matches.length > 0 ? matches : [text];
}

export function createSpeciesMatcher(
  species: string,
): (entry: {species: string}) => boolean {
  const expectedKey = getSpeciesKey(species);
  const matchesSpelling = memoizeByValue(
    (spelling: string) => getSpeciesKey(spelling) === expectedKey,
  );
  return entry => matchesSpelling(entry.species);
}
