import {randomUUID} from 'node:crypto';
import {
  START_TIME,
  TODAY,
  type TestApi,
  type TestMember,
} from '../../support/TestApi';

export const LONG_CLUB_NAME =
  'Upper Rappahannock and Thornton Gap Sportsmen’s Association';
export const LONG_DISPLAY_NAME = 'Bartholomew Featherstonehaugh-Villanueva';

export function startCheckIn(
  api: TestApi,
  member: TestMember,
  standId: string,
) {
  return api.applyOperations(member, [
    {
      type: 'checkIn.start',
      payload: {
        id: randomUUID(),
        standId,
        date: TODAY,
        slot: 'am',
        startedAt: START_TIME,
      },
    },
  ]);
}
