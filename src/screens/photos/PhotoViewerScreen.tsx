import GallerySlash from 'iconsax-react-nativejs/dist/cjs/GallerySlash';
import {useRef, useState, type ReactElement, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {ActivityIndicator, StatusBar, View} from 'react-native';
import {useSafeAreaFrame} from 'react-native-safe-area-context';
import {
  fitContainer,
  Gallery,
  type GalleryRefType,
} from 'react-native-zoom-toolkit';
import {AppText} from '../../components/AppText';
import {FloatingCard} from '../../components/FloatingCard';
import {
  ChevronLeftGlyph,
  ChevronRightGlyph,
  CloseGlyph,
} from '../../components/glyphs';
import {Icon} from '../../components/Icon';
import {IconButton} from '../../components/IconButton';
import {useBottomInset, useTopInset} from '../../components/insets';
import type {Photo} from '../../domain/records';
import {usePhotoUri} from '../../hooks/usePhotos';
import type {ScreenProps} from '../../navigation/stack';
import {ThemeScope, usePalette, useThemeName} from '../../theme/ThemeScope';
import {PhotoImage} from './PhotoImage';

/** Shows the thumbnail until the full-size file is available. */
function FittedPhoto({photo}: {photo: Photo}): ReactNode {
  const {t} = useTranslation('translation', {keyPrefix: 'photos'});
  const {muted} = usePalette();
  const size = fitContainer(photo.width / photo.height, useSafeAreaFrame());
  const fullQuery = usePhotoUri(photo.id, 'full');
  const thumbnailQuery = usePhotoUri(photo.id, 'thumbnail');
  const uri = fullQuery.data ?? thumbnailQuery.data;

  if (uri) {
    return (
      <View accessible role="img" aria-label={t('photo')} style={size}>
        <PhotoImage uri={uri} size="full" />
      </View>
    );
  }
  return fullQuery.isError ? (
    <View className="items-center gap-3 px-gutter">
      <Icon glyph={GallerySlash} color="muted" size={40} />
      <AppText color="muted" className="text-center">
        {t('notLoaded')}
      </AppText>
    </View>
  ) : (
    <ActivityIndicator aria-label={t('loading')} color={muted} size="large" />
  );
}

function renderPhoto(photo: Photo): ReactElement {
  return <FittedPhoto photo={photo} />;
}

export function PhotoViewerScreen({
  navigation,
  route,
}: ScreenProps<'PhotoViewer'>): ReactNode {
  const {t} = useTranslation();
  const {photos, index: initialIndex} = route.params;
  const [index, setIndex] = useState(initialIndex);
  const galleryRef = useRef<GalleryRefType>(null);
  const top = useTopInset();
  const bottom = useBottomInset();

  return (
    <ThemeScope theme={useThemeName() === 'night' ? 'night' : 'dark'}>
      <StatusBar barStyle="light-content" />
      <View className="flex-1 bg-scrim">
        <Gallery
          ref={galleryRef}
          data={photos}
          initialIndex={initialIndex}
          windowSize={3}
          gap={16}
          keyExtractor={photo => photo.id}
          renderItem={renderPhoto}
          onIndexChange={setIndex}
        />
      </View>
      <View className="absolute left-gutter" style={{top}}>
        <IconButton
          glyph={CloseGlyph}
          variant="floating"
          label={t('common.close')}
          onPress={navigation.goBack}
        />
      </View>
      {photos.length > 1 && (
        <View
          pointerEvents="box-none"
          className="absolute inset-x-gutter flex-row items-center justify-between"
          style={{bottom}}>
          <IconButton
            glyph={ChevronLeftGlyph}
            variant="floating"
            label={t('photos.previous')}
            isDisabled={index === 0}
            onPress={() => galleryRef.current?.setIndex(index - 1)}
          />
          <FloatingCard>
            <AppText aria-live="polite" variant="label">
              {t('photos.position', {
                position: index + 1,
                total: photos.length,
              })}
            </AppText>
          </FloatingCard>
          <IconButton
            glyph={ChevronRightGlyph}
            variant="floating"
            label={t('photos.next')}
            isDisabled={index === photos.length - 1}
            onPress={() => galleryRef.current?.setIndex(index + 1)}
          />
        </View>
      )}
    </ThemeScope>
  );
}
