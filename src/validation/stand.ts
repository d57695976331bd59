import {t} from 'i18next';
import {z} from 'zod';
import {STAND_TYPES, WIND_SECTORS} from '../domain/stands';
import {buildMaxLengthCheck} from './maxLength';

export const MAX_STAND_COUNT = 1000;
const MAX_NAME_LENGTH = 60;
const MAX_NOTES_LENGTH = 4000;

export const standSchema = z.object({
  name: z
    .string()
    // Pasted text may hold tabs and line breaks, which the server refuses in a name.
    .overwrite(name => name.replace(/[\s\p{Cc}]+/gu, ' '))
    .trim()
    .min(1, {error: () => t('standEditor.nameRequired')})
    .check(buildMaxLengthCheck(MAX_NAME_LENGTH)),
  type: z.enum(STAND_TYPES),
  preferredWindSectors: z.array(z.enum(WIND_SECTORS)),
  notes: z.string().trim().check(buildMaxLengthCheck(MAX_NOTES_LENGTH)),
});

export type StandValues = z.infer<typeof standSchema>;
