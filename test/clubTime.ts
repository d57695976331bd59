import {TODAY} from './builders';

/** Returns the ISO instant of `time` on the test club's wall clock. */
export function getInstant(time: string, date = TODAY) {
  return new Date(`${date}T${time}:00-05:00`).toISOString();
}
