import {t} from 'i18next';
import {z} from 'zod';
import {buildMaxLengthCheck} from './maxLength';

export const CODE_LENGTH = 6;
const MAX_EMAIL_LENGTH = 254;

export const signInSchema = z.object({
  email: z
    .string()
    .trim()
    .toLowerCase()
    .min(1, {error: () => t('signIn.emailRequired')})
    .check(buildMaxLengthCheck(MAX_EMAIL_LENGTH))
    // Only the outline is checked: the server, which accepts international addresses, decides.
    .regex(/^[^\s@]+@[^\s@.]+(\.[^\s@.]+)+$/, {
      error: () => t('signIn.emailInvalid'),
    }),
});

/** Returns the digits of a typed or pasted code. A pasted message may hold other numbers too. */
export function extractCode(text: string): string {
  return (
    text.match(/\d+/g)?.find(digits => digits.length === CODE_LENGTH) ??
    text.replace(/\D/g, '').slice(0, CODE_LENGTH)
  );
}
