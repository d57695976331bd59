/** The entry point of debug builds: the phone's adapters, with fakes for Apple's services. */
import {API_URL} from '@env';
import {createAsyncStorage} from '@react-native-async-storage/async-storage';
import {AppRegistry, Platform} from 'react-native';
import {App} from '../App';
import {name as appName} from '../app.json';
import type {Adapters} from '../src/platform/adapters';
import {createNativeAdapters} from '../src/platform/native';
import {FakeAppleSignIn} from './fakes/FakeAppleSignIn';
import {FakeBilling} from './fakes/FakeBilling';
import {FakePushGateway} from './fakes/FakePushGateway';

// The Android emulator reaches its host's loopback interface at 10.0.2.2.
const DEFAULT_API_URL = `http://${Platform.OS === 'android' ? '10.0.2.2' : 'localhost'}:8000`;

const nativeAdapters = createNativeAdapters(API_URL || DEFAULT_API_URL);
const fakeStorage = createAsyncStorage('standboard-fakes');
const push = new FakePushGateway(fakeStorage);

// Reminders are real, and their taps arrive through the native gateway.
nativeAdapters.push.onOpen(data => push.emitOpen(data));

const adapters: Adapters = {
  ...nativeAdapters,
  push,
  billing: new FakeBilling(fakeStorage),
  appleSignIn: new FakeAppleSignIn(),
};

AppRegistry.registerComponent(appName, () => () => <App adapters={adapters} />);
