import type {ClubRecords, HuntLog, Schemas} from '../../domain/records';
import {hasSameWeatherKey, resolveWeather} from '../../domain/weather';
import type {OverlayContext} from './context';

export function overlayLogSave(
  records: ClubRecords,
  payload: Schemas['HuntLogSavePayload'],
  {userId, isPending}: OverlayContext,
): ClubRecords {
  const stored = records.logs.find(log => log.id === payload.id);
  const log = {
    userId,
    photos: [],
    deleted: false,
    ...stored,
    ...payload,
    notes: payload.notes ?? null,
    weather: resolveWeather(
      payload.weather ?? null,
      stored?.weather ?? null,
      stored !== undefined && !hasSameWeatherKey(stored, payload),
    ),
    isPending,
  } as HuntLog;
  return {
    ...records,
    logs: [...records.logs.filter(other => other !== stored), log],
  };
}

export function overlayLogDelete(
  records: ClubRecords,
  logId: string,
): ClubRecords {
  return {...records, logs: records.logs.filter(log => log.id !== logId)};
}

export function overlayPhotoDelete(
  records: ClubRecords,
  photoId: string,
): ClubRecords {
  const logs = records.logs.map(log =>
    log.photos.some(photo => photo.id === photoId)
      ? {...log, photos: log.photos.filter(photo => photo.id !== photoId)}
      : log,
  );
  return {...records, logs};
}
