import Warning from 'iconsax-react-nativejs/dist/cjs/Warning2';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../../../components/Button';
import {Notice} from '../../../components/Notice';
import {OfflineNotice} from '../../../components/OfflineNotice';
import {getErrorMessage} from '../../../i18n/errorMessages';
import {ApiError} from '../../../services/errors';

interface ChooseFileFooterProps {
  fileName?: string;
  /** Why the file named `fileName` could not be read. */
  error: Error | null;
  isChoosing: boolean;
  onChooseFile(): void;
  onRetry(): void;
}

export function ChooseFileFooter({
  fileName,
  error,
  isChoosing,
  onChooseFile,
  onRetry,
}: ChooseFileFooterProps): ReactNode {
  const {t} = useTranslation();
  const isRejected = error instanceof ApiError && error.status < 500;
  const isRetryable = error !== null && !isRejected;
  return (
    <>
      {error ? (
        <Notice
          tone="danger"
          glyph={Warning}
          title={t('imports.readFailed', {fileName})}
          message={
            isRejected
              ? t(`imports.errors.${error.code}`, getErrorMessage(error))
              : getErrorMessage(error)
          }
        />
      ) : (
        <OfflineNotice message={t('imports.offline')} />
      )}
      {isRetryable && (
        <Button variant="accent" label={t('common.retry')} onPress={onRetry} />
      )}
      <Button
        label={t(error ? 'imports.chooseAnother' : 'imports.chooseFile')}
        variant={isRetryable ? 'secondary' : 'accent'}
        isLoading={isChoosing}
        onPress={onChooseFile}
      />
    </>
  );
}
