import {getBearingDeg, getDistanceMeters, METERS_PER_YARD} from './geometry';
import type {Stand, WindSector} from './records';
import {getWindSector} from './wind';

const MAX_DISTANCE_METERS = 200 * METERS_PER_YARD;

export interface Occupant {
  userId: string;
  presence: 'booked' | 'checkedIn' | 'unresolved';
}

export interface NearbyHunter extends Occupant {
  stand: Stand;
  distanceMeters: number;
  direction: WindSector;
}

/** Returns the occupants of the other stands within 200 yards of `origin`, nearest first. */
export function listNearbyHunters(
  origin: Stand,
  stands: Stand[],
  findOccupant: (standId: string) => Occupant | undefined,
): NearbyHunter[] {
  return stands
    .flatMap(stand => {
      const occupant = stand.id !== origin.id && findOccupant(stand.id);
      if (!occupant) {
        return [];
      }
      return {
        ...occupant,
        stand,
        distanceMeters: getDistanceMeters(origin, stand),
        direction: getWindSector(getBearingDeg(origin, stand)),
      };
    })
    .filter(hunter => hunter.distanceMeters <= MAX_DISTANCE_METERS)
    .sort((first, second) => first.distanceMeters - second.distanceMeters);
}
