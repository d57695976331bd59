import type {Billing} from './billing';
import type {
  AppleSignIn,
  Clock,
  LinkSource,
  LocationProvider,
  NetworkMonitor,
  ShareSheet,
} from './device';
import type {DocumentPicker, FileStore, PhotoPicker} from './files';
import type {PushGateway, ReminderScheduler} from './notifications';
import type {KeyValueStorage, TokenStore} from './storage';
import type {DateTimePickerComponent, MapFrameComponent} from './views';

/** Everything that the app needs from its host. Each entry point passes its own to `App`. */
export interface Adapters {
  apiUrl: string;
  clock: Clock;
  storage: KeyValueStorage;
  tokenStore: TokenStore;
  files: FileStore;
  network: NetworkMonitor;
  location: LocationProvider;
  links: LinkSource;
  shareSheet: ShareSheet;
  photoPicker: PhotoPicker;
  documentPicker: DocumentPicker;
  push: PushGateway;
  reminders: ReminderScheduler;
  billing: Billing;
  appleSignIn: AppleSignIn;
  openSystemSettings(): Promise<void>;
  MapFrame: MapFrameComponent;
  DateTimePicker: DateTimePickerComponent;
}
