import type {Geometry} from 'geojson';
import * as L from 'leaflet';
import type {Coordinates} from '../../domain/records';
import type {ScentCone} from '../messages';
import {createElement, createMarker} from './markers';

/** The dark casing and the yellow line of a boundary. */
export type Outline = L.Polyline<Geometry>[];

export function createOutline(
  vertices: Coordinates[],
  isClosed = true,
): Outline {
  return ['boundary-casing', 'boundary'].map(className => {
    const options = {className, fill: false, interactive: false};
    return isClosed
      ? L.polygon(vertices, options)
      : L.polyline(vertices, options);
  });
}

export function createUserMarker(position: Coordinates): L.Layer[] {
  return [
    createMarker(position, createElement('user-position'), {
      interactive: false,
      pane: 'shadowPane',
    }),
  ];
}

/** The cone shows a direction, not a range, so its size is constant on screen. */
export function createScentCone({origin, windFromDeg}: ScentCone): L.Layer[] {
  const element = createElement('scent-cone');
  element.style.transform = `rotate(${windFromDeg}deg)`;
  return [
    createMarker(origin, element, {interactive: false, pane: 'shadowPane'}),
  ];
}

/** Returns a function that replaces an overlay's layers with those for a new value. */
export function createOverlay<Value>(
  map: L.Map,
  createLayers: (value: Value) => L.Layer[],
): (value: Value | null) => void {
  const group = L.layerGroup().addTo(map);
  return value => {
    group.clearLayers();
    if (value) {
      createLayers(value).forEach(layer => group.addLayer(layer));
    }
  };
}
