import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {useStore} from 'zustand';
import {AppText} from '../../components/AppText';
import {Button} from '../../components/Button';
import {Notice} from '../../components/Notice';
import {Sheet} from '../../components/Sheet';
import {useSyncManager} from '../../hooks/contexts';
import {formatUnsentWork} from '../../i18n/operations';

/** Tells the user that a club was erased from the phone, and what was never sent. */
export function RemovalAlert(): ReactNode {
  const {t} = useTranslation();
  const manager = useSyncManager();
  const notice = useStore(manager.store, state => state.removalNotices.at(0));
  if (!notice) {
    return null;
  }

  const unsentSummary = formatUnsentWork(notice);
  const dismissNotice = (): Promise<void> => manager.dismissRemovalNotice();

  return (
    <Sheet
      title={t('sync.removal.title', {club: notice.clubName})}
      isDismissible={false}
      onClose={dismissNotice}>
      <AppText color="muted">{t('sync.removal.message')}</AppText>
      {unsentSummary ? (
        <Notice title={t('sync.removal.unsent')} message={unsentSummary} />
      ) : null}
      <Button label={t('common.dismiss')} onPress={dismissNotice} />
    </Sheet>
  );
}
