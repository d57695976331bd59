import {t} from 'i18next';
import {ApiError, ConnectionError} from '../services/errors';
import {StorageWriteError} from '../sync/ScopedStorage';

/** Returns the user's wording for an API error code or a rejection code. */
export function getErrorCodeMessage(code: string): string {
  return t(`errors.${code}`, {defaultValue: t('errors.unknown')});
}

export function getErrorMessage(error: unknown): string {
  if (error instanceof ApiError) {
    return getErrorCodeMessage(error.code);
  }
  if (error instanceof ConnectionError) {
    return t('errors.connection');
  }
  return t(
    error instanceof StorageWriteError
      ? 'errors.storageWrite'
      : 'errors.unknown',
  );
}
