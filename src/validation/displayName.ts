import {t} from 'i18next';
import {z} from 'zod';
import {buildMaxLengthCheck} from './maxLength';

const MAX_DISPLAY_NAME_LENGTH = 40;

export const displayNameSchema = z.object({
  displayName: z
    .string()
    .overwrite(name => name.replace(/\s+/g, ' ').trim())
    .min(1, {error: () => t('signIn.name.required')})
    .check(buildMaxLengthCheck(MAX_DISPLAY_NAME_LENGTH)),
});
