import type {
  Booking,
  CheckIn,
  Club,
  ClubRecords,
  Harvest,
  HuntLog,
  Member,
  Photo,
  Sighting,
  Stand,
  User,
} from '../src/domain/records';

/** The default time of `FakeClock`: a Saturday, 07:00 club time. */
export const NOW = '2026-11-14T12:00:00.000Z';
export const TODAY = '2026-11-14';
export const TOMORROW = '2026-11-15';

export const MORNING = {date: TODAY, slot: 'am'} as const;
export const TIMEZONE = 'America/New_York';
export const CLUB_ID = 'club-1';
export const USER_ID = 'user-1';
export const OTHER_USER_ID = 'user-2';
export const STAND_ID = 'stand-1';
export const OTHER_STAND_ID = 'stand-2';

let recordCount = 0;

function generateId(prefix: string) {
  recordCount += 1;
  return `${prefix}-${recordCount}`;
}

export function buildUser(fields: Partial<User> = {}): User {
  return {
    id: USER_ID,
    displayName: 'Sam Hollis',
    email: 'sam@example.com',
    ...fields,
  };
}

export function buildClub(fields: Partial<Club> = {}): Club {
  return {
    id: CLUB_ID,
    name: 'Creek Lease',
    ownerId: USER_ID,
    seasonStart: '07-01',
    units: 'imperial',
    timezone: TIMEZONE,
    unlocked: false,
    unlockedAt: null,
    createdAt: NOW,
    ...fields,
  };
}

export function buildMember(fields: Partial<Member> = {}): Member {
  return {
    id: generateId('membership'),
    userId: USER_ID,
    displayName: 'Sam Hollis',
    role: 'member',
    joinedAt: NOW,
    removedAt: null,
    ...fields,
  };
}

export function buildStand(fields: Partial<Stand> = {}): Stand {
  return {
    id: STAND_ID,
    name: 'Pine Ridge',
    type: 'ladder',
    lat: 37.9982,
    lng: -78.9388,
    notes: null,
    preferredWindSectors: [],
    archived: false,
    updatedAt: NOW,
    ...fields,
  };
}

export function buildBooking(fields: Partial<Booking> = {}): Booking {
  return {
    id: generateId('booking'),
    standId: STAND_ID,
    userId: USER_ID,
    date: TODAY,
    slot: 'am',
    status: 'confirmed',
    companions: [],
    createdAt: NOW,
    cancelledAt: null,
    ...fields,
  };
}

export function buildCheckIn(fields: Partial<CheckIn> = {}): CheckIn {
  const noon = '2026-11-14T17:00:00.000Z';
  return {
    id: generateId('check-in'),
    standId: STAND_ID,
    userId: USER_ID,
    date: TODAY,
    slot: 'am',
    startedAt: NOW,
    closesAt: noon,
    endedAt: null,
    checkedOutAt: null,
    expectedCheckOutAt: noon,
    isCheckOutTimeChosen: false,
    lastContactAt: NOW,
    lat: null,
    lng: null,
    ...fields,
  };
}

export function buildSighting(fields: Partial<Sighting> = {}): Sighting {
  return {
    id: generateId('sighting'),
    species: 'Whitetail',
    sex: 'female',
    count: 1,
    ...fields,
  };
}

export function buildHarvest(fields: Partial<Harvest> = {}): Harvest {
  return {
    id: generateId('harvest'),
    species: 'Whitetail',
    sex: 'male',
    ...fields,
  };
}

export function buildPhoto(fields: Partial<Photo> = {}): Photo {
  return {id: generateId('photo'), width: 2048, height: 1536, ...fields};
}

export function buildHuntLog(fields: Partial<HuntLog> = {}): HuntLog {
  return {
    id: generateId('log'),
    standId: STAND_ID,
    userId: USER_ID,
    date: '2026-11-13',
    slot: 'am',
    startTime: '06:00',
    endTime: '09:00',
    notes: null,
    weather: null,
    sightings: [],
    harvests: [],
    photos: [],
    deleted: false,
    updatedAt: NOW,
    ...fields,
  };
}

/** Sam Hollis owns the club, Dale Walker is a member, and the stands are Pine Ridge and Oak Flat. */
export function buildClubRecords(
  fields: Partial<ClubRecords> = {},
): ClubRecords {
  const role = fields.role ?? 'owner';
  return {
    club: buildClub(),
    role,
    boundary: {
      ring: [
        {lat: 37.999, lng: -78.94},
        {lat: 37.999, lng: -78.935},
        {lat: 37.995, lng: -78.935},
        {lat: 37.995, lng: -78.94},
      ],
      updatedAt: NOW,
    },
    members: [
      buildMember({role}),
      buildMember({userId: OTHER_USER_ID, displayName: 'Dale Walker'}),
    ],
    stands: [
      buildStand(),
      buildStand({
        id: OTHER_STAND_ID,
        name: 'Oak Flat',
        type: 'box',
        lat: 37.9958,
        lng: -78.9362,
      }),
    ],
    bookings: [],
    checkIns: [],
    logs: [],
    ...fields,
  };
}
