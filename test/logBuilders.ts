import type {ClubTime} from '../src/domain/huntTimes';
import {buildDraftFromLog, type LogDraft} from '../src/domain/logDrafts';
import type {HuntLog, Weather} from '../src/domain/records';
import {getInstantMs} from '../src/domain/slots';
import {buildClub, buildHuntLog, buildSighting, TODAY} from './builders';

/** 38°F, partly cloudy, wind NW 7 mph, at 06:00 club time today. */
export function buildWeather(fields: Partial<Weather> = {}): Weather {
  return {
    tempC: 3.3,
    windSpeedMs: 3.1,
    windFromDeg: 315,
    pressureHpa: 1022,
    humidityPct: 72,
    cloudPct: 40,
    symbol: 'partly_cloudy',
    sourceTime: '2026-11-14T11:00:00Z',
    approximate: false,
    attribution: null,
    editedFields: [],
    ...fields,
  };
}

export function buildClubTime(time: string, date = TODAY): ClubTime {
  const {timezone} = buildClub();
  return {nowMs: getInstantMs(date, time, timezone), timezone};
}

export function buildLogDraft(fields: Partial<LogDraft> = {}): LogDraft {
  return {...buildDraftFromLog(buildHuntLog({id: 'log-id'})), ...fields};
}

/** Returns one log for each of `sightingCounts`. A count of 0 is a hunt without sightings. */
export function buildHunts(
  sightingCounts: number[],
  fields: Partial<HuntLog> = {},
): HuntLog[] {
  return sightingCounts.map(count =>
    buildHuntLog({
      sightings: count > 0 ? [buildSighting({count})] : [],
      ...fields,
    }),
  );
}
