/** Dates (`YYYY-MM-DD`), times of day (`HH:MM`) and slots on a club's wall clock. */

import {DateTime} from 'luxon';
import type {Slot} from './records';

export const SLOTS: readonly Slot[] = ['am', 'pm'];
const BOOKING_WINDOW_DAYS = 60;
export const DAYS_PER_WEEK = 7;
export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

export interface DateSlot {
  date: string;
  slot: Slot;
}

export function serializeInstant(timeMs: number): string {
  return new Date(timeMs).toISOString();
}

export function addDays(date: string, dayCount: number): string {
  return serializeInstant(Date.parse(date) + dayCount * DAY_MS).slice(0, 10);
}

export function countDaysBetween(startDate: string, endDate: string): number {
  return (Date.parse(endDate) - Date.parse(startDate)) / DAY_MS;
}

export function listDates(startDate: string, dayCount: number): string[] {
  return Array.from({length: dayCount}, (_, index) =>
    addDays(startDate, index),
  );
}

export function getWallClock(
  timeMs: number,
  timezone: string,
): {date: string; time: string} {
  const {offset} = DateTime.fromMillis(timeMs, {zone: timezone});
  const wallClock = serializeInstant(timeMs + offset * MINUTE_MS);
  return {date: wallClock.slice(0, 10), time: wallClock.slice(11, 16)};
}

export function getInstantMs(
  date: string,
  time: string,
  timezone: string,
): number {
  return DateTime.fromISO(`${date}T${time}`, {zone: timezone}).toMillis();
}

export function getSlotAt(timeMs: number, timezone: string): DateSlot {
  const {date, time} = getWallClock(timeMs, timezone);
  return {date, slot: time < '12:00' ? 'am' : 'pm'};
}

export function getSlotEndMs({date, slot}: DateSlot, timezone: string): number {
  return slot === 'am'
    ? getInstantMs(date, '12:00', timezone)
    : getInstantMs(addDays(date, 1), '00:00', timezone);
}

/** Returns a key whose string order is the slots' chronological order. */
export function getSlotKey({date, slot}: DateSlot): string {
  return `${date}/${slot}`;
}

export function isSameSlot(first: DateSlot, second: DateSlot): boolean {
  return first.date === second.date && first.slot === second.slot;
}

export function hasSlotEnded(
  dateSlot: DateSlot,
  currentSlot: DateSlot,
): boolean {
  return getSlotKey(dateSlot) < getSlotKey(currentSlot);
}

export function getLastBookableDate(today: string): string {
  return addDays(today, BOOKING_WINDOW_DAYS);
}

/** Returns seven bookable dates that include `date`, counting whole weeks from `today`. */
export function listBookableWeek(date: string, today: string): string[] {
  const weekIndex = Math.floor(countDaysBetween(today, date) / DAYS_PER_WEEK);
  const maxOffset = BOOKING_WINDOW_DAYS - DAYS_PER_WEEK + 1;
  return listDates(
    addDays(today, Math.min(weekIndex * DAYS_PER_WEEK, maxOffset)),
    DAYS_PER_WEEK,
  );
}
