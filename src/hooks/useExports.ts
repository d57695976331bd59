import {
  useIsMutating,
  useMutation,
  type UseMutationResult,
} from '@tanstack/react-query';
import {useEffect} from 'react';
import {useTranslation} from 'react-i18next';
import {notifyFailure} from '../components/Toast';
import {getErrorMessage} from '../i18n/errorMessages';
import {ApiError} from '../services/errors';
import {downloadExport, type ExportFile} from '../services/exports';
import {getClubDirectory, getUserDirectory} from '../sync/storageKeys';
import {
  useAdapters,
  useApiClient,
  useCurrentUser,
  useSyncManager,
} from './contexts';

function getMutationKey(file?: ExportFile): string[] {
  return file ? ['export', file.route] : ['export'];
}

function getExportPath(userId: string, {clubId, fileName}: ExportFile): string {
  const directory = clubId
    ? getClubDirectory('exports', {userId, clubId})
    : getUserDirectory('exports', userId);
  return `${directory}/${fileName}`;
}

/** Sends queued changes so that the file includes them, then downloads and shares it. */
export function useShareExport(
  file: ExportFile,
): UseMutationResult<void, Error, void> {
  const {t} = useTranslation('translation', {keyPrefix: 'exports'});
  const {files, shareSheet} = useAdapters();
  const client = useApiClient();
  const manager = useSyncManager();
  const path = getExportPath(useCurrentUser().id, file);
  return useMutation({
    mutationKey: getMutationKey(file),
    async mutationFn() {
      await Promise.all(manager.listEngines().map(engine => engine.sync()));
      await downloadExport(client, files, file, path);
      await shareSheet.shareFile(path, file.mediaType);
    },
    onError: error =>
      notifyFailure(
        error instanceof ApiError ? getErrorMessage(error) : t('failed'),
      ),
    meta: {hasInlineError: true},
  });
}

/** Whether `file`, or without it any export, is in progress. An export outlives its screen. */
export function useIsExporting(file?: ExportFile): boolean {
  return useIsMutating({mutationKey: getMutationKey(file)}) > 0;
}

/** Removes earlier exports at launch. A receiving app may still read one after its sheet closes. */
export function useExportCleanup(): void {
  const {files} = useAdapters();
  const directory = getUserDirectory('exports', useCurrentUser().id);
  useEffect(() => {
    // The next launch retries a failed removal.
    files.removePath(directory).catch(() => undefined);
  }, [directory, files]);
}
