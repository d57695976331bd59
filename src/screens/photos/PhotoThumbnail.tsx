import Gallery from 'iconsax-react-nativejs/dist/cjs/Gallery';
import GallerySlash from 'iconsax-react-nativejs/dist/cjs/GallerySlash';
import type {ReactNode} from 'react';
import {View} from 'react-native';
import {Icon} from '../../components/Icon';
import {usePhotoUri} from '../../hooks/usePhotos';
import {PhotoImage} from './PhotoImage';

/** A square that is as wide as `className` makes it. */
export function PhotoThumbnail({
  photoId,
  className,
}: {
  photoId: string;
  className: string;
}): ReactNode {
  const {data: uri, isError} = usePhotoUri(photoId, 'thumbnail');
  return (
    <View
      aria-hidden
      className={`aspect-square items-center justify-center overflow-hidden rounded-field bg-surface-raised ${className}`}>
      {uri ? (
        <PhotoImage uri={uri} size="thumbnail" />
      ) : (
        <Icon glyph={isError ? GallerySlash : Gallery} color="muted" />
      )}
    </View>
  );
}
