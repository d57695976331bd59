import {createAsyncStorage} from '@react-native-async-storage/async-storage';
import type {Adapters} from '../../../src/platform/adapters';
import {systemClock} from '../../../src/platform/systemClock';
import {FakeAppleSignIn} from '../../fakes/FakeAppleSignIn';
import {FakeBilling} from '../../fakes/FakeBilling';
import {FakeLinkSource} from '../../fakes/FakeLinkSource';
import {FakePushGateway} from '../../fakes/FakePushGateway';
import {FakeReminderScheduler} from '../../fakes/FakeReminderScheduler';
import {DateTimePicker} from './DateTimePicker';
import {fileStore} from './fileStore';
import {locationProvider} from './locationProvider';
import {MapFrame} from './MapFrame';
import {networkMonitor} from './networkMonitor';
import {documentPicker, photoPicker} from './pickers';
import {shareSheet} from './shareSheet';
import {showSystemDialog} from './systemDialog';
import {tokenStore} from './tokenStore';

export interface PreviewAdapters extends Adapters {
  links: FakeLinkSource;
  push: FakePushGateway;
  reminders: FakeReminderScheduler;
  billing: FakeBilling;
  appleSignIn: FakeAppleSignIn;
}

/** Returns the `link` query parameter and removes it, so that a reload is a plain launch. */
function consumeLaunchLink(): string | null {
  const url = new URL(window.location.href);
  const link = url.searchParams.get('link');
  url.searchParams.delete('link');
  window.history.replaceState(null, '', url);
  return link;
}

export function createPreviewAdapters(apiUrl: string): PreviewAdapters {
  // The fakes simulate state outside the app, which must survive the erasure at sign-out.
  const fakeStorage = createAsyncStorage('standboard-fakes');
  return {
    apiUrl,
    clock: systemClock,
    storage: createAsyncStorage('standboard'),
    tokenStore,
    files: fileStore,
    network: networkMonitor,
    location: locationProvider,
    links: new FakeLinkSource(consumeLaunchLink()),
    shareSheet,
    photoPicker,
    documentPicker,
    push: new FakePushGateway(fakeStorage),
    reminders: new FakeReminderScheduler(),
    billing: new FakeBilling(fakeStorage),
    appleSignIn: new FakeAppleSignIn(),
    openSystemSettings: async () =>
      showSystemDialog({
        title: 'System settings',
        text: 'A phone opens its settings for Standboard here.',
      }),
    MapFrame,
    DateTimePicker,
  };
}
