import type {ClubRecords, Schemas, Stand} from '../../src/domain/records';
import {
  addDays,
  getSlotAt,
  HOUR_MS,
  serializeInstant,
  SLOTS,
  type DateSlot,
} from '../../src/domain/slots';
import type {Operation} from '../../src/services/sync';
import {buildUpdatedAt, type OperationInput} from '../../src/sync/operations';
import {sortById, type Random} from './Random';
import type {SimulatedDevice} from './SimulatedDevice';

/** What a device shows, which may be out of date. */
interface DeviceView {
  random: Random;
  records: ClubRecords;
  userId: string;
  nowMs: number;
  currentSlot: DateSlot;
  stand: Stand;
}

/** A generator returns undefined when the device shows no record that the operation could change. */
type PayloadGenerators = {
  [Type in Operation['type']]: (
    view: DeviceView,
  ) => Extract<Operation, {type: Type}>['payload'] | undefined;
};

/** Usually picks one of the member's own rows. Only an admin may change the others. */
function pickEditedRow<Row extends {id: string; userId: string | null}>(
  {random, userId}: DeviceView,
  rows: Row[],
) {
  return random.pickRow(
    random.generateBoolean(70)
      ? rows.filter(row => row.userId === userId)
      : rows,
  );
}

function pickUnresolvedCheckIn(view: DeviceView) {
  return pickEditedRow(
    view,
    view.records.checkIns.filter(checkIn => checkIn.checkedOutAt === null),
  );
}

/** Today or tomorrow, so that bookings often conflict. */
function generateDate({random, currentSlot}: DeviceView) {
  return addDays(currentSlot.date, random.generateInteger(0, 1));
}

function generateBooking(view: DeviceView) {
  return {
    id: view.random.generateId(),
    standId: view.stand.id,
    date: generateDate(view),
    slot: view.random.pickItem(SLOTS),
  };
}

export function generateStand(random: Random, updatedAt: string) {
  return {
    id: random.generateId(),
    name: random.generateText(),
    type: 'ladder' as const,
    lat: 37.998,
    lng: -78.938,
    updatedAt,
  };
}

export function generateLog(
  random: Random,
  standId: string,
  updatedAt: string,
): Schemas['HuntLogSavePayload'] {
  return {
    id: random.generateId(),
    standId,
    date: '2026-11-01',
    slot: 'am',
    startTime: '06:00',
    endTime: '09:00',
    sightings: [{species: 'Deer', count: 2, sex: 'female'}],
    harvests: [],
    notes: random.generateText(),
    updatedAt,
  };
}

const PAYLOAD_GENERATORS: PayloadGenerators = {
  'stand.save': ({random, stand, nowMs}) => ({
    ...generateStand(random, buildUpdatedAt(nowMs, stand.updatedAt)),
    ...(random.generateBoolean(70) && {id: stand.id}),
    // The server must reject an invalid operation alone.
    ...(random.generateBoolean(10) && {name: random.pickItem(['', '\ud83e'])}),
  }),
  'booking.create': generateBooking,
  'booking.move': generateBooking,
  'booking.createAllDay': view => ({
    amId: view.random.generateId(),
    pmId: view.random.generateId(),
    standId: view.stand.id,
    date: generateDate(view),
  }),
  'booking.setCompanions': view => {
    const booking = pickEditedRow(view, view.records.bookings);
    return (
      booking && {id: booking.id, companions: [view.random.generateText()]}
    );
  },
  'booking.cancel': view => {
    const booking = pickEditedRow(view, view.records.bookings);
    return booking && {id: booking.id};
  },
  'checkIn.start': ({random, stand, currentSlot, nowMs}) => ({
    ...currentSlot,
    id: random.generateId(),
    bookingId: random.generateId(),
    standId: stand.id,
    startedAt: serializeInstant(nowMs),
    lat: stand.lat,
    lng: stand.lng,
  }),
  'checkIn.extend': view => {
    const checkIn = pickUnresolvedCheckIn(view);
    const timeMs = view.nowMs + view.random.generateInteger(1, 12) * HOUR_MS;
    return (
      checkIn && {id: checkIn.id, expectedCheckOutAt: serializeInstant(timeMs)}
    );
  },
  'checkIn.end': view => {
    const checkIn = pickUnresolvedCheckIn(view);
    return checkIn && {id: checkIn.id, endedAt: serializeInstant(view.nowMs)};
  },
  'log.save': view => {
    const {random, records, stand, nowMs} = view;
    const log = random.generateBoolean(70)
      ? pickEditedRow(view, records.logs)
      : undefined;
    return {
      ...generateLog(random, stand.id, buildUpdatedAt(nowMs, log?.updatedAt)),
      ...(log && {id: log.id}),
    };
  },
  'log.delete': view => {
    const log = pickEditedRow(view, view.records.logs);
    return log && {id: log.id};
  },
  'photo.delete': ({random, records}) => {
    const photo = random.pickRow(records.logs.flatMap(log => log.photos));
    return photo && {id: photo.id};
  },
};

export const OPERATION_TYPES = Object.keys(
  PAYLOAD_GENERATORS,
) as Operation['type'][];

export function generateOperation(
  random: Random,
  device: SimulatedDevice,
): OperationInput {
  const records = device.getRecords();
  const nowMs = device.engine.getTimeMs();
  // `log.save` appears twice, because it both creates and edits.
  const type = random.pickItem([...OPERATION_TYPES, 'log.save' as const]);
  const payload = PAYLOAD_GENERATORS[type]({
    random,
    records,
    nowMs,
    userId: device.member.user.id,
    currentSlot: getSlotAt(nowMs, records.club.timezone),
    stand: random.pickItem(sortById(records.stands)),
  });
  return payload
    ? ({type, payload} as OperationInput)
    : generateOperation(random, device);
}
