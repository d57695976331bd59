import type {ReactNode} from 'react';
import {FlatList} from 'react-native';
import type {Photo} from '../../domain/records';
import {PhotoButton} from './PhotoButton';

export function PhotoStrip({photos}: {photos: Photo[]}): ReactNode {
  return (
    <FlatList
      horizontal
      data={photos}
      initialNumToRender={5}
      windowSize={3}
      showsHorizontalScrollIndicator={false}
      contentContainerClassName="gap-2"
      renderItem={({index}) => (
        <PhotoButton photos={photos} index={index} className="w-24" />
      )}
    />
  );
}
