import {randomUUID} from 'node:crypto';
import type {Schemas, Sighting} from '../../src/domain/records';
import {addDays} from '../../src/domain/slots';
import type {OperationInput} from '../../src/sync/operations';
import {START_TIME, TODAY} from './TestApi';

interface HuntFields extends Partial<
  Omit<Schemas['HuntLogSavePayload'], 'sightings' | 'harvests'>
> {
  standId: string;
  sightings?: Partial<Sighting>[];
  harvestCount?: number;
}

/** The default is a 3-hour morning hunt, 2 days ago. Every animal defaults to a whitetail. */
export function buildHuntSave({
  slot = 'am',
  sightings = [],
  harvestCount = 0,
  ...fields
}: HuntFields): OperationInput {
  return {
    type: 'log.save',
    payload: {
      id: randomUUID(),
      date: addDays(TODAY, -2),
      slot,
      startTime: slot === 'am' ? '06:00' : '14:00',
      endTime: slot === 'am' ? '09:00' : '17:00',
      sightings: sightings.map(sighting => ({
        id: randomUUID(),
        species: 'Whitetail',
        sex: 'unknown',
        count: 1,
        ...sighting,
      })),
      harvests: Array.from({length: harvestCount}, () => ({
        id: randomUUID(),
        species: 'Whitetail',
        sex: 'male',
      })),
      updatedAt: START_TIME,
      ...fields,
    },
  };
}
