import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {AppText} from '../../../components/AppText';
import {Button} from '../../../components/Button';
import {Notice} from '../../../components/Notice';
import {Sheet} from '../../../components/Sheet';
import {useSignOut} from '../../../hooks/useSignOut';
import {useUnfinishedWork} from '../../../hooks/useUnfinishedWork';
import {UnfinishedWorkNotices} from './UnfinishedWorkNotices';

export function SignOutSheet({onClose}: {onClose(): void}): ReactNode {
  const {t} = useTranslation('translation', {keyPrefix: 'account.signOut'});
  const signOut = useSignOut();
  const {data: workByClub = [], isPending, isError} = useUnfinishedWork();
  if (isPending) {
    return null;
  }

  const hasWarnings = workByClub.length > 0 || isError;
  return (
    <Sheet
      title={t('title')}
      isDismissible={!signOut.isPending}
      onClose={onClose}>
      <AppText color="muted">{t('message')}</AppText>
      {isError && <Notice message={t('checkFailed')} />}
      {workByClub.map(work => (
        <UnfinishedWorkNotices
          key={work.club.id}
          work={work}
          onNavigate={onClose}
        />
      ))}
      <Button
        label={t(hasWarnings ? 'confirmAnyway' : 'action')}
        variant={hasWarnings ? 'danger' : 'ink'}
        className="mt-2"
        isLoading={signOut.isPending}
        onPress={signOut.mutate}
      />
      <Button
        label={t('cancel')}
        variant="secondary"
        isDisabled={signOut.isPending}
        onPress={onClose}
      />
    </Sheet>
  );
}
