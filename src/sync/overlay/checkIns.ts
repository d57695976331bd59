import {
  predictCheckOutMs,
  projectCheckIn,
} from '../../domain/checkInProjection';
import type {CheckIn, ClubRecords, Schemas} from '../../domain/records';
import {getSlotEndMs, isSameSlot, serializeInstant} from '../../domain/slots';
import {overlayBookingMove} from './bookings';
import type {OverlayContext} from './context';

type StartPayload = Schemas['CheckInStartPayload'];

/** The server never changes a resolved check-in. */
function updateUnresolvedCheckIns(
  records: ClubRecords,
  isTarget: (checkIn: CheckIn) => boolean,
  update: (checkIn: CheckIn) => CheckIn,
): ClubRecords {
  return {
    ...records,
    checkIns: records.checkIns.map(checkIn =>
      checkIn.checkedOutAt === null && isTarget(checkIn)
        ? update(checkIn)
        : checkIn,
    ),
  };
}

function resolveCheckIn(
  checkIn: CheckIn,
  records: ClubRecords,
  resolvedAt: string,
): CheckIn {
  const projected = projectCheckIn(checkIn, records, Date.parse(resolvedAt));
  return {
    ...projected,
    endedAt: projected.endedAt ?? resolvedAt,
    checkedOutAt: resolvedAt,
  };
}

/** A check-in books its stand, and replaces the member's booking of another stand. */
function overlayWalkUpBooking(
  records: ClubRecords,
  {bookingId, standId, date, slot}: StartPayload,
  context: OverlayContext,
): ClubRecords {
  const ownBooking = records.bookings.find(
    booking =>
      booking.userId === context.userId && isSameSlot(booking, {date, slot}),
  );
  if (!bookingId || ownBooking?.standId === standId) {
    return records;
  }
  return overlayBookingMove(
    records,
    {id: bookingId, standId, date, slot, companions: ownBooking?.companions},
    context,
  );
}

function buildCheckIn(
  records: ClubRecords,
  payload: StartPayload,
  {userId, isPending}: OverlayContext,
): CheckIn {
  const {id, standId, date, slot, startedAt, expectedCheckOutAt} = payload;
  const start = {standId, userId, date, slot, startedAt};
  return {
    ...start,
    id,
    isPending,
    closesAt: serializeInstant(getSlotEndMs(start, records.club.timezone)),
    endedAt: null,
    checkedOutAt: null,
    expectedCheckOutAt:
      expectedCheckOutAt ?? serializeInstant(predictCheckOutMs(start, records)),
    isCheckOutTimeChosen: Boolean(expectedCheckOutAt),
    lastContactAt: startedAt,
    lat: payload.lat ?? null,
    lng: payload.lng ?? null,
  };
}

export function overlayCheckInStart(
  records: ClubRecords,
  payload: StartPayload,
  context: OverlayContext,
): ClubRecords {
  if (records.checkIns.some(checkIn => checkIn.id === payload.id)) {
    return records;
  }
  const {checkIns} = updateUnresolvedCheckIns(
    records,
    checkIn =>
      checkIn.userId === context.userId &&
      Date.parse(checkIn.startedAt) < Date.parse(payload.startedAt),
    checkIn => resolveCheckIn(checkIn, records, payload.startedAt),
  );
  return {
    ...overlayWalkUpBooking(records, payload, context),
    checkIns: [...checkIns, buildCheckIn(records, payload, context)],
  };
}

export function overlayCheckInEnd(
  records: ClubRecords,
  {id, endedAt}: Schemas['CheckInEndPayload'],
  {userId, isPending}: OverlayContext,
): ClubRecords {
  return updateUnresolvedCheckIns(
    records,
    checkIn => checkIn.id === id,
    checkIn => ({
      ...resolveCheckIn(checkIn, records, endedAt),
      // The hunter's own time replaces an automatic end time; an admin's does not.
      ...(checkIn.userId === userId && {endedAt}),
      isPending,
    }),
  );
}

export function overlayCheckInExtend(
  records: ClubRecords,
  {id, expectedCheckOutAt}: Schemas['CheckInExtendPayload'],
  {isPending}: OverlayContext,
): ClubRecords {
  return updateUnresolvedCheckIns(
    records,
    checkIn => checkIn.id === id,
    checkIn => ({
      ...checkIn,
      expectedCheckOutAt,
      isCheckOutTimeChosen: true,
      isPending,
    }),
  );
}
