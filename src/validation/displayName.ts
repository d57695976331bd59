import {t} from 'i18next';
import {z} from 'zod';

const MAX_DISPLAY_NAME_LENGTH = 40;

export const displayNameSchema = z.object({
  displayName: z
    .string()
    .overwrite(name => name.replace(/\s+/g, ' ').trim())
    .min(1, {error: () => t('signIn.name.required')})
    .max(MAX_DISPLAY_NAME_LENGTH, {
      error: () => t('common.tooLong', {max: MAX_DISPLAY_NAME_LENGTH}),
    }),
});
