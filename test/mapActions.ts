import {StackActions} from '@react-navigation/native';
import {act, screen} from '@testing-library/react-native';
import type {MapCommand, MapEvent, MapState} from '../src/map/messages';
import {navigationRef} from '../src/navigation/clubNavigation';
import type {PropertyParams} from '../src/navigation/routes/property';
import {renderApp, type TestDevice} from './renderApp';

export async function renderPropertyScreen<Name extends keyof PropertyParams>(
  device: TestDevice,
  name: Name,
  params?: PropertyParams[Name],
) {
  renderApp(device);
  await screen.findByLabelText('Property map');
  await act(async () =>
    navigationRef.dispatch(StackActions.push(name, params)),
  );
}

/** Sends `events` from the page to every mounted map. */
export async function emitMapEvents(
  {adapters}: TestDevice,
  ...events: MapEvent[]
) {
  for (const event of events) {
    await act(async () => adapters.mapPage.emitMessage(JSON.stringify(event)));
  }
}

/** Returns the state that the most recently rendered map sends to a page that has just loaded. */
export async function readMapState(device: TestDevice) {
  await emitMapEvents(device, {type: 'ready'});
  const commands = device.adapters.mapPage.receivedMessages.map(
    (message): MapCommand => JSON.parse(message),
  );
  return commands.filter(command => command.type === 'setState').at(-1)
    ?.changes as MapState;
}
