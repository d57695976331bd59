import {t} from 'i18next';
import {getFamily, type Animal} from '../domain/animals';
import {groupBy} from '../domain/collections';
import {sumSightings} from '../domain/huntCounts';
import type {Harvest, HuntLog, Sighting, Units} from '../domain/records';
import {getSpeciesKey} from '../domain/species';
import {formatTimeOfDay} from './dates';
import {formatCount, joinDetails} from './text';
import {formatQuantity} from './units';

const NO_BREAK_SPACE = '\u00a0';

const COMMON_SPECIES = [
  'whitetail',
  'turkey',
  'hog',
  'coyote',
  'bear',
  'bobcat',
  'dove',
  'duck',
  'elk',
  'fox',
  'goose',
  'moose',
  'mule deer',
  'pheasant',
  'pronghorn',
  'quail',
  'rabbit',
  'raccoon',
  'squirrel',
] as const;

type CommonSpecies = (typeof COMMON_SPECIES)[number];

function capitalizeText(text: string): string {
  return text.replace(/^./u, character => character.toUpperCase());
}

function getSpeciesName(species: CommonSpecies): string {
  return capitalizeText(t(`species.names.${species}`, {count: 1}));
}

export function listCommonSpecies(): string[] {
  return COMMON_SPECIES.map(getSpeciesName);
}

/** The chips of a club that has no logs yet. */
export function listDefaultAnimals(): Animal[] {
  return [
    {species: getSpeciesName('whitetail'), sex: 'female'},
    {species: getSpeciesName('whitetail'), sex: 'male'},
    {species: getSpeciesName('turkey'), sex: 'unknown'},
    {species: getSpeciesName('hog'), sex: 'unknown'},
    {species: getSpeciesName('coyote'), sex: 'unknown'},
  ];
}

/** "doe", "coyotes", or the user's own spelling of a species that has no translation. */
function getAnimalNoun({species, sex}: Animal, count: number): string {
  const family = getFamily(species);
  if (family && sex !== 'unknown') {
    return t(`species.families.${family}.${sex}`, {count});
  }
  const key = getSpeciesKey(species);
  const commonSpecies = COMMON_SPECIES.find(name => name === key);
  return commonSpecies ? t(`species.names.${commonSpecies}`, {count}) : species;
}

/** "Doe", "Coyote". */
export function formatAnimal(animal: Animal): string {
  return capitalizeText(getAnimalNoun(animal, 1));
}

/** "Doe", or "Doe (Mule deer)" if `animals` has a doe of another species. */
export function formatDistinctAnimal(
  animal: Animal,
  animals: Animal[],
): string {
  const name = formatAnimal(animal);
  const isAmbiguous = animals.some(
    other => other !== animal && formatAnimal(other) === name,
  );
  return isAmbiguous ? `${name} (${animal.species})` : name;
}

/** "Doe" where hunters have a word for the sex, else "Female". */
export function formatSex(animal: Animal): string {
  return animal.sex !== 'unknown' && getFamily(animal.species)
    ? formatAnimal(animal)
    : t(`species.sexes.${animal.sex}`);
}

/** Returns what `formatAnimal` omits: "Whitetail" for a doe, "Male" for a male coyote. */
function formatQualifier({species, sex}: Animal): string | null {
  if (sex === 'unknown') {
    return null;
  }
  return getFamily(species) ? species : t(`species.sexes.${sex}`);
}

/** "Whitetail · 7:05 AM · Feeding". */
export function formatSightingDetails(sighting: Sighting): string {
  return joinDetails([
    formatQualifier(sighting),
    sighting.time && formatTimeOfDay(sighting.time),
    sighting.note,
  ]);
}

/** "8-point buck", "Doe". */
export function formatHarvest(harvest: Harvest): string {
  return harvest.points
    ? t('species.withPoints', {
        points: harvest.points,
        animal: getAnimalNoun(harvest, 1),
      })
    : formatAnimal(harvest);
}

/** "Whitetail · 165 lb · 7:05 AM". */
export function formatHarvestDetails(harvest: Harvest, units: Units): string {
  return joinDetails([
    formatQualifier(harvest),
    harvest.weightKg ? formatQuantity('weight', harvest.weightKg, units) : null,
    harvest.time && formatTimeOfDay(harvest.time),
  ]);
}

/** "8-point", "Doe taken", "2 taken". `harvests` must not be empty. */
export function summarizeHarvests(harvests: Harvest[]): string {
  const [harvest] = harvests;
  if (harvests.length > 1) {
    return t('species.taken', {subject: harvests.length});
  }
  return harvest.points
    ? t('species.points', {points: harvest.points})
    : t('species.taken', {subject: formatAnimal(harvest)});
}

/** "4 does, 1 buck", or "Nothing seen". */
export function summarizeSightings({
  sightings,
  harvests,
}: Pick<HuntLog, 'sightings' | 'harvests'>): string {
  if (sightings.length === 0) {
    return t(
      harvests.length > 0 ? 'species.nothingElseSeen' : 'species.nothingSeen',
    );
  }
  const groups = groupBy(sightings, sighting =>
    getSpeciesKey(getAnimalNoun(sighting, 1)),
  );
  return [...groups.values()]
    .map(group => ({
      animal: group[0],
      count: sumSightings(group),
    }))
    .sort((first, second) => second.count - first.count)
    .map(
      ({animal, count}) =>
        `${formatCount(count)}${NO_BREAK_SPACE}${getAnimalNoun(animal, count)}`,
    )
    .join(', ');
}
