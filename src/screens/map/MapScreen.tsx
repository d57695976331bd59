import type {BottomTabScreenProps} from '@react-navigation/bottom-tabs';
import {useCallback, useRef, useState, type ReactNode} from 'react';
import {View} from 'react-native';
import {useTabBarInset, useTopInset} from '../../components/insets';
import {StatusBarScrim} from '../../components/StatusBarScrim';
import {useClubRecords, useStandsById} from '../../hooks/useClubRecords';
import {useSelectedSlot} from '../../hooks/useClubTime';
import {useScentCone} from '../../hooks/useScentCone';
import {useSlotIndex} from '../../hooks/useSlotIndex';
import {MapView, type MapHandle} from '../../map/MapView';
import type {TabParams} from '../../navigation/stack';
import {StandSheet} from '../standSheet/StandSheet';
import {MapFooter} from './components/MapFooter';
import {MapHeader} from './components/MapHeader';
import {useLocateButton} from './hooks/useLocateButton';
import {useStandPins} from './hooks/useStandPins';

// The Stand sheet reports the height of its content, which is below the handle.
const SHEET_HANDLE_HEIGHT = 24;

export function MapScreen({
  navigation,
  route,
}: BottomTabScreenProps<TabParams, 'Map'>): ReactNode {
  const mapRef = useRef<MapHandle>(null);
  const [headerHeight, setHeaderHeight] = useState(0);
  const [footerHeight, setFooterHeight] = useState(0);
  const [sheetHeight, setSheetHeight] = useState(0);
  const dateSlot = useSelectedSlot();
  const standsById = useStandsById();
  const selectedStand = standsById.get(route.params?.standId ?? '');
  const bookedStand = standsById.get(
    useSlotIndex().findOwnBooking(dateSlot)?.standId ?? '',
  );
  const {userPosition, ...locateButton} = useLocateButton(mapRef);
  const closeSheet = useCallback(
    () => navigation.setParams({standId: undefined}),
    [navigation],
  );

  return (
    <View className="flex-1 justify-between">
      <MapView
        ref={mapRef}
        boundary={useClubRecords('boundary')?.ring ?? null}
        pins={useStandPins(dateSlot, selectedStand?.id)}
        insets={{top: headerHeight, bottom: footerHeight}}
        scentCone={useScentCone(selectedStand ?? bookedStand, dateSlot)}
        userPosition={userPosition}
        revealTarget={
          selectedStand && {
            position: selectedStand,
            sheetHeight: sheetHeight + SHEET_HANDLE_HEIGHT,
          }
        }
        onPinPress={standId => navigation.setParams({standId})}
      />
      <StatusBarScrim />
      <View
        pointerEvents="box-none"
        className={`px-4 ${selectedStand ? 'opacity-0' : ''}`}
        style={{paddingTop: useTopInset()}}
        onLayout={event =>
          navigation.isFocused() &&
          setHeaderHeight(event.nativeEvent.layout.height)
        }>
        <MapHeader {...locateButton} />
      </View>
      <View
        pointerEvents="box-none"
        className="gap-2 px-[18px]"
        style={{paddingBottom: useTabBarInset()}}
        onLayout={event =>
          navigation.isFocused() &&
          setFooterHeight(event.nativeEvent.layout.height)
        }>
        <MapFooter />
      </View>
      {selectedStand && (
        <StandSheet
          stand={selectedStand}
          onHeightChange={setSheetHeight}
          onClose={closeSheet}
        />
      )}
    </View>
  );
}
