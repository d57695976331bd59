import type {Coordinates, Schemas} from '../domain/records';
import type {RingEdit} from '../domain/ringDraft';
import type {ThemeName} from '../theme/palettes';

export type Tileset = Schemas['Tileset'];

export interface Tile {
  z: number;
  x: number;
  y: number;
}

/** `tile` is the requested tile or, where that is missing, its nearest available ancestor. */
interface TileImage {
  tile: Tile;
  dataUrl: string;
}

export type TileOrigin = 'cache' | 'api';

/** A request that `failed` may succeed later. A `missing` tile does not exist at its origin. */
export type TileResult =
  ({status: 'loaded'} & TileImage) | {status: 'missing' | 'failed'};

export interface MapPin extends Coordinates {
  id: string;
  label: string;
  accessibilityLabel: string;
  status: 'free' | 'booked' | 'mine';
  initials?: string;
  isPending?: boolean;
  isPulsing?: boolean;
  mayBeOccupied?: boolean;
  isSelected?: boolean;
  /** Draws the pin in grey, as context for the pins that are being edited. */
  isMuted?: boolean;
  /** Lets touches pass through to the map. Like `isDraggable`, it is fixed for a pin's `id`. */
  isInert?: boolean;
  isDraggable?: boolean;
}

/** The heights, in points, of the chrome that covers the map. */
export interface MapInsets {
  top: number;
  bottom: number;
}

export interface ScentCone {
  origin: Coordinates;
  windFromDeg: number;
}

/** A ring with draggable handles. */
export interface EditableRing {
  vertices: Coordinates[];
  isClosed: boolean;
  selectedIndex: number | null;
  crossing: Coordinates | null;
  /** Accessibility labels. The page appends each vertex's number to `vertex`. */
  labels: {vertex: string; midpoint: string; crossing: string};
}

/** A position that the map keeps above a sheet. The view pans back when the target is removed. */
export interface RevealTarget {
  position: Coordinates;
  sheetHeight: number;
}

export interface MapState {
  theme: ThemeName;
  fontScale: number;
  insets: MapInsets;
  tilesets: Tileset[];
  /** The label of the button that zooms to a distant tileset. Null hides that button. */
  coverageLabel: string | null;
  boundary: Coordinates[] | null;
  pins: MapPin[];
  userPosition: Coordinates | null;
  scentCone: ScentCone | null;
  editableRing: EditableRing | null;
  /** Replaces the boundary and the pins as the points that the map opens on and fits. */
  focusPoints: Coordinates[] | null;
  revealTarget: RevealTarget | null;
}

/** A message from the app to the page. The first `setState` after `ready` holds the whole state. */
export type MapCommand =
  | {type: 'setState'; changes: Partial<MapState>}
  | {type: 'fitProperty'}
  | {type: 'changeZoom'; delta: number}
  | {type: 'centerOn'; position: Coordinates}
  | {type: 'resolveTile'; requestKey: string; result: TileResult}
  | {type: 'retryTiles'};

/** A message from the page to the app. */
export type MapEvent =
  | {type: 'ready'}
  | {type: 'tileRequest'; requestKey: string; tile: Tile; origin: TileOrigin}
  | {type: 'mapPress'; position: Coordinates}
  | {type: 'pinPress'; id: string}
  | {type: 'pinDrag'; position: Coordinates}
  | {type: 'ringEdit'; edit: RingEdit};
