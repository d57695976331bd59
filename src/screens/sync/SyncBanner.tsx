import CloudChange from 'iconsax-react-nativejs/dist/cjs/CloudChange';
import CloudCross from 'iconsax-react-nativejs/dist/cjs/CloudCross';
import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {FloatingChip} from '../../components/FloatingChip';
import {useSyncState} from '../../hooks/useClubRecords';
import {
  PENDING_DISPLAY_DELAY_MS,
  useDelayedFlag,
} from '../../hooks/useDelayedFlag';
import {useLastSyncText, useUnsentEntries} from '../../hooks/useOutbox';
import {useUnsentUploads} from '../../hooks/usePhotoUploads';
import {StorageWriteError} from '../../sync/ScopedStorage';
import {PendingWorkSheet} from './PendingWorkSheet';

/** Shown while syncs fail or work is waiting. It opens the list of that work. */
export function SyncBanner(): ReactNode {
  const {t} = useTranslation('translation', {keyPrefix: 'sync'});
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const error = useSyncState(state => state.error);
  const time = useLastSyncText();
  const count = useUnsentEntries().length + useUnsentUploads().length;
  const isWaiting = useDelayedFlag(count > 0, PENDING_DISPLAY_DELAY_MS);
  const failureLabel = t(
    error instanceof StorageWriteError ? 'storageFull' : 'offline',
    {time},
  );

  return (
    <>
      {(error || isWaiting) && (
        <FloatingChip
          glyph={error ? CloudCross : CloudChange}
          color="warning"
          label={error ? failureLabel : t('waiting', {count})}
          onPress={() => setIsSheetOpen(true)}
        />
      )}
      {isSheetOpen && (
        <PendingWorkSheet onClose={() => setIsSheetOpen(false)} />
      )}
    </>
  );
}
