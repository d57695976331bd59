import {ExportScreen} from '../../screens/exports/ExportScreen';
import {ImportScreen} from '../../screens/imports/ImportScreen';
import {renderForAdmin} from '../screenLayouts';
import {Stack} from '../stack';

export type TransferParams = {
  Import: undefined;
  Export: undefined;
};

export const TRANSFER_SCREENS = (
  <Stack.Group screenLayout={renderForAdmin}>
    <Stack.Screen name="Import" component={ImportScreen} />
    <Stack.Screen name="Export" component={ExportScreen} />
  </Stack.Group>
);
