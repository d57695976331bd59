import {t} from 'i18next';
import {z} from 'zod';

export function buildMaxLengthCheck(max: number): z.core.$ZodCheck<string> {
  return z.maxLength(max, {error: () => t('common.tooLong', {max})});
}
