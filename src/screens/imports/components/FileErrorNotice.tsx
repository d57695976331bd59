import Warning from 'iconsax-react-nativejs/dist/cjs/Warning2';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../../../components/Button';
import {Notice} from '../../../components/Notice';
import {getErrorMessage} from '../../../i18n/errorMessages';
import {ApiError} from '../../../services/errors';

interface FileErrorNoticeProps {
  fileName: string;
  error: Error;
  onRetry(): void;
}

export function FileErrorNotice({
  fileName,
  error,
  onRetry,
}: FileErrorNoticeProps): ReactNode {
  const {t} = useTranslation();
  const isRejected = error instanceof ApiError && error.status < 500;
  const defaultValue = getErrorMessage(error);
  return (
    <>
      <Notice
        tone="danger"
        glyph={Warning}
        title={t('imports.readFailed', {fileName})}
        message={
          isRejected
            ? t(`imports.errors.${error.code}`, {defaultValue})
            : defaultValue
        }
      />
      {!isRejected && <Button label={t('common.retry')} onPress={onRetry} />}
    </>
  );
}
