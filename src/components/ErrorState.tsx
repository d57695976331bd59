import CloudCross from 'iconsax-react-nativejs/dist/cjs/CloudCross';
import Warning from 'iconsax-react-nativejs/dist/cjs/Warning2';
import type {PropsWithChildren, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {getErrorMessage} from '../i18n/errorMessages';
import {ConnectionError} from '../services/errors';
import {Button} from './Button';
import {EmptyState} from './EmptyState';

interface ErrorStateProps {
  error: Error;
  isRetrying?: boolean;
  onRetry(): void;
}

export function ErrorState({
  error,
  isRetrying,
  onRetry,
  children,
}: PropsWithChildren<ErrorStateProps>): ReactNode {
  const {t} = useTranslation();
  const isOffline = error instanceof ConnectionError;
  return (
    <EmptyState
      glyph={isOffline ? CloudCross : Warning}
      title={t(isOffline ? 'common.noSignal' : 'common.loadFailed')}
      message={getErrorMessage(error)}>
      <Button
        label={t('common.retry')}
        isLoading={isRetrying}
        onPress={onRetry}
      />
      {children}
    </EmptyState>
  );
}
