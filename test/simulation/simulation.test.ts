import {z} from 'zod';
import {startApiServer, type RunningServer} from '../../e2e/support/servers';
import {TestApi} from '../../e2e/support/TestApi';
import {ENGINE_DEFECTS} from './engineDefects';
import {INVARIANTS, type InvariantName} from './invariants';
import {countOperations, createOperationCounts} from './operationCounts';
import {OPERATION_TYPES} from './operationGenerators';
import {runSimulation, type Outcome} from './runSimulation';

const DEFAULT_SEED_COUNT = 8;
const MAX_SEEDS_PER_DEFECT = 10;
const SEED_TIMEOUT_MS = 60_000;
const INVARIANT_NAMES = Object.keys(INVARIANTS) as InvariantName[];

const {SEED_COUNT, FIRST_SEED} = z
  .object({
    SEED_COUNT: z.coerce
      .number()
      .int()
      .min(1)
      .max(10_000)
      .default(DEFAULT_SEED_COUNT),
    FIRST_SEED: z.coerce.number().int().default(1),
  })
  .parse({...process.env});

let server: RunningServer;
let api: TestApi;

beforeAll(async () => {
  server = await startApiServer();
  api = new TestApi(server.url);
});

afterAll(() => server.stop());

function findViolation(name: InvariantName, outcome: Outcome) {
  try {
    INVARIANTS[name](outcome);
    return null;
  } catch (error) {
    return String(error);
  }
}

describe(`${SEED_COUNT} seeds from seed ${FIRST_SEED}`, () => {
  const violations: {name: InvariantName; seed: number; message: string}[] = [];
  const operationCounts = createOperationCounts();

  beforeAll(async () => {
    for (let seed = FIRST_SEED; seed < FIRST_SEED + SEED_COUNT; seed += 1) {
      const outcome = await runSimulation(api, seed).catch(cause => {
        throw new Error(`seed=${seed} did not finish`, {cause});
      });
      for (const name of INVARIANT_NAMES) {
        const message = findViolation(name, outcome);
        if (message) {
          violations.push({name, seed, message});
        }
      }
      countOperations(operationCounts, outcome);
    }
    console.table(operationCounts);
  }, SEED_COUNT * SEED_TIMEOUT_MS);

  test.each(INVARIANT_NAMES)('%s', name => {
    const failures = violations.filter(violation => violation.name === name);

    if (failures.length > 0) {
      const [{seed, message}] = failures;
      throw new Error(
        `seeds=${failures.map(failure => failure.seed)} violate the invariant. Repeat the first with\n` +
          `FIRST_SEED=${seed} SEED_COUNT=1 npm run test:simulation\n\n${message}`,
      );
    }
  });

  if (SEED_COUNT >= DEFAULT_SEED_COUNT) {
    test('the seeds apply every operation type', () => {
      const unappliedTypes = OPERATION_TYPES.filter(
        type => operationCounts[type].applied === 0,
      );

      expect(unappliedTypes).toEqual([]);
    });
  }
});

describe('the simulation detects an engine that', () => {
  afterEach(() => jest.restoreAllMocks());

  test.each(ENGINE_DEFECTS)('$description', async defect => {
    defect.injectDefect();

    let violation = null;
    for (let seed = 1; !violation && seed <= MAX_SEEDS_PER_DEFECT; seed += 1) {
      const outcome = await runSimulation(api, seed);
      violation = findViolation(defect.invariantName, outcome);
    }

    expect(violation).toContain('toEqual');
  });
});
