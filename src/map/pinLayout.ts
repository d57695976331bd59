import type {MapPin} from './messages';

// Slightly smaller than the drawn disc, so that discs may touch before one shrinks to a dot.
const DISC_SIZE = 30;
const DOT_SIZE = 14;
const LABEL_OFFSET = 20;
// Above this count, covered dots are omitted, because each marker adds to every frame of a pinch.
const MAX_UNCULLED_PIN_COUNT = 150;
// Above this count of covered discs, the remaining ones would hide most of the dots between them.
const MAX_COVERED_DISC_COUNT = 20;

export type PinDetail = 'label' | 'disc' | 'dot' | 'hidden';

/** A pin's center and label size, in screen points. */
export interface PinMetrics {
  x: number;
  y: number;
  labelWidth: number;
  labelHeight: number;
  isHideable: boolean;
}

interface Rectangle {
  left: number;
  top: number;
  width: number;
  height: number;
}

function hasOverlap(a: Rectangle, others: Rectangle[]): boolean {
  return others.some(
    b =>
      a.left < b.left + b.width &&
      b.left < a.left + a.width &&
      a.top < b.top + b.height &&
      b.top < a.top + a.height,
  );
}

function buildSquare({x, y}: PinMetrics, size: number): Rectangle {
  return {left: x - size / 2, top: y - size / 2, width: size, height: size};
}

/** The user's own stand, the selected one and any that may have a hunter on it are always drawn. */
export function isHideablePin(pin: MapPin): boolean {
  return !(
    pin.status === 'mine' ||
    pin.isPulsing ||
    pin.mayBeOccupied ||
    pin.isSelected ||
    pin.isDraggable
  );
}

/** Ranks the pins that compete for space. A stand that may have a hunter on it outranks a booking. */
export function getPinPriority(pin: MapPin): number {
  const criteria = [
    !pin.isMuted,
    pin.status === 'booked',
    pin.status === 'mine',
    pin.isPulsing || pin.mayBeOccupied,
    pin.isSelected || pin.isDraggable,
  ];
  return criteria.lastIndexOf(true) + 1;
}

/** Returns a function that reserves a rectangle, unless it overlaps one that is reserved. */
function createSpaceAllocator(): (rectangle: Rectangle) => boolean {
  const occupied: Rectangle[] = [];
  return rectangle => {
    const isFree = !hasOverlap(rectangle, occupied);
    if (isFree) {
      occupied.push(rectangle);
    }
    return isFree;
  };
}

function countCoveredDiscs(pins: PinMetrics[]): number {
  const reserveSpace = createSpaceAllocator();
  return pins.filter(pin => !reserveSpace(buildSquare(pin, DISC_SIZE))).length;
}

/** Returns the most detail that each pin can show without overlap. Earlier `pins` take precedence. */
export function computePinDetails(pins: PinMetrics[]): PinDetail[] {
  const isDense = countCoveredDiscs(pins) > MAX_COVERED_DISC_COUNT;
  const reserveSpace = createSpaceAllocator();

  // All discs are placed before any label, so a label never displaces a disc.
  const hasDisc = pins.map(
    pin =>
      !(isDense && pin.isHideable) && reserveSpace(buildSquare(pin, DISC_SIZE)),
  );
  return pins.map((pin, index) => {
    if (!hasDisc[index]) {
      const isHidden =
        pins.length > MAX_UNCULLED_PIN_COUNT &&
        pin.isHideable &&
        !reserveSpace(buildSquare(pin, DOT_SIZE));
      return isHidden ? 'hidden' : 'dot';
    }
    const {x, y, labelWidth, labelHeight} = pin;
    const label = {
      left: x - labelWidth / 2,
      top: y + LABEL_OFFSET,
      width: labelWidth,
      height: labelHeight,
    };
    return reserveSpace(label) ? 'label' : 'disc';
  });
}
