import {t} from 'i18next';
import {getErrorMessage} from '../../i18n/errorMessages';
import {hasErrorCode} from '../../services/errors';

export function getCodeRequestErrorMessage(error: Error): string {
  if (hasErrorCode(error, 'rate_limited')) {
    return t('signIn.rateLimited');
  }
  return hasErrorCode(error, 'invalid_input')
    ? t('signIn.emailInvalid')
    : getErrorMessage(error);
}
