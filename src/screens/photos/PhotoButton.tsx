import {useNavigation} from '@react-navigation/native';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Pressable} from 'react-native';
import type {Photo} from '../../domain/records';
import {PhotoThumbnail} from './PhotoThumbnail';

interface PhotoButtonProps {
  photos: Photo[];
  index: number;
  className: string;
}

/** The thumbnail of `photos[index]`, which opens the viewer on all of `photos`. */
export function PhotoButton({
  photos,
  index,
  className,
}: PhotoButtonProps): ReactNode {
  const {t} = useTranslation();
  const navigation = useNavigation();
  return (
    <Pressable
      role="button"
      aria-label={t('photos.position', {
        position: index + 1,
        total: photos.length,
      })}
      onPress={() => navigation.navigate('PhotoViewer', {photos, index})}
      className="active:opacity-70">
      <PhotoThumbnail photoId={photos[index].id} className={className} />
    </Pressable>
  );
}
