/** The zones come from a data package, because Hermes has no `Intl.supportedValuesOf`. */

import {getCountryCode, rawTimeZones} from '@vvo/tzdb';

export interface TimezoneChoice {
  /** An IANA name. */
  value: string;
  label: string;
  description: string;
}

/** "America/New_York" becomes "Eastern Time (New York)". A zone without a country keeps its name. */
export function formatTimezone(timezone: string): string {
  const zone = rawTimeZones.find(({group}) => group.includes(timezone));
  const city = timezone.replace(/.*\//, '').replace(/_/g, ' ');
  return zone ? `${zone.alternativeName} (${city})` : timezone;
}

/** Lists the zones from west to east, starting with those in the country of `currentTimezone`. */
export function listTimezoneChoices(currentTimezone: string): TimezoneChoice[] {
  const countryCode = getCountryCode(currentTimezone);
  return [
    ...rawTimeZones.filter(zone => zone.countryCode === countryCode),
    ...rawTimeZones.filter(zone => zone.countryCode !== countryCode),
  ].map(zone => ({
    value: zone.name,
    label: formatTimezone(zone.name),
    description: `${zone.countryName} · ${zone.mainCities.join(', ')}`,
  }));
}
