import {setImmediate as flushMicrotasks} from 'node:timers/promises';
import type {TestApi} from '../../e2e/support/TestApi';
import type {ClubRecords} from '../../src/domain/records';
import {DAY_MS, HOUR_MS, MINUTE_MS} from '../../src/domain/slots';
import type {Changes} from '../../src/services/sync';
import {isUnsent, type OutboxEntry} from '../../src/sync/Outbox';
import {generateOperation} from './operationGenerators';
import {Random} from './Random';
import {SimulatedClub} from './SimulatedClub';
import {SimulatedDevice} from './SimulatedDevice';
import {SimulatedNetwork, type Delivery} from './SimulatedNetwork';

const STEP_COUNT = 160;
const MAX_SNAPSHOT_ATTEMPTS = 10;
const CLOCK_SKEWS_MS = [0, 0, 700, -3 * MINUTE_MS, 5 * HOUR_MS, -2 * DAY_MS];

interface DeviceOutcome {
  device: SimulatedDevice;
  /** The whole club as the server shows it to this device's member. */
  snapshot: Changes;
  records: ClubRecords;
  outbox: OutboxEntry[];
  recordsAfterRestart: ClubRecords;
  /** The corrected device time minus the server's time. */
  clockErrorMs: number;
}

export interface Outcome {
  devices: DeviceOutcome[];
  deliveries: Delivery[];
}

type Step = (device: SimulatedDevice) => unknown;

/** A step starts a sync without awaiting it, because later steps deliver its requests. */
function listWeightedSteps(
  random: Random,
  club: SimulatedClub,
  network: SimulatedNetwork,
): [number, Step][] {
  const startSync: Step = ({engine}) => {
    engine.sync();
  };
  const saveOperation: Step = async device => {
    await device.engine.loadLogs();
    await device.saveOperation(generateOperation(random, device));
    startSync(device);
  };
  const toggleRadio: Step = device => {
    device.isOnline = !device.isOnline;
    startSync(device);
  };
  const toggleFullDisk: Step = ({storage}) => {
    storage.isFull = !storage.isFull;
  };
  const scheduleForceQuit: Step = ({storage}) => {
    storage.remainingWriteCount = random.generateInteger(0, 4);
  };
  const skewClock: Step = device => {
    device.clockSkewMs = random.pickItem(CLOCK_SKEWS_MS);
  };
  return [
    [130, () => network.advanceExchange()],
    [6, () => network.replayRequest()],
    [56, saveOperation],
    [14, startSync],
    [4, device => device.dismissRejections()],
    [4, device => device.restartApp()],
    [6, scheduleForceQuit],
    [4, toggleRadio],
    [2, toggleFullDisk],
    [6, skewClock],
    [10, () => club.advanceTime()],
    [3, () => club.uploadPhoto()],
    [2, () => club.changeRole()],
    [1, () => club.archiveOrRestoreStand()],
    [1, () => club.skipHours()],
    [1, () => club.replaceEpoch()],
  ];
}

/** Lets every device pull, and returns snapshots of the club's version that they all pulled. */
async function pullSameVersion(api: TestApi, devices: SimulatedDevice[]) {
  // The server's periodic jobs can commit at any time.
  for (let attempt = 0; attempt < MAX_SNAPSHOT_ATTEMPTS; attempt += 1) {
    const [firstDevice, ...otherDevices] = devices;
    const firstSnapshot = await api.fetchChanges(firstDevice.member);
    for (const {engine} of devices) {
      await engine.sync();
    }
    const otherSnapshots = await Promise.all(
      otherDevices.map(({member}) => api.fetchChanges(member)),
    );
    if (otherSnapshots.every(({cursor}) => cursor === firstSnapshot.cursor)) {
      return [firstSnapshot, ...otherSnapshots];
    }
  }
  throw new Error(
    `the club's version still changes after attemptCount=${MAX_SNAPSHOT_ATTEMPTS}`,
  );
}

async function readDeviceOutcome(
  device: SimulatedDevice,
  snapshot: Changes,
): Promise<DeviceOutcome> {
  await device.engine.loadLogs();
  const records = device.getRecords();
  await device.restartApp();
  await device.engine.loadLogs();
  return {
    device,
    snapshot,
    records,
    outbox: device.engine.store.getState().outbox,
    recordsAfterRestart: device.getRecords(),
    clockErrorMs: device.engine.getTimeMs() - Date.parse(snapshot.serverTime),
  };
}

/** Runs random steps on five devices of a new club, then ends all faults and lets them sync. */
export async function runSimulation(
  api: TestApi,
  seed: number,
): Promise<Outcome> {
  const random = new Random(seed);
  const club = await SimulatedClub.createClub(api, random);
  const network = new SimulatedNetwork(random);
  const devices = [club.owner, club.owner, ...club.otherMembers].map(
    member => new SimulatedDevice(member, network.adapter, club.clock),
  );
  await Promise.all(devices.map(({engine}) => engine.sync()));

  network.enableFaults();
  const steps = listWeightedSteps(random, club, network);
  for (let stepIndex = 0; stepIndex < STEP_COUNT; stepIndex += 1) {
    await random.pickWeightedItem(steps)(random.pickItem(devices));
    // Storage settles in microtasks, so every engine is then idle or waiting for the network.
    await flushMicrotasks();
    for (const device of devices.filter(({storage}) => storage.isTerminated)) {
      await device.restartApp();
    }
  }

  devices.forEach(device => {
    device.clearStorageFaults();
    device.isOnline = false;
  });
  network.disableFaults();
  await flushMicrotasks();
  // One device at a time, so that `deliveries` stays in commit order.
  for (const device of devices) {
    device.isOnline = true;
    if (device.engine.store.getState().outbox.some(isUnsent)) {
      await device.engine.sync();
    }
  }
  const snapshots = await pullSameVersion(api, devices);
  return {
    deliveries: network.deliveries,
    devices: await Promise.all(
      devices.map((device, index) =>
        readDeviceOutcome(device, snapshots[index]),
      ),
    ),
  };
}
