import {t} from 'i18next';
import {z} from 'zod';

export const MAX_COMPANION_COUNT = 6;
const MAX_NAME_LENGTH = 40;

export const companionSchema = z.object({
  name: z
    .string()
    .trim()
    .min(1, {error: () => t('companions.nameRequired')})
    .max(MAX_NAME_LENGTH, {
      error: () => t('common.tooLong', {max: MAX_NAME_LENGTH}),
    }),
});
