/** An animal is a species and a sex. Hunters have their own word for some: a doe, a gobbler. */

import {groupBy} from './collections';
import {MAX_ANIMAL_COUNT, MAX_SIGHTING_ROW_COUNT} from './logLimits';
import type {Sighting} from './records';
import {getSpeciesKey} from './species';

export type Animal = Pick<Sighting, 'species' | 'sex'>;

export const SEXES = ['male', 'female', 'unknown'] as const;

const USUAL_ANIMAL_COUNT = 6;

const PATTERNS_BY_FAMILY = {
  deer: /^(.* )?deer$|^(white|black)[- ]?tails?$/,
  elk: /^elk$/,
  moose: /^moose$/,
  turkey: /^(wild )?turkeys?$/,
  hog: /^(wild |feral )?(hog|pig)s?$/,
};

type Family = keyof typeof PATTERNS_BY_FAMILY;

// The sex of these is plain at a distance, so each sex gets its own chip.
const ANTLERED_FAMILIES: (Family | undefined)[] = ['deer', 'elk', 'moose'];

export function getFamily(species: string): Family | undefined {
  const key = getSpeciesKey(species);
  return (Object.keys(PATTERNS_BY_FAMILY) as Family[]).find(family =>
    PATTERNS_BY_FAMILY[family].test(key),
  );
}

export function getAnimalKey({species, sex}: Animal): string {
  return `${sex}/${getSpeciesKey(species)}`;
}

function sortByFrequency(animals: Animal[]): Animal[] {
  return [...groupBy(animals, getAnimalKey).values()]
    .sort((first, second) => second.length - first.length)
    .map(([animal]) => animal);
}

/** Returns the most frequent animals of `sightings`, followed by `defaults` if there are few. */
export function listUsualAnimals(
  sightings: Animal[],
  defaults: Animal[],
): Animal[] {
  const seenAnimals = sortByFrequency(
    sightings.map(({species, sex}) => ({
      species,
      sex: ANTLERED_FAMILIES.includes(getFamily(species)) ? sex : 'unknown',
    })),
  );
  // A club that writes "Deer" must not be offered "Whitetail", which would split its records.
  const adaptedDefaults = defaults.map(({species, sex}) => {
    const family = getFamily(species);
    const sameFamilyAnimal = seenAnimals.find(
      animal => family && getFamily(animal.species) === family,
    );
    return {species: sameFamilyAnimal?.species ?? species, sex};
  });
  return [
    ...groupBy([...seenAnimals, ...adaptedDefaults], getAnimalKey).values(),
  ]
    .map(([animal]) => animal)
    .slice(0, USUAL_ANIMAL_COUNT);
}

/** Adds `step` to the count of the sighting with `id`, and removes it at zero. */
export function stepSightingCount(
  sightings: Sighting[],
  id: string,
  step: number,
): Sighting[] {
  return sightings
    .map(sighting =>
      sighting.id === id
        ? {
            ...sighting,
            count: Math.min(sighting.count + step, MAX_ANIMAL_COUNT),
          }
        : sighting,
    )
    .filter(sighting => sighting.count > 0);
}

/**
 * Adds `tally`. It joins its animal's latest row if the times are equal or the list is
 * full. A full list without such a row is returned unchanged.
 */
export function tallyAnimal(
  sightings: Sighting[],
  tally: Sighting,
): Sighting[] {
  const isFull = sightings.length >= MAX_SIGHTING_ROW_COUNT;
  const latestRow = sightings
    .filter(sighting => getAnimalKey(sighting) === getAnimalKey(tally))
    .at(-1);
  if (latestRow && (isFull || latestRow.time === tally.time)) {
    return stepSightingCount(sightings, latestRow.id, tally.count);
  }
  return isFull ? sightings : [...sightings, tally];
}
