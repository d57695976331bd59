/** What `v1.json` holds, in the app's current types. */

import {buildEmptyDraft, type LogDraft} from '../../src/domain/logDrafts';
import type {Weather} from '../../src/domain/records';
import type {PhotoUpload} from '../../src/sync/logStorage';
import type {OperationInput} from '../../src/sync/operations';
import type {OutboxEntry} from '../../src/sync/Outbox';
import type {Replica} from '../../src/sync/Replica';
import {
  buildBooking,
  buildCheckIn,
  buildClubRecords,
  buildHarvest,
  buildHuntLog,
  buildMember,
  buildPhoto,
  buildSighting,
  NOW,
  OTHER_STAND_ID,
  STAND_ID,
  TODAY,
  TOMORROW,
} from '../builders';
import {
  buildBookingCreate,
  buildLogSave,
  buildStandSave,
} from '../syncBuilders';

const sightings = [
  buildSighting({id: 'sighting', time: '06:40', note: 'By the creek'}),
];
const harvests = [
  buildHarvest({id: 'harvest', points: 8, weightKg: 70, time: '06:45'}),
];
const weather: Weather = {
  tempC: 2,
  windSpeedMs: 3,
  windFromDeg: 315,
  pressureHpa: 1021,
  humidityPct: 80,
  cloudPct: 10,
  symbol: 'clear',
  sourceTime: NOW,
  approximate: false,
  editedFields: ['tempC'],
};

const records = buildClubRecords({
  members: [buildMember({id: 'membership', role: 'owner'})],
  bookings: [buildBooking({id: 'booking', companions: ['Eli']})],
  checkIns: [buildCheckIn({id: 'check-in'})],
  logs: [
    buildHuntLog({
      id: 'log',
      sightings,
      harvests,
      weather,
      photos: [buildPhoto({id: 'photo'})],
    }),
  ],
});

const header: Replica['header'] = {
  epoch: 'epoch-1',
  role: 'owner',
  club: records.club,
  cursors: {since: 1, logsSince: 1},
  shardNames: [
    'boundary/0',
    'members/0',
    'stands/0',
    'bookings/2026-11-14/0',
    'checkIns/2026-11-14/0',
  ],
  generation: 1,
  hasPreviousGeneration: false,
  isHistoryComplete: true,
  syncedAtMs: Date.parse(NOW),
  clockOffsetMs: 0,
};

const unsentOperations: OperationInput[] = [
  buildStandSave({notes: 'Loose rung', preferredWindSectors: ['NW']}),
  buildBookingCreate({slot: 'pm'}),
  {
    type: 'booking.createAllDay',
    payload: {amId: 'am', pmId: 'pm', standId: STAND_ID, date: TOMORROW},
  },
  {
    ...buildBookingCreate({id: 'moved', standId: OTHER_STAND_ID}),
    type: 'booking.move',
  },
  {type: 'booking.setCompanions', payload: {id: 'am', companions: ['Eli']}},
  {type: 'booking.cancel', payload: {id: 'pm'}},
  {type: 'checkIn.extend', payload: {id: 'check-in', expectedCheckOutAt: NOW}},
  {type: 'checkIn.end', payload: {id: 'check-in', endedAt: NOW}},
  {
    type: 'checkIn.start',
    payload: {
      id: 'new-check-in',
      bookingId: 'walk-up',
      standId: OTHER_STAND_ID,
      date: TODAY,
      slot: 'am',
      startedAt: NOW,
      lat: 37.9958,
      lng: -78.9362,
    },
  },
  buildLogSave({sightings, harvests, weather, notes: 'Frost'}),
  {type: 'photo.delete', payload: {id: 'photo'}},
  {type: 'log.delete', payload: {id: 'log'}},
];

function buildEntry(id: string, input: OperationInput): OutboxEntry {
  return {
    id,
    operation: {...input, id},
    createdAtMs: Date.parse(NOW),
    result: null,
  };
}

const outbox: OutboxEntry[] = [
  {
    ...buildEntry('rejected', buildBookingCreate({id: 'taken'})),
    result: {
      id: 'rejected',
      status: 'rejected',
      errorCode: 'stand_taken',
      detail: null,
    },
  },
  ...unsentOperations.map((input, index) =>
    buildEntry(`unsent-${index}`, input),
  ),
];

const drafts: LogDraft[] = [
  {
    ...buildEmptyDraft('draft', STAND_ID, records.logs[0]),
    sightings,
    harvests,
    notes: 'Two does at dawn',
    weatherEdits: {tempC: 2},
    addedPhotos: [buildPhoto({id: 'draft-photo'})],
    removedPhotoIds: ['removed-photo'],
    checkInId: 'check-in',
    editedAt: NOW,
  },
];

const photoUploads: PhotoUpload[] = [
  {
    ...buildPhoto({id: 'queued-photo'}),
    logId: 'new-log',
    uploadState: 'queued',
    failureCount: 0,
    retryAtMs: 0,
    errorCode: null,
  },
];

export const EXPECTED_CONTENTS = {
  header,
  records,
  outbox,
  drafts,
  photoUploads,
};
