import type {components} from '../services/generated/schema';

export type Schemas = components['schemas'];

/** `isPending` is set on a record whose latest change the server has not acknowledged. */
type Synced<Row> = Row & {isPending?: boolean};

export type User = Schemas['UserResponse'];
export type Club = Schemas['ClubResponse'];
export type ClubSummary = Schemas['ClubSummaryResponse'];
export type Member = Schemas['MemberResponse'];
export type Boundary = Schemas['BoundaryResponse'];
export type Coordinates = Schemas['Coordinates'];
export type Stand = Synced<Schemas['StandResponse']>;
export type Booking = Synced<Schemas['BookingResponse']>;
export type CheckIn = Synced<Schemas['CheckInResponse']>;
export type HuntLog = Synced<Schemas['HuntLogResponse']>;

export type Role = Member['role'];
export type Units = Club['units'];
export type Slot = Booking['slot'];
export type StandType = Stand['type'];
export type WindSector = Stand['preferredWindSectors'][number];
export type Sighting = HuntLog['sightings'][number];
export type Harvest = HuntLog['harvests'][number];
export type Photo = HuntLog['photos'][number];
export type Weather = NonNullable<HuntLog['weather']>;

/** The records of one club. It holds only confirmed bookings and undeleted logs. */
export interface ClubRecords {
  club: Club;
  role: Role;
  boundary: Boundary | null;
  members: Member[];
  stands: Stand[];
  bookings: Booking[];
  checkIns: CheckIn[];
  logs: HuntLog[];
}
