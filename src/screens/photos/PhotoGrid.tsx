import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Pressable, View} from 'react-native';
import {Badge} from '../../components/Badge';
import {CloseGlyph} from '../../components/glyphs';
import {Icon} from '../../components/Icon';
import {indexById} from '../../domain/collections';
import type {Photo} from '../../domain/records';
import {useUnsentUploads} from '../../hooks/usePhotoUploads';
import {PhotoButton} from './PhotoButton';

interface PhotoGridProps {
  photos: Photo[];
  onRemove?(photo: Photo): void;
}

/** Three columns of thumbnails. A photo that the server does not have shows its upload state. */
export function PhotoGrid({photos, onRemove}: PhotoGridProps): ReactNode {
  const {t} = useTranslation('translation', {keyPrefix: 'photos'});
  const uploadsById = indexById(useUnsentUploads());
  return (
    <View className="-m-1 flex-row flex-wrap">
      {photos.map((photo, index) => {
        const uploadState = uploadsById.get(photo.id)?.uploadState;
        return (
          <View key={photo.id} className="w-1/3 p-1">
            <PhotoButton photos={photos} index={index} className="w-full" />
            {uploadState && (
              <View
                pointerEvents="none"
                className="absolute bottom-2 left-2 rounded-full bg-surface">
                <Badge
                  label={t(`states.${uploadState}`)}
                  tone={uploadState === 'failed' ? 'danger' : 'warning'}
                />
              </View>
            )}
            {onRemove && (
              <Pressable
                role="button"
                aria-label={t('removeAt', {position: index + 1})}
                onPress={() => onRemove(photo)}
                className="absolute right-0 top-0 h-touch w-touch items-center justify-center active:opacity-70">
                <View className="rounded-full bg-surface p-1">
                  <Icon glyph={CloseGlyph} size={18} />
                </View>
              </Pressable>
            )}
          </View>
        );
      })}
    </View>
  );
}
