import type {CheckIn, ClubRecords, Schemas} from '../../domain/records';
import {getSlotEndMs, serializeInstant} from '../../domain/slots';
import type {OverlayContext} from './context';

function updateCheckIn(
  records: ClubRecords,
  id: string,
  fields: Partial<CheckIn>,
): ClubRecords {
  return {
    ...records,
    checkIns: records.checkIns.map(checkIn =>
      checkIn.id === id ? {...checkIn, ...fields} : checkIn,
    ),
  };
}

export function overlayCheckInStart(
  records: ClubRecords,
  payload: Schemas['CheckInStartPayload'],
  {userId, isPending}: OverlayContext,
): ClubRecords {
  if (records.checkIns.some(checkIn => checkIn.id === payload.id)) {
    return records;
  }
  const closesAt = serializeInstant(
    getSlotEndMs(payload, records.club.timezone),
  );
  const checkIn: CheckIn = {
    ...payload,
    userId,
    isPending,
    closesAt,
    endedAt: null,
    checkedOutAt: null,
    expectedCheckOutAt: payload.expectedCheckOutAt ?? closesAt,
    isCheckOutTimeChosen: Boolean(payload.expectedCheckOutAt),
    lastContactAt: payload.startedAt,
    lat: payload.lat ?? null,
    lng: payload.lng ?? null,
  };
  return {...records, checkIns: [...records.checkIns, checkIn]};
}

export function overlayCheckInEnd(
  records: ClubRecords,
  {id, endedAt}: Schemas['CheckInEndPayload'],
  {isPending}: OverlayContext,
): ClubRecords {
  return updateCheckIn(records, id, {
    endedAt,
    checkedOutAt: endedAt,
    isPending,
  });
}

export function overlayCheckInExtend(
  records: ClubRecords,
  {id, expectedCheckOutAt}: Schemas['CheckInExtendPayload'],
  {isPending}: OverlayContext,
): ClubRecords {
  return updateCheckIn(records, id, {
    expectedCheckOutAt,
    isCheckOutTimeChosen: true,
    isPending,
  });
}
