// Hermes has no crypto.getRandomValues, which uuid needs.
import 'react-native-get-random-values';
import {createAsyncStorage} from '@react-native-async-storage/async-storage';
import {Linking, Platform} from 'react-native';
import type {Adapters} from '../adapters';
import {systemClock} from '../systemClock';
import {appleSignIn} from './appleSignIn';
import {createStoreKitBilling, unavailableBilling} from './billing';
import {AndroidDateTimePicker} from './DateTimePicker/AndroidDateTimePicker';
import {IosDateTimePicker} from './DateTimePicker/IosDateTimePicker';
import {documentPicker} from './documentPicker';
import {fileStore, removePartialDownloads} from './fileStore';
import {linkSource} from './linkSource';
import {createLocationProvider} from './locationProvider';
import {MapFrame} from './MapFrame';
import {createNetworkMonitor} from './networkMonitor';
import {photoPicker} from './photoPicker';
import {createPushGateway} from './pushGateway';
import {reminderScheduler} from './reminderScheduler';
import {shareSheet} from './shareSheet';
import NativeStoreKit from './specs/NativeStoreKit';
import {syncSystemAppearance} from './systemAppearance';
import {tokenStore} from './tokenStore';

/** Call once, before `AppRegistry.registerComponent`: it subscribes to the OS for the process's life. */
export function createNativeAdapters(apiUrl: string): Adapters {
  removePartialDownloads();
  syncSystemAppearance();
  return {
    apiUrl,
    clock: systemClock,
    storage: createAsyncStorage('standboard'),
    tokenStore,
    files: fileStore,
    network: createNetworkMonitor(),
    location: createLocationProvider(),
    links: linkSource,
    shareSheet,
    photoPicker,
    documentPicker,
    push: createPushGateway(),
    reminders: reminderScheduler,
    billing: NativeStoreKit
      ? createStoreKitBilling(NativeStoreKit)
      : unavailableBilling,
    appleSignIn,
    openSystemSettings: () => Linking.openSettings(),
    MapFrame,
    DateTimePicker:
      Platform.OS === 'ios' ? IosDateTimePicker : AndroidDateTimePicker,
  };
}
