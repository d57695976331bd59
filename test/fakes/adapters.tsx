import {FakeAppleSignIn} from '../../dev/fakes/FakeAppleSignIn';
import {FakeBilling} from '../../dev/fakes/FakeBilling';
import {FakeLinkSource} from '../../dev/fakes/FakeLinkSource';
import {FakePushGateway} from '../../dev/fakes/FakePushGateway';
import {FakeReminderScheduler} from '../../dev/fakes/FakeReminderScheduler';
import type {Adapters} from '../../src/platform/adapters';
import {FakeClock} from './FakeClock';
import {FakeLocationProvider} from './FakeLocationProvider';
import {FakeNetworkMonitor} from './FakeNetworkMonitor';
import {FakeShareSheet} from './FakeShareSheet';
import {MemoryFileStore} from './MemoryFileStore';
import {MemoryStorage} from './MemoryStorage';
import {MemoryTokenStore} from './MemoryTokenStore';
import {FakeDocumentPicker, FakePhotoPicker} from './pickers';
import {createFakeMapFrame, FakeDateTimePicker, FakeMapPage} from './views';

function createFakeAdapters(overrides: Partial<Adapters>) {
  const clock = new FakeClock();
  const mapPage = new FakeMapPage();
  return {
    apiUrl: 'https://api.standboard.test',
    clock,
    storage: new MemoryStorage(),
    tokenStore: new MemoryTokenStore(),
    files: new MemoryFileStore(overrides.clock ?? clock),
    network: new FakeNetworkMonitor(),
    location: new FakeLocationProvider(),
    links: new FakeLinkSource(),
    shareSheet: new FakeShareSheet(),
    photoPicker: new FakePhotoPicker(),
    documentPicker: new FakeDocumentPicker(),
    push: new FakePushGateway(new MemoryStorage()),
    reminders: new FakeReminderScheduler(),
    billing: new FakeBilling(new MemoryStorage()),
    appleSignIn: new FakeAppleSignIn(),
    openSystemSettings: jest.fn(async () => {}),
    mapPage,
    MapFrame: createFakeMapFrame(mapPage),
    DateTimePicker: FakeDateTimePicker,
  };
}

type TestAdapters = ReturnType<typeof createFakeAdapters>;

/** Returns one simulated device. Render the app with it twice to simulate a restart. */
export function createTestAdapters<Overrides extends Partial<Adapters> = {}>(
  overrides = {} as Overrides,
): Omit<TestAdapters, keyof Overrides> & Overrides {
  return {...(createFakeAdapters(overrides) satisfies Adapters), ...overrides};
}
