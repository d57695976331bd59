/** The entry point of release builds. Debug builds load dev/index.tsx. */
import {API_URL} from '@env';
import {AppRegistry} from 'react-native';
import {App} from './App';
import {name as appName} from './app.json';
import {createNativeAdapters} from './src/platform/native';

const adapters = createNativeAdapters(API_URL);

AppRegistry.registerComponent(appName, () => () => <App adapters={adapters} />);
