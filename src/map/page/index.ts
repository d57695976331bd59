import * as L from 'leaflet';
import type {MapCommand, MapState} from '../messages';
import {convertToCoordinates, sendEvent, subscribeToCommands} from './bridge';
import {Camera} from './Camera';
import {CoverageLayer} from './CoverageLayer';
import {ImageryLayer} from './ImageryLayer';
import {createElement} from './markers';
import {
  createOutline,
  createOverlay,
  createScentCone,
  createUserMarker,
} from './overlays';
import {PinLayer} from './PinLayer';
import {RingEditor} from './RingEditor';
import {resolveTile} from './tileRequests';

const isAnimated = !matchMedia('(prefers-reduced-motion: reduce)').matches;

const map = L.map(createElement('map', document.body), {
  center: [0, 0],
  zoom: 2,
  minZoom: 2,
  maxZoom: 20,
  zoomSnap: 0,
  maxBounds: [
    [-90, -180],
    [90, 180],
  ],
  zoomControl: false,
  attributionControl: false,
  trackResize: false,
  renderer: L.svg({padding: 1}),
  zoomAnimation: isAnimated,
  fadeAnimation: isAnimated,
  inertia: isAnimated,
});
const attribution = createElement('attribution', document.body);
const camera = new Camera(map, isAnimated);
const imageryLayer = new ImageryLayer().addTo(map);
const coverageLayer = new CoverageLayer(map);
const pinLayer = new PinLayer(map);
const ringEditor = new RingEditor(map);
const setBoundary = createOverlay(map, createOutline);
const setUserPosition = createOverlay(map, createUserMarker);
const setScentCone = createOverlay(map, createScentCone);

let state: MapState;

function updateAttribution(): void {
  attribution.textContent = imageryLayer.getVisibleAttribution();
}

const RENDERERS: Partial<Record<keyof MapState, () => void>> = {
  theme: () => {
    document.body.dataset.theme = state.theme;
    pinLayer.setLabelSize(state);
  },
  fontScale: () => pinLayer.setLabelSize(state),
  insets: () =>
    attribution.style.setProperty('bottom', `${state.insets.bottom}px`),
  tilesets: () => {
    imageryLayer.setTilesets(state.tilesets);
    coverageLayer.setTilesets(state);
    updateAttribution();
  },
  coverageLabel: () => coverageLayer.setTilesets(state),
  boundary: () => setBoundary(state.boundary),
  pins: () => pinLayer.setPins(state.pins),
  userPosition: () => setUserPosition(state.userPosition),
  scentCone: () => setScentCone(state.scentCone),
  editableRing: () => ringEditor.setRing(state.editableRing),
};

function applyChanges(changes: Partial<MapState>): void {
  state = {...state, ...changes};
  // The view is set first, so that tiles are requested only for the final view.
  camera.setState(state, Boolean(changes.boundary));
  (Object.keys(changes) as (keyof MapState)[]).forEach(key =>
    RENDERERS[key]?.(),
  );
}

function runCommand(command: MapCommand): void {
  switch (command.type) {
    case 'setState':
      return applyChanges(command.changes);
    case 'fitProperty':
      return camera.fitProperty();
    case 'changeZoom':
      return camera.changeZoom(command.delta);
    case 'centerOn':
      return camera.centerOn(command.position);
    case 'resolveTile':
      return resolveTile(command.requestKey, command.result);
    case 'retryTiles':
      return imageryLayer.retryFailedTiles();
  }
}

new ResizeObserver(([{contentRect}]) => {
  // A screen that another covers may have no size. Its view is kept for when it returns.
  if (contentRect.height > 0) {
    map.invalidateSize();
  }
}).observe(map.getContainer());

map.on('moveend', updateAttribution);
map.on('click', ({latlng}) =>
  sendEvent({type: 'mapPress', position: convertToCoordinates(latlng)}),
);
subscribeToCommands(runCommand);
sendEvent({type: 'ready'});
