import CloudChange from 'iconsax-react-nativejs/dist/cjs/CloudChange';
import CloudCross from 'iconsax-react-nativejs/dist/cjs/CloudCross';
import {useEffect, useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {FloatingChip} from '../../components/FloatingChip';
import {useSyncState} from '../../hooks/useClubRecords';
import {useLastSyncText, useUnsentEntries} from '../../hooks/useOutbox';
import {StorageWriteError} from '../../sync/ScopedStorage';
import {PendingWorkSheet} from './PendingWorkSheet';

// A healthy connection sends an operation well within this time, so the banner does not flicker.
const PENDING_DISPLAY_DELAY_MS = 2000;

function useDelayedFlag(flag: boolean, delayMs: number): boolean {
  const [delayedFlag, setDelayedFlag] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setDelayedFlag(flag), flag ? delayMs : 0);
    return () => clearTimeout(timer);
  }, [flag, delayMs]);
  return flag && delayedFlag;
}

/** Shown while syncs fail or work is waiting. It opens the list of that work. */
export function SyncBanner(): ReactNode {
  const {t} = useTranslation('translation', {keyPrefix: 'sync'});
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const error = useSyncState(state => state.error);
  const time = useLastSyncText();
  const count = useUnsentEntries().length;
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
