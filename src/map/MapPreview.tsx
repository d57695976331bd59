import type {PropsWithChildren, ReactNode} from 'react';
import {View} from 'react-native';
import {useClubRecords} from '../hooks/useClubRecords';
import {MapView, type MapViewProps} from './MapView';

const INSETS = {top: 0, bottom: 6};

/** A card with a map that ignores touches, so that its screen scrolls. `children` lie over it. */
export function MapPreview({
  children,
  ...mapProps
}: PropsWithChildren<Pick<MapViewProps, 'pins' | 'focusPoints'>>): ReactNode {
  const ring = useClubRecords('boundary')?.ring ?? null;
  return (
    <View className="h-44 overflow-hidden rounded-card bg-surface-raised">
      <View
        accessibilityElementsHidden
        importantForAccessibility="no-hide-descendants"
        pointerEvents="none"
        className="absolute inset-0">
        <MapView
          {...mapProps}
          boundary={ring}
          insets={INSETS}
          hasCoverageButtons={false}
        />
      </View>
      {children}
    </View>
  );
}
