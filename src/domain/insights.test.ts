import {
  buildHarvest,
  buildHuntLog,
  buildSighting,
  OTHER_STAND_ID,
  STAND_ID,
} from '../../test/builders';
import {buildHunts} from '../../test/logBuilders';
import {
  computeInsights,
  getTemperatureBand,
  listSpeciesOptions,
  restrictToSpecies,
} from './insights';
import {convertToStoredUnits} from './units';

test('a stand is counted by slot, empty hunts included', () => {
  const logs = [...buildHunts([5, 0]), ...buildHunts([1], {slot: 'pm'})];

  expect(computeInsights(logs, 'imperial').stands[0].slots).toMatchObject([
    {key: 'am', huntCount: 2, sightingCount: 5},
    {key: 'pm', huntCount: 1, sightingCount: 1},
  ]);
});

test('the stand with the best slot precedes one with a better overall rate', () => {
  const logs = [
    ...buildHunts([3, 3, 3]),
    ...buildHunts([4, 4, 4], {standId: OTHER_STAND_ID}),
    ...buildHunts([0, 0, 0], {standId: OTHER_STAND_ID, slot: 'pm'}),
  ];

  expect(computeInsights(logs, 'imperial').stands).toMatchObject([
    {standId: OTHER_STAND_ID},
    {standId: STAND_ID},
  ]);
});

test('a stand without a sighting is last, whatever its hunt count', () => {
  const logs = [
    ...buildHunts([0, 0, 0]),
    ...buildHunts([1], {standId: OTHER_STAND_ID}),
  ];

  expect(computeInsights(logs, 'imperial').stands).toMatchObject([
    {standId: OTHER_STAND_ID},
    {standId: STAND_ID},
  ]);
});

test('a harvest adds no sighting', () => {
  const logs = [buildHuntLog({harvests: [buildHarvest()]})];

  expect(computeInsights(logs, 'imperial').totals).toEqual({
    huntCount: 1,
    sightingCount: 0,
    harvestCount: 1,
  });
});

test('the north sector includes 337.5 degrees and excludes 22.5', () => {
  const logs = [337.4, 337.5, 360, 0, 22.4, 22.5].map(windFromDeg =>
    buildHuntLog({weather: {windFromDeg}}),
  );

  expect(computeInsights(logs, 'imperial').windSectors).toMatchObject([
    {key: 'N', huntCount: 4},
    {key: 'NE', huntCount: 1},
    {key: 'NW', huntCount: 1},
  ]);
});

test('a hunt in calm air belongs to no wind sector', () => {
  const logs = buildHunts([1], {weather: {windFromDeg: 0, windSpeedMs: 0}});

  expect(computeInsights(logs, 'imperial').windSectors).toEqual([]);
});

test('a log is omitted only from the chart whose weather value it lacks', () => {
  const logs = [
    ...buildHunts([1], {weather: null}),
    ...buildHunts([2], {weather: {tempC: 0, windFromDeg: null}}),
    ...buildHunts([4], {weather: {windFromDeg: 90}}),
  ];

  expect(computeInsights(logs, 'metric')).toMatchObject({
    totals: {huntCount: 3, sightingCount: 7},
    temperatureBands: [{key: 0, huntCount: 1, sightingCount: 2}],
    windSectors: [{key: 'E', huntCount: 1, sightingCount: 4}],
  });
});

test.each([
  [-0.1, 'metric', -5],
  [-5, 'metric', -5],
  [-5.1, 'metric', -10],
  [4.9, 'metric', 0],
  [-0.1, 'imperial', 30],
  [-17.7, 'imperial', 0],
  [-17.8, 'imperial', -10],
  [-40, 'imperial', -40],
] as const)(
  '%d °C in %s units is in the band from %d',
  (tempC, units, expected) => {
    expect(getTemperatureBand(tempC, units)).toBe(expected);
  },
);

test.each([-20, -10, 0, 10, 20, 30, 40, 60, 70])(
  'a typed %d °F starts its own band',
  tempF => {
    const tempC = convertToStoredUnits('temperature', tempF, 'imperial');

    expect(getTemperatureBand(tempC, 'imperial')).toBe(tempF);
  },
);

test('sightings are counted by hour across midnight, and untimed ones separately', () => {
  const log = buildHuntLog({
    startTime: '22:00',
    endTime: '01:00',
    sightings: [
      buildSighting({time: '23:00', count: 1}),
      buildSighting({time: '23:59', count: 2}),
      buildSighting({time: '00:10', count: 4}),
      buildSighting({time: null, count: 8}),
    ],
  });

  expect(computeInsights([log], 'imperial').hours).toEqual({
    sightingCounts: [4, ...Array(22).fill(0), 3],
    untimedSightingCount: 8,
  });
});

describe('species', () => {
  const logs = [
    buildHuntLog({sightings: [buildSighting({species: 'Turkey', count: 6})]}),
    buildHuntLog({sightings: [buildSighting({species: 'TURKEY', count: 1})]}),
    buildHuntLog({harvests: [buildHarvest({species: 'Hog'})]}),
  ];

  test('options ignore case and include a species that was only harvested', () => {
    expect(listSpeciesOptions(logs)).toEqual([
      {key: 'turkey', name: 'Turkey'},
      {key: 'hog', name: 'Hog'},
    ]);
  });

  test('the filter keeps the hunts on which the species was not seen', () => {
    const turkeyLogs = restrictToSpecies(logs, 'turkey');

    expect(computeInsights(turkeyLogs, 'imperial').totals).toEqual({
      huntCount: 3,
      sightingCount: 7,
      harvestCount: 0,
    });
  });
});
