import {randomUUID} from 'node:crypto';
import {addDays} from '../../../src/domain/slots';
import {WIND_SECTORS} from '../../../src/domain/stands';
import type {OperationInput} from '../../../src/sync/operations';
import {buildHuntSave} from '../../support/hunts';
import {START_TIME, TODAY, type TestApi} from '../../support/TestApi';
import {LONG_STAND_NAME} from './longNames';

const STAND_COUNT = 150;
const LOG_COUNT = 240;
const SPECIES = [
  'Whitetail',
  'Eastern wild turkey, the flock that roosts by the power line',
  'Hog',
  'Coyote',
  'Black bear',
  'Bobcat',
  'Fox',
  'Elk',
  'Raccoon',
];

function buildHunt(standId: string, index: number) {
  return buildHuntSave({
    standId,
    date: addDays(TODAY, -1 - (index % 60)),
    slot: index % 5 < 3 ? 'am' : 'pm',
    sightings: [
      {
        species: SPECIES[index % SPECIES.length],
        count: index === 0 ? 999 : 1 + ((index * 37) % 211),
        time: `${String((index * 7) % 24).padStart(2, '0')}:15`,
      },
    ],
    harvestCount: Number(index % 4 === 0),
    weather: {
      tempC: ((index * 11) % 60) - 25,
      windFromDeg: (index * 53) % 360,
      editedFields: ['tempC', 'windFromDeg'],
    },
  });
}

/** Returns the owner of 150 hunted stands, with the longest names and the widest ranges of values. */
export async function createLargeClub(api: TestApi) {
  const owner = await api.createEmptyClub();
  const stands = Array.from({length: STAND_COUNT}, (_, index) => ({
    id: randomUUID(),
    name: index === 0 ? LONG_STAND_NAME : `Stand ${index}`,
    type: 'ladder' as const,
    lat: 37.98 + 0.003 * (index % 15),
    lng: -78.96 + 0.004 * Math.floor(index / 15),
    preferredWindSectors:
      index === 0
        ? [...WIND_SECTORS]
        : [WIND_SECTORS[index % WIND_SECTORS.length]],
    updatedAt: START_TIME,
  }));
  // Each stand has a hunt, and the first 6 share the remainder.
  const hunts = Array.from({length: LOG_COUNT}, (_, index) =>
    buildHunt((stands.at(index) ?? stands[index % 6]).id, index),
  );
  const inputs: OperationInput[] = [
    ...stands.map(payload => ({type: 'stand.save' as const, payload})),
    ...hunts,
  ];
  await api.applyOperations(owner, inputs);
  return owner;
}
