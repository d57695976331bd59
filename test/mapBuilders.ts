import type {MapPin, MapState} from '../src/map/messages';

export function buildMapPin(overrides: Partial<MapPin> = {}): MapPin {
  return {
    id: 'stand-1',
    lat: 0,
    lng: 0,
    label: 'Oak Flat',
    accessibilityLabel: 'Oak Flat',
    status: 'free',
    ...overrides,
  };
}

export function buildMapState(overrides: Partial<MapState> = {}): MapState {
  return {
    theme: 'dark',
    fontScale: 1,
    insets: {top: 0, bottom: 0},
    tilesets: [],
    coverageLabel: 'See imagery',
    boundary: null,
    pins: [],
    userPosition: null,
    scentCone: null,
    editableRing: null,
    focusPoints: null,
    revealTarget: null,
    ...overrides,
  };
}
