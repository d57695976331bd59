import {t} from 'i18next';
import {z} from 'zod';
import {buildMaxLengthCheck} from './maxLength';

export const MAX_COMPANION_COUNT = 6;
const MAX_NAME_LENGTH = 40;

export const companionSchema = z.object({
  name: z
    .string()
    .trim()
    .min(1, {error: () => t('companions.nameRequired')})
    .check(buildMaxLengthCheck(MAX_NAME_LENGTH)),
});
