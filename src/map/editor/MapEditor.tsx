import {
  useState,
  type PropsWithChildren,
  type ReactNode,
  type RefObject,
} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {AppText} from '../../components/AppText';
import {
  FLOATING_SURFACE_CLASS,
  FloatingCard,
} from '../../components/FloatingCard';
import {ChevronLeftGlyph, MinusGlyph, PlusGlyph} from '../../components/glyphs';
import {IconButton} from '../../components/IconButton';
import {useBottomInset, useTopInset} from '../../components/insets';
import {StatusBarScrim} from '../../components/StatusBarScrim';
import {MapView, type MapHandle, type MapViewProps} from '../MapView';
import {LocateChips, type LocateChipsProps} from './LocateChips';

interface MapEditorProps
  extends Omit<MapViewProps, 'insets' | 'ref'>, LocateChipsProps {
  mapRef: RefObject<MapHandle | null>;
  title: string;
  onBack(): void;
}

/** A full-screen map with zoom and locate controls. `children` fill the card at the bottom. */
export function MapEditor({
  mapRef,
  title,
  onBack,
  onLocate,
  children,
  ...mapProps
}: PropsWithChildren<MapEditorProps>): ReactNode {
  const {t} = useTranslation();
  const [headerHeight, setHeaderHeight] = useState(0);
  const [footerHeight, setFooterHeight] = useState(0);

  return (
    <View className="flex-1 justify-between bg-background">
      <MapView
        {...mapProps}
        ref={mapRef}
        insets={{top: headerHeight, bottom: footerHeight}}
      />
      <StatusBarScrim />
      <View
        pointerEvents="box-none"
        className="flex-row gap-2 px-4"
        style={{paddingTop: useTopInset()}}
        onLayout={event => setHeaderHeight(event.nativeEvent.layout.height)}>
        <IconButton
          variant="floating"
          glyph={ChevronLeftGlyph}
          label={t('common.back')}
          isRepeatable={false}
          onPress={onBack}
        />
        <View
          className={`mr-auto h-12 shrink justify-center rounded-full px-4 ${FLOATING_SURFACE_CLASS}`}>
          <AppText role="heading" variant="heading" numberOfLines={1}>
            {title}
          </AppText>
        </View>
        <IconButton
          variant="floating"
          glyph={MinusGlyph}
          label={t('mapView.zoomOut')}
          onPress={() => mapRef.current?.changeZoom(-1)}
        />
        <IconButton
          variant="floating"
          glyph={PlusGlyph}
          label={t('mapView.zoomIn')}
          onPress={() => mapRef.current?.changeZoom(1)}
        />
      </View>
      <View
        pointerEvents="box-none"
        className="gap-1 px-4"
        style={{paddingBottom: useBottomInset()}}
        onLayout={event => setFooterHeight(event.nativeEvent.layout.height)}>
        <LocateChips
          onLocate={(position, accuracyMeters) => {
            mapRef.current?.centerOn(position);
            onLocate(position, accuracyMeters);
          }}
        />
        <FloatingCard>
          <View className="gap-2.5 py-1.5">{children}</View>
        </FloatingCard>
      </View>
    </View>
  );
}
