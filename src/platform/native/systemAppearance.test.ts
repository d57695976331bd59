import {Appearance} from 'react-native';
import {toggleNightMode} from '../../store/themeStore';
import {syncSystemAppearance} from './systemAppearance';

test('forces the dark appearance only while night mode is on', () => {
  const setColorScheme = jest.spyOn(Appearance, 'setColorScheme');
  syncSystemAppearance();

  toggleNightMode();
  toggleNightMode();

  expect(setColorScheme.mock.calls).toEqual([['dark'], ['unspecified']]);
});
