import {t} from 'i18next';
import {z} from 'zod';
import {buildMaxLengthCheck} from './maxLength';

const MIN_NAME_LENGTH = 2;
const MAX_NAME_LENGTH = 60;

export const clubNameSchema = z.object({
  name: z
    .string()
    .trim()
    .min(MIN_NAME_LENGTH, {
      error: () => t('clubSettings.nameTooShort', {min: MIN_NAME_LENGTH}),
    })
    .check(buildMaxLengthCheck(MAX_NAME_LENGTH)),
});

export const clubCreationSchema = clubNameSchema.extend({timezone: z.string()});

export const clubDeletionSchema = z.object({
  name: z
    .string()
    .trim()
    .min(1, {error: () => t('clubSettings.deletion.nameRequired')}),
});
