import {Appearance} from 'react-native';
import {useThemeStore} from '../../store/themeStore';

/** In night mode, darkens the surfaces that the OS draws inside the app, such as its dialogs. */
export function syncSystemAppearance(): void {
  useThemeStore.subscribe(({isNightMode}) =>
    Appearance.setColorScheme(isNightMode ? 'dark' : 'unspecified'),
  );
}
