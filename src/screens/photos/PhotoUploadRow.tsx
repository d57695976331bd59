import Trash from 'iconsax-react-nativejs/dist/cjs/Trash';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {IconButton} from '../../components/IconButton';
import {LinkButton} from '../../components/LinkButton';
import {ListRow} from '../../components/ListRow';
import {useIsOffline} from '../../hooks/useClubRecords';
import {useInstantText} from '../../hooks/useInstantText';
import {useRemoveUpload, useRetryUpload} from '../../hooks/usePhotoUploads';
import {getErrorCodeMessage} from '../../i18n/errorMessages';
import type {PhotoUpload} from '../../sync/logStorage';
import {confirmPhotoRemoval} from './confirmPhotoRemoval';
import {PhotoThumbnail} from './PhotoThumbnail';

function useStatusText({
  uploadState,
  errorCode,
  retryAtMs,
}: PhotoUpload): string {
  const {t} = useTranslation('translation', {keyPrefix: 'photos'});
  const formatTime = useInstantText();
  const isOffline = useIsOffline();
  if (uploadState === 'failed') {
    return errorCode ? getErrorCodeMessage(errorCode) : t('uploadFailed');
  }
  if (uploadState === 'uploading') {
    return t('keepOpen');
  }
  if (isOffline) {
    return t('needsSignal');
  }
  return retryAtMs > 0
    ? t('nextRetry', {time: formatTime(retryAtMs)})
    : t('inQueue');
}

export function PhotoUploadRow({upload}: {upload: PhotoUpload}): ReactNode {
  const {t} = useTranslation('translation', {keyPrefix: 'photos'});
  const {mutate: retryUpload} = useRetryUpload();
  const {mutate: removeUpload} = useRemoveUpload();
  const {uploadState, failureCount} = upload;
  const hasFailed = uploadState === 'failed';

  async function confirmRemoval(): Promise<void> {
    if (await confirmPhotoRemoval()) {
      removeUpload(upload);
    }
  }

  return (
    <ListRow
      title={t(`states.${uploadState}`)}
      titleColor={hasFailed ? 'danger' : 'foreground'}
      subtitle={useStatusText(upload)}
      leading={<PhotoThumbnail photoId={upload.id} className="w-12" />}
      trailing={
        <View className="flex-row">
          {failureCount > 0 && uploadState !== 'uploading' && (
            <LinkButton
              label={t('retry')}
              onPress={() => retryUpload(upload)}
            />
          )}
          {hasFailed && (
            <IconButton
              glyph={Trash}
              variant="plain"
              label={t('remove')}
              onPress={confirmRemoval}
            />
          )}
        </View>
      }
    />
  );
}
