import {v4 as generateUuid} from 'uuid';
import {
  buildBooking,
  buildCheckIn,
  buildMember,
  buildStand,
  NOW,
} from '../../test/builders';
import {
  createSyncedHarness,
  type EngineHarness,
} from '../../test/EngineHarness';
import {buildLogSave} from '../../test/syncBuilders';

const POSITION = {lat: -37.123456789012344, lng: -178.12345678901235};

/** Single-line text is longest in JSON as 4-byte characters. */
function buildLongestName(length: number) {
  return '🦌'.repeat(length);
}

/** Multiline text is longest in JSON as control characters, whose escapes take 6 bytes. */
function buildLongestNotes(length: number) {
  return '\u0001'.repeat(length);
}

function buildRows<Row>(length: number, buildRow: () => Row) {
  return Array.from({length}, () => ({...buildRow(), id: generateUuid()}));
}

function generateReferences() {
  return {standId: generateUuid(), userId: generateUuid()};
}

function buildLongestLogSave() {
  const animal = {
    species: buildLongestName(60),
    sex: 'unknown',
    time: '06:00',
  } as const;
  return buildLogSave({
    id: generateUuid(),
    notes: buildLongestNotes(4000),
    sightings: buildRows(100, () => ({
      ...animal,
      count: 9999,
      note: buildLongestNotes(200),
    })),
    harvests: buildRows(20, () => ({
      ...animal,
      points: 99,
      weightKg: 1000 / 3,
    })),
  });
}

function countBytes(text: string) {
  return new Blob([text]).size;
}

function getMaxValueByteCount({storage}: EngineHarness) {
  return Math.max(...[...storage.values.values()].map(countBytes));
}

test('no value of a club at the input limits exceeds 500 KB', async () => {
  const harness = await createSyncedHarness({
    boundary: {ring: Array(2000).fill(POSITION), updatedAt: NOW},
    members: buildRows(2000, () =>
      buildMember({userId: generateUuid(), displayName: buildLongestName(40)}),
    ),
    stands: buildRows(1000, () =>
      buildStand({
        ...POSITION,
        name: buildLongestName(60),
        notes: buildLongestNotes(4000),
      }),
    ),
    bookings: buildRows(2000, () =>
      buildBooking({
        ...generateReferences(),
        companions: Array(6).fill(buildLongestName(40)),
      }),
    ),
    checkIns: buildRows(2000, () =>
      buildCheckIn({...generateReferences(), ...POSITION}),
    ),
  });

  expect(harness.state.error).toBeNull();
  expect(getMaxValueByteCount(harness)).toBeLessThan(500_000);
});

test('tables of several shards load whole after a restart', async () => {
  const harness = await createSyncedHarness({
    stands: buildRows(40, buildStand),
    bookings: buildRows(700, buildBooking),
  });

  await harness.restartEngine();

  expect(harness.records).toEqual(harness.api.records);
});

describe('50 logs at the input limits', () => {
  async function enqueueLongestLogs() {
    const harness = await createSyncedHarness();
    await harness.engine.enqueueOperations(
      Array.from({length: 50}, buildLongestLogSave),
    );
    return harness;
  }

  test('need no outbox value over 500 KB', async () => {
    const harness = await enqueueLongestLogs();

    expect(getMaxValueByteCount(harness)).toBeLessThan(500_000);
  });

  test('need no replica value over 500 KB', async () => {
    const harness = await enqueueLongestLogs();

    await harness.engine.sync();

    expect(harness.state.outbox).toEqual([]);
    expect(getMaxValueByteCount(harness)).toBeLessThan(500_000);
  });

  test('need no request over 1 MB', async () => {
    const harness = await enqueueLongestLogs();

    await harness.engine.sync();

    const byteCounts = harness.requests.map(({data = ''}) => countBytes(data));
    expect(harness.api.appliedOperations).toHaveLength(50);
    expect(Math.max(...byteCounts)).toBeLessThan(1_000_000);
  });
});
