import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../../components/Button';
import {ListCard} from '../../components/Card';
import {ListRow} from '../../components/ListRow';
import {Notice} from '../../components/Notice';
import {Sheet} from '../../components/Sheet';
import {useSyncEngine} from '../../hooks/contexts';
import {useSyncState} from '../../hooks/useClubRecords';
import {useLastSyncText, useUnsentEntries} from '../../hooks/useOutbox';
import {useUnsentUploads} from '../../hooks/usePhotoUploads';
import {StorageWriteError} from '../../sync/ScopedStorage';
import {PendingPhotosCard} from '../photos/PendingPhotosCard';
import {OperationRow} from './OperationRow';

const MAX_ROW_COUNT = 20;

export function PendingWorkSheet({onClose}: {onClose(): void}): ReactNode {
  const {t} = useTranslation('translation', {keyPrefix: 'sync.pendingWork'});
  const engine = useSyncEngine();
  const entries = useUnsentEntries();
  const unsentCount = entries.length + useUnsentUploads().length;
  const error = useSyncState(state => state.error);
  const isSyncing = useSyncState(state => state.isSyncing);
  const time = useLastSyncText();
  const failureMessage = t(
    error instanceof StorageWriteError ? 'storageFull' : 'offline',
  );

  return (
    <Sheet
      title={t(unsentCount > 0 ? 'title' : 'emptyTitle')}
      onClose={onClose}>
      <Notice
        tone={error ? 'warning' : 'free'}
        title={t('lastSynced', {time})}
        message={error ? failureMessage : t('connected')}
      />
      {entries.length > 0 && (
        <ListCard>
          {entries.slice(0, MAX_ROW_COUNT).map(entry => (
            <OperationRow key={entry.id} operation={entry.operation} />
          ))}
          {entries.length > MAX_ROW_COUNT && (
            <ListRow
              title={t('more', {total: entries.length - MAX_ROW_COUNT})}
              titleColor="muted"
            />
          )}
        </ListCard>
      )}
      <PendingPhotosCard />
      <Button
        label={t('syncNow')}
        isLoading={isSyncing}
        onPress={() => engine.sync()}
      />
    </Sheet>
  );
}
