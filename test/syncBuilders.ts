import type {Schemas} from '../src/domain/records';
import type {Changes} from '../src/services/sync';
import {buildClubRecords, NOW, STAND_ID, TODAY} from './builders';

export function buildStandSave(
  fields: Partial<Schemas['StandSavePayload']> = {},
) {
  const payload: Schemas['StandSavePayload'] = {
    id: STAND_ID,
    name: 'Big Field',
    type: 'box',
    lat: 38,
    lng: -79,
    updatedAt: NOW,
    ...fields,
  };
  return {type: 'stand.save' as const, payload};
}

export function buildBookingCreate(
  fields: Partial<Schemas['BookingPayload']> = {},
) {
  const payload: Schemas['BookingPayload'] = {
    id: 'new-booking',
    standId: STAND_ID,
    date: TODAY,
    slot: 'am',
    ...fields,
  };
  return {type: 'booking.create' as const, payload};
}

export function buildLogSave(
  fields: Partial<Schemas['HuntLogSavePayload']> = {},
) {
  const payload: Schemas['HuntLogSavePayload'] = {
    id: 'new-log',
    standId: STAND_ID,
    date: TODAY,
    slot: 'am',
    startTime: '05:30',
    endTime: '06:45',
    sightings: [],
    harvests: [],
    updatedAt: NOW,
    ...fields,
  };
  return {type: 'log.save' as const, payload};
}

/** Returns a last page of `/changes` that has no rows, except those in `fields`. */
export function buildChanges(fields: Partial<Changes>): Changes {
  return {
    ...buildClubRecords({boundary: null, members: [], stands: []}),
    epoch: 'epoch-1',
    cursor: 1,
    logsCursor: 1,
    hasMore: false,
    serverTime: NOW,
    ...fields,
  };
}
