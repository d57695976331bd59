import type {Coordinates} from '../../domain/records';
import {BoundaryEditorScreen} from '../../screens/boundary/BoundaryEditorScreen';
import {OfflineMapScreen} from '../../screens/offlineMap/OfflineMapScreen';
import {StandEditorScreen} from '../../screens/stands/StandEditorScreen';
import {StandsScreen} from '../../screens/stands/StandsScreen';
import {renderForAdmin} from '../screenLayouts';
import {Stack} from '../stack';

export type PropertyParams = {
  StandEditor: {standId?: string} | undefined;
  BoundaryEditor: {ring?: Coordinates[]} | undefined;
  Stands: undefined;
  OfflineMap: undefined;
};

export const PROPERTY_SCREENS = (
  <>
    {/* The back swipe on iOS would compete with panning the map. */}
    <Stack.Group
      screenLayout={renderForAdmin}
      screenOptions={{gestureEnabled: false}}>
      <Stack.Screen name="StandEditor" component={StandEditorScreen} />
      <Stack.Screen name="BoundaryEditor" component={BoundaryEditorScreen} />
    </Stack.Group>
    <Stack.Screen name="Stands" component={StandsScreen} />
    <Stack.Screen name="OfflineMap" component={OfflineMapScreen} />
  </>
);
