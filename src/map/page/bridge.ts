import type {LatLng} from 'leaflet';
import {roundCoordinates} from '../../domain/coordinates';
import type {Coordinates} from '../../domain/records';
import type {MapCommand, MapEvent} from '../messages';

declare global {
  interface Window {
    ReactNativeWebView: {postMessage(message: string): void};
  }
}

export function sendEvent(event: MapEvent): void {
  window.ReactNativeWebView.postMessage(JSON.stringify(event));
}

export function subscribeToCommands(
  listener: (command: MapCommand) => void,
): void {
  // iOS dispatches on `window` and Android on `document`. The capture phase receives both.
  window.addEventListener(
    'message',
    event => listener(JSON.parse(event.data)),
    {capture: true},
  );
}

export function convertToCoordinates(latLng: LatLng): Coordinates {
  return roundCoordinates(latLng.wrap());
}
