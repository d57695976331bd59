import {
  useCallback,
  useImperativeHandle,
  useLayoutEffect,
  useRef,
  useState,
  type ReactNode,
  type Ref,
} from 'react';
import {useTranslation} from 'react-i18next';
import {useWindowDimensions, View} from 'react-native';
import type {Coordinates} from '../domain/records';
import type {RingEdit} from '../domain/ringDraft';
import {useAdapters} from '../hooks/contexts';
import {usePullListener} from '../hooks/usePullListener';
import {useTileCache, useTilesets} from '../hooks/useTiles';
import type {MapFrameHandle} from '../platform/views';
import {useThemeName} from '../theme/ThemeScope';
import {PAGE_HTML} from './generated/pageHtml';
import {MapChannel} from './MapChannel';
import type {MapEvent, MapState} from './messages';
import {useFallbackPosition} from './useFallbackPosition';

export interface MapHandle {
  fitProperty(): void;
  changeZoom(delta: number): void;
  centerOn(position: Coordinates): void;
}

export interface MapViewProps
  extends
    Pick<MapState, 'boundary' | 'pins' | 'insets'>,
    Partial<
      Pick<
        MapState,
        | 'scentCone'
        | 'userPosition'
        | 'editableRing'
        | 'focusPoints'
        | 'revealTarget'
      >
    > {
  ref?: Ref<MapHandle>;
  hasCoverageButtons?: boolean;
  onPinPress?(id: string): void;
  onMapPress?(position: Coordinates): void;
  onPinDrag?(position: Coordinates): void;
  onRingEdit?(edit: RingEdit): void;
}

/** Shows the selected club's imagery with the given overlays. It fills its parent. */
export function MapView({
  ref,
  boundary,
  pins,
  insets,
  scentCone = null,
  userPosition = null,
  editableRing = null,
  focusPoints = null,
  revealTarget = null,
  hasCoverageButtons = true,
  onPinPress,
  onMapPress,
  onPinDrag,
  onRingEdit,
}: MapViewProps): ReactNode {
  const {t} = useTranslation();
  const {MapFrame} = useAdapters();
  const tileCache = useTileCache();
  const fallbackPosition = useFallbackPosition(
    !boundary && !focusPoints && pins.length === 0,
  );
  const state: MapState = {
    theme: useThemeName(),
    fontScale: useWindowDimensions().fontScale,
    insets,
    tilesets: useTilesets() ?? [],
    coverageLabel: hasCoverageButtons ? t('mapView.coverage') : null,
    boundary,
    pins,
    userPosition: userPosition ?? fallbackPosition,
    scentCone,
    editableRing,
    focusPoints,
    revealTarget,
  };
  const frameRef = useRef<MapFrameHandle>(null);
  const [channel] = useState(
    () =>
      new MapChannel(state, message => frameRef.current?.postMessage(message)),
  );

  useLayoutEffect(() => channel.setState(state));
  usePullListener(
    useCallback(() => channel.sendCommand({type: 'retryTiles'}), [channel]),
  );
  useImperativeHandle(
    ref,
    () => ({
      fitProperty: () => channel.moveCamera({type: 'fitProperty'}),
      changeZoom: delta => channel.moveCamera({type: 'changeZoom', delta}),
      centerOn: position => channel.moveCamera({type: 'centerOn', position}),
    }),
    [channel],
  );

  async function handleMessage(message: string): Promise<void> {
    const event: MapEvent = JSON.parse(message);
    switch (event.type) {
      case 'ready':
        return channel.handleReady();
      case 'tileRequest':
        return channel.sendCommand({
          type: 'resolveTile',
          requestKey: event.requestKey,
          result: await tileCache.loadTile(event.tile, event.origin),
        });
      case 'mapPress':
        return onMapPress?.(event.position);
      case 'pinPress':
        return onPinPress?.(event.id);
      case 'pinDrag':
        return onPinDrag?.(event.position);
      case 'ringEdit':
        return onRingEdit?.(event.edit);
    }
  }

  return (
    <View className="absolute inset-0">
      <MapFrame
        ref={frameRef}
        html={PAGE_HTML}
        title={t('mapView.title')}
        onMessage={handleMessage}
      />
    </View>
  );
}
