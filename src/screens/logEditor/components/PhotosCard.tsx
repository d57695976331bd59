import Camera from 'iconsax-react-nativejs/dist/cjs/Camera';
import GalleryAdd from 'iconsax-react-nativejs/dist/cjs/GalleryAdd';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {AppText} from '../../../components/AppText';
import {Button} from '../../../components/Button';
import {Card} from '../../../components/Card';
import {IconButton} from '../../../components/IconButton';
import {Notice} from '../../../components/Notice';
import {upsertRows} from '../../../domain/collections';
import type {LogDraft} from '../../../domain/logDrafts';
import {MAX_PHOTO_COUNT} from '../../../domain/logLimits';
import type {Photo} from '../../../domain/records';
import {useAdapters} from '../../../hooks/contexts';
import {useLog} from '../../../hooks/useLogIndexes';
import {usePickPhotos} from '../../../hooks/usePickPhotos';
import {useLogPhotos} from '../../../hooks/usePhotoUploads';
import type {PhotoSource} from '../../../platform/files';
import {confirmPhotoRemoval} from '../../photos/confirmPhotoRemoval';
import {PhotoGrid} from '../../photos/PhotoGrid';

const SOURCES = [
  {source: 'camera', glyph: Camera},
  {source: 'library', glyph: GalleryAdd},
] as const;

interface PhotosCardProps {
  draft: LogDraft;
  onChange(fields: Partial<LogDraft>): void;
}

export function PhotosCard({draft, onChange}: PhotosCardProps): ReactNode {
  const {t} = useTranslation();
  const {openSystemSettings} = useAdapters();
  const pickMutation = usePickPhotos();
  const failure = pickMutation.data?.failure;
  const {addedPhotos, removedPhotoIds} = draft;
  const savedPhotos = useLogPhotos(useLog(draft.id)).filter(
    photo => !removedPhotoIds.includes(photo.id),
  );
  const photos = upsertRows(savedPhotos, addedPhotos);

  function addPhotos(source: PhotoSource): void {
    pickMutation.mutate(
      {source, maxCount: MAX_PHOTO_COUNT - photos.length},
      {
        onSuccess: result =>
          onChange({addedPhotos: [...addedPhotos, ...result.photos]}),
      },
    );
  }

  async function removePhoto({id}: Photo): Promise<void> {
    if (await confirmPhotoRemoval()) {
      const isSaved = savedPhotos.some(photo => photo.id === id);
      onChange({
        addedPhotos: addedPhotos.filter(photo => photo.id !== id),
        removedPhotoIds: isSaved ? [...removedPhotoIds, id] : removedPhotoIds,
      });
    }
  }

  return (
    <Card>
      <View className="-my-1 flex-row items-center gap-2">
        <AppText role="heading" variant="heading">
          {t('logs.sections.photos')}
        </AppText>
        <AppText variant="caption" color="muted" className="flex-1">
          {t('photos.usage', {used: photos.length, max: MAX_PHOTO_COUNT})}
        </AppText>
        {SOURCES.map(({source, glyph}) => (
          <IconButton
            key={source}
            glyph={glyph}
            label={t(`photos.${source}`)}
            isLoading={
              pickMutation.isPending && pickMutation.variables.source === source
            }
            isDisabled={
              pickMutation.isPending || photos.length >= MAX_PHOTO_COUNT
            }
            onPress={() => addPhotos(source)}
          />
        ))}
      </View>
      {photos.length > 0 && (
        <PhotoGrid
          photos={photos}
          onRemove={pickMutation.isPending ? undefined : removePhoto}
        />
      )}
      {failure && <Notice message={t(`photos.failures.${failure}`)} />}
      {failure === 'denied' && (
        <Button
          label={t('common.openSettings')}
          variant="secondary"
          onPress={openSystemSettings}
        />
      )}
    </Card>
  );
}
