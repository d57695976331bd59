import * as L from 'leaflet';

const TOUCH_AREA_SIZE = 48;

export function createElement(
  className: string,
  parent?: HTMLElement,
): HTMLElement {
  return L.DomUtil.create('div', className, parent);
}

/** Creates a marker that shows `element` in a touch area centered on `position`. */
export function createMarker(
  position: L.LatLngExpression,
  element: HTMLElement,
  options: L.MarkerOptions = {},
): L.Marker {
  const icon = L.divIcon({
    html: element,
    className: 'marker',
    iconSize: [TOUCH_AREA_SIZE, TOUCH_AREA_SIZE],
  });
  return L.marker(position, {...options, icon, keyboard: false});
}

/** Creates a marker that screen readers announce and that touches pass through. */
export function createImageMarker(
  position: L.LatLngExpression,
  element: HTMLElement,
  options?: L.MarkerOptions,
): L.Marker {
  element.setAttribute('role', 'img');
  return createMarker(position, element, {...options, interactive: false});
}

/** Creates a marker whose `element` is a button for touch, keyboards and screen readers. */
export function createButtonMarker(
  position: L.LatLngExpression,
  element: HTMLElement,
  onPress: () => void,
  options?: L.MarkerOptions,
): L.Marker {
  element.setAttribute('role', 'button');
  element.tabIndex = 0;
  element.addEventListener('keydown', ({key}) => {
    if (key === 'Enter' || key === ' ') {
      onPress();
    }
  });
  return createMarker(position, element, options).on('click', onPress);
}
