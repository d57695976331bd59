import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../../../components/Button';
import {requestConfirmation} from '../../../components/Confirmation';
import {
  useRemoveOfflineMap,
  useRestoreOfflineMap,
} from '../../../hooks/useOfflineMap';
import type {OfflineMapState} from '../../../map/OfflineDownloader';
import {isUnfinished} from '../statusStyles';

export function OfflineMapActions({
  status,
  byteCount,
}: OfflineMapState): ReactNode {
  const {t} = useTranslation('translation', {keyPrefix: 'offlineMap'});
  const removeMutation = useRemoveOfflineMap();
  const restoreMutation = useRestoreOfflineMap();

  async function confirmRemoval(): Promise<void> {
    if (await requestConfirmation(t('removal', {returnObjects: true}))) {
      removeMutation.mutate();
    }
  }

  return (
    <>
      {['removed', 'paused', 'storageFull'].includes(status) && (
        <Button
          variant="accent"
          label={t(status === 'removed' ? 'download' : 'retry')}
          isLoading={restoreMutation.isPending}
          onPress={restoreMutation.mutate}
        />
      )}
      {(byteCount > 0 || isUnfinished(status)) && (
        <Button
          variant="secondary"
          label={t('remove')}
          isLoading={removeMutation.isPending}
          onPress={confirmRemoval}
        />
      )}
    </>
  );
}
