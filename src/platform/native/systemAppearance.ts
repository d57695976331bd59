import {Appearance} from 'react-native';
import {useThemeStore} from '../../store/themeStore';
import type {Unsubscribe} from '../device';

/** In night mode, darkens the surfaces that the OS draws inside the app, such as its dialogs. */
export function syncSystemAppearance(): Unsubscribe {
  return useThemeStore.subscribe(({isNightMode}) =>
    Appearance.setColorScheme(isNightMode ? 'dark' : 'unspecified'),
  );
}
