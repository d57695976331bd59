import {randomUUID} from 'node:crypto';
import type {Schemas} from '../../src/domain/records';
import type {Device} from './Device';
import {START_TIME, TODAY, type TestApi, type TestMember} from './TestApi';

/** Returns the ISO instant of today's `time` on the club's wall clock. */
export function getInstant(time: string) {
  return `${TODAY}T${time}-05:00`;
}

export async function openCheckInForm(device: Device, standName: string) {
  await device.getPin(standName).click();
  await device
    .getSheet(standName)
    .getByRole('button', {name: 'Check in'})
    .click();
}

export async function submitCheckIn(device: Device, standName: string) {
  await openCheckInForm(device, standName);
  await device.getButton('Check in now').click();
}

/** Checks `member` in for this morning through the API. */
export async function createCheckIn(
  api: TestApi,
  member: TestMember,
  standId: string,
  fields: Partial<Schemas['CheckInStartPayload']> = {},
) {
  const payload = {
    id: randomUUID(),
    standId,
    date: TODAY,
    slot: 'am' as const,
    startedAt: START_TIME,
    ...fields,
  };
  await api.applyOperations(member, [{type: 'checkIn.start', payload}]);
}
