import {t} from 'i18next';
import {z} from 'zod';
import {SEXES} from '../domain/animals';
import {MAX_ANIMAL_COUNT} from '../domain/logLimits';
import type {Harvest, Units} from '../domain/records';
import {normalizeSpecies} from '../domain/species';
import {convertToStoredUnits} from '../domain/units';
import {buildMaxLengthCheck} from './maxLength';
import {buildNumberField, buildOptionalNumberField} from './numberField';

const MAX_SPECIES_LENGTH = 60;
const MAX_NOTE_LENGTH = 200;
const MAX_WEIGHTS: Record<Units, number> = {imperial: 4400, metric: 2000};

const animalSchema = z.object({
  species: z
    .string()
    .overwrite(normalizeSpecies)
    .min(1, {error: () => t('logEditor.errors.speciesRequired')})
    .check(buildMaxLengthCheck(MAX_SPECIES_LENGTH)),
  sex: z.enum(SEXES),
  time: z.string().nullable(),
});

export type AnimalValues = z.input<typeof animalSchema>;

export const sightingSchema = animalSchema.extend({
  count: buildNumberField({min: 1, max: MAX_ANIMAL_COUNT, isInteger: true}),
  note: z
    .string()
    .trim()
    .check(buildMaxLengthCheck(MAX_NOTE_LENGTH))
    .transform(note => note || null),
});

export function buildHarvestSchema(
  units: Units,
): z.ZodType<
  Omit<Harvest, 'id'>,
  AnimalValues & {points: string; weight: string}
> {
  return animalSchema
    .extend({
      points: buildOptionalNumberField({min: 0, max: 99, isInteger: true}),
      weight: buildOptionalNumberField({
        min: 0.01,
        max: MAX_WEIGHTS[units],
        prefersThousands: units === 'imperial',
      }),
    })
    .transform(({weight, ...fields}) => ({
      ...fields,
      weightKg: weight && convertToStoredUnits('weight', weight, units),
    }));
}
