import type {ReactNode} from 'react';
import {Image, StyleSheet, View} from 'react-native';
import type {PhotoSize} from '../../sync/PhotoCache';
import {useThemeName} from '../../theme/ThemeScope';

/** Fills its parent. In night mode it is dimmed, because a daylight photo ruins night vision. */
export function PhotoImage({
  uri,
  size,
}: {
  uri: string;
  size: PhotoSize;
}): ReactNode {
  const isNightMode = useThemeName() === 'night';
  return (
    <>
      <Image
        accessibilityIgnoresInvertColors
        source={{uri}}
        resizeMode="cover"
        // Android otherwise decodes a local file at the size of its view, which blurs a zoom.
        resizeMethod={size === 'full' ? 'scale' : 'resize'}
        style={StyleSheet.absoluteFill}
      />
      {isNightMode && (
        <View className="absolute inset-0 bg-surface-raised/70" />
      )}
    </>
  );
}
