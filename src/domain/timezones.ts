/** The zones come from a data package, because Hermes has no `Intl.supportedValuesOf`. */

import {rawTimeZones, type RawTimeZone} from '@vvo/tzdb';

interface TimezoneChoice {
  /** An IANA name. */
  value: string;
  label: string;
  description: string;
}

/** The package groups a country's equivalent zones under one name. */
function findZoneGroup(timezone: string): RawTimeZone | undefined {
  return (
    rawTimeZones.find(({name}) => name === timezone) ??
    rawTimeZones.find(({group}) => group.includes(timezone))
  );
}

/** "America/New_York" becomes "Eastern Time (New York)". A zone without a country keeps its name. */
export function formatTimezone(timezone: string): string {
  const zone = findZoneGroup(timezone);
  const city = timezone.replace(/.*\//, '').replace(/_/g, ' ');
  return zone ? `${zone.alternativeName} (${city})` : timezone;
}

/** Lists `currentTimezone`, then its country's other zones and all the rest, from west to east. */
export function listTimezoneChoices(currentTimezone: string): TimezoneChoice[] {
  const currentZone = findZoneGroup(currentTimezone);
  const zones = new Set([
    ...rawTimeZones.filter(zone => zone === currentZone),
    ...rawTimeZones.filter(
      zone => zone.countryCode === currentZone?.countryCode,
    ),
    ...rawTimeZones,
  ]);
  return [...zones].map(zone => {
    const value = zone === currentZone ? currentTimezone : zone.name;
    return {
      value,
      label: formatTimezone(value),
      description: `${zone.countryName} · ${zone.mainCities.join(', ')}`,
    };
  });
}
