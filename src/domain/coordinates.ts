import type {Coordinates} from './records';

// About 0.1 m.
const DECIMAL_COUNT = 6;
// In a Google Maps place link, `!3d…!4d…` is the place, and `@…` is only the camera position.
const LINK_PATTERNS = [
  /!3d(-?[\d.]+)!4d(-?[\d.]+)/,
  /[@=:/](-?\d+\.\d+)(?:,|%2C)\+?(-?\d+\.\d+)/i,
];
const AXIS_LABELS = /\b(LAT(ITUDE)?|LONG?(ITUDE)?|LNG)\b\.?/g;
const TOKEN = /-?\d+(\.\d+)?|[NSEW]/g;
const SEPARATORS = /^[\s,;:=/()+°º˚'"′″‘’“”]*$/;

interface Angle {
  degrees: number;
  hemisphere?: string;
}

export function roundCoordinates({lat, lng}: Coordinates): Coordinates {
  return {
    lat: Number(lat.toFixed(DECIMAL_COUNT)),
    lng: Number(lng.toFixed(DECIMAL_COUNT)),
  };
}

export function formatCoordinates({lat, lng}: Coordinates): string {
  return `${lat.toFixed(DECIMAL_COUNT)}, ${lng.toFixed(DECIMAL_COUNT)}`;
}

function isHemisphere(token: string): boolean {
  return 'NSEW'.includes(token);
}

/** Parses degrees with optional minutes, seconds and hemisphere letter. */
function parseAngle(tokens: string[]): Angle | null {
  const hemispheres = tokens.filter(isHemisphere);
  const numbers = tokens.filter(token => !isHemisphere(token));
  const [degrees, minutes = 0, seconds = 0] = numbers.map(Number);
  const isWellFormed =
    hemispheres.length <= 1 &&
    numbers.length >= 1 &&
    numbers.length <= 3 &&
    numbers.slice(0, -1).every(number => !number.includes('.')) &&
    [minutes, seconds].every(value => value >= 0 && value < 60);
  if (!isWellFormed) {
    return null;
  }
  const [hemisphere] = hemispheres;
  const isNegative =
    numbers[0].startsWith('-') || hemisphere === 'S' || hemisphere === 'W';
  const magnitude = Math.abs(degrees) + minutes / 60 + seconds / 3600;
  return {degrees: isNegative ? -magnitude : magnitude, hemisphere};
}

function normalizeText(text: string): string {
  const linkMatch = LINK_PATTERNS.map(pattern => text.match(pattern)).find(
    Boolean,
  );
  if (linkMatch) {
    return `${linkMatch[1]} ${linkMatch[2]}`;
  }
  const plainText = text
    .toUpperCase()
    .replace(AXIS_LABELS, ' ')
    .replace(/[-−–]\s*/g, '-');
  return plainText.includes('.')
    ? plainText
    : plainText.replace(/(\d+),(\d+)/g, '$1.$2');
}

/**
 * Parses decimal degrees, degrees with minutes or seconds, or a map link. Latitude comes first
 * unless hemisphere letters say otherwise. Returns null if `text` is not a valid position.
 */
export function parseCoordinates(text: string): Coordinates | null {
  const normalizedText = normalizeText(text);
  const tokens = normalizedText.match(TOKEN) ?? [];
  if (
    tokens.length % 2 !== 0 ||
    !SEPARATORS.test(normalizedText.replace(TOKEN, ''))
  ) {
    return null;
  }
  const first = parseAngle(tokens.slice(0, tokens.length / 2));
  const second = parseAngle(tokens.slice(tokens.length / 2));
  if (!first || !second) {
    return null;
  }
  const isLongitudeFirst = first.hemisphere === 'E' || first.hemisphere === 'W';
  const [lat, lng] = isLongitudeFirst ? [second, first] : [first, second];
  const isValid =
    'NS'.includes(lat.hemisphere ?? 'N') &&
    'EW'.includes(lng.hemisphere ?? 'E') &&
    Math.abs(lat.degrees) <= 90 &&
    Math.abs(lng.degrees) <= 180;
  return isValid
    ? roundCoordinates({lat: lat.degrees, lng: lng.degrees})
    : null;
}
