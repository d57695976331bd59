import {act, fireEvent, render, screen} from '@testing-library/react-native';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {Button} from './Button';
import {DoubleTapGuard} from './DoubleTapGuard';

beforeEach(() => {
  jest.useFakeTimers();
  render(
    <GestureHandlerRootView>
      <Button label="Save" onPress={() => {}} />
      <DoubleTapGuard />
    </GestureHandlerRootView>,
  );
  fireEvent.press(screen.getByRole('button'), {
    nativeEvent: {pageX: 180, pageY: 600},
  });
});

afterEach(() => jest.useRealTimers());

test('covers the point of a press', () => {
  expect(screen.getByTestId('double-tap-guard')).toHaveStyle({
    left: 136,
    top: 556,
    width: 88,
    height: 88,
  });
});

test('uncovers the point after 300 ms', () => {
  act(() => jest.advanceTimersByTime(300));

  expect(screen.queryByTestId('double-tap-guard')).toBeNull();
});
