import {
  getCheckInTimes,
  getStartSlot,
  type ClubTime,
  type HuntTimes,
} from './huntTimes';
import type {CheckIn, Harvest, HuntLog, Photo, Sighting} from './records';
import {getWeatherEdits, type WeatherEdits} from './weather';

/** An unsaved log, or the unsaved changes to the log that has the same `id`. */
export interface LogDraft extends HuntTimes {
  id: string;
  /** Empty until a stand is chosen. */
  standId: string;
  sightings: Sighting[];
  harvests: Harvest[];
  notes: string;
  weatherEdits: WeatherEdits;
  addedPhotos: Photo[];
  removedPhotoIds: string[];
  checkInId?: string;
  /** When the user last changed the draft. */
  editedAt?: string;
}

export function buildEmptyDraft(
  id: string,
  standId: string,
  {date, slot, startTime, endTime}: HuntTimes,
): LogDraft {
  return {
    id,
    standId,
    date,
    slot,
    startTime,
    endTime,
    sightings: [],
    harvests: [],
    notes: '',
    weatherEdits: {},
    addedPhotos: [],
    removedPhotoIds: [],
  };
}

export function buildDraftFromLog(log: HuntLog): LogDraft {
  return {
    ...buildEmptyDraft(log.id, log.standId, log),
    sightings: log.sightings,
    harvests: log.harvests,
    notes: log.notes ?? '',
    weatherEdits: getWeatherEdits(log.weather),
  };
}

export function buildCheckInDraft(
  id: string,
  checkIn: CheckIn,
  clubTime: ClubTime,
): LogDraft {
  return {
    ...buildEmptyDraft(id, checkIn.standId, getCheckInTimes(checkIn, clubTime)),
    checkInId: checkIn.id,
  };
}

export function findCheckInLog(
  checkIn: CheckIn,
  logs: HuntLog[],
  timezone: string,
): HuntLog | undefined {
  const slots = [getStartSlot(checkIn, timezone), checkIn.slot];
  return logs.find(
    log =>
      log.date === checkIn.date &&
      slots.includes(log.slot) &&
      log.standId === checkIn.standId &&
      log.userId === checkIn.userId,
  );
}

/** Returns the stored draft with `id`, or else a draft of the log with that id. */
export function findDraft(
  id: string,
  drafts: LogDraft[],
  logs: HuntLog[],
): LogDraft | undefined {
  const log = logs.find(candidate => candidate.id === id);
  return (
    drafts.find(draft => draft.id === id) ?? (log && buildDraftFromLog(log))
  );
}

/** Returns what the hunter has recorded of the hunt, saved or not, so that it gets one log. */
export function findCheckInDraft(
  checkIn: CheckIn,
  drafts: LogDraft[],
  logs: HuntLog[],
  timezone: string,
): LogDraft | undefined {
  const record =
    drafts.find(draft => draft.checkInId === checkIn.id) ??
    findCheckInLog(checkIn, logs, timezone);
  const draft = record && findDraft(record.id, drafts, logs);
  return draft && {...draft, checkInId: checkIn.id};
}
