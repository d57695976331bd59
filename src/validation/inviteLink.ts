import {t} from 'i18next';
import {z} from 'zod';
import {parseInviteToken} from '../domain/invites';

/** The field takes any text that contains an invite, and outputs its token. */
export const inviteLinkSchema = z.object({
  token: z
    .string()
    .transform(parseInviteToken)
    .pipe(z.string({error: () => t('invites.paste.invalid')})),
});
