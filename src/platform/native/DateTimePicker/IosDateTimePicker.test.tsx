import {fireEvent, render, screen} from '@testing-library/react-native';
import '../../../i18n';
import {ThemeScope} from '../../../theme/ThemeScope';
import {IosDateTimePicker} from './IosDateTimePicker';

const onConfirm = jest.fn();
const onClose = jest.fn();

function selectTime(hour: number, minute: number) {
  const timestamp = new Date(2027, 0, 15, hour, minute).getTime();
  fireEvent(screen.getByLabelText('Start time'), 'change', {
    nativeEvent: {timestamp},
  });
}

beforeEach(() => {
  jest.clearAllMocks();
  render(
    <ThemeScope theme="night">
      <IosDateTimePicker
        mode="time"
        title="Start time"
        value="05:40"
        onConfirm={onConfirm}
        onClose={onClose}
      />
    </ThemeScope>,
  );
});

test('Done confirms the last selection', () => {
  selectTime(6, 0);
  selectTime(6, 15);

  fireEvent.press(screen.getByRole('button', {name: 'Done'}));

  expect(onConfirm.mock.calls).toEqual([['06:15']]);
  expect(onClose).toHaveBeenCalledTimes(1);
});

test('Done confirms the initial value if the wheels did not move', () => {
  fireEvent.press(screen.getByRole('button', {name: 'Done'}));

  expect(onConfirm).toHaveBeenCalledWith('05:40');
});

test('a press outside the panel discards the selection', () => {
  selectTime(6, 15);

  fireEvent.press(screen.getByRole('button', {name: 'Cancel'}));

  expect(onConfirm).not.toHaveBeenCalled();
  expect(onClose).toHaveBeenCalledTimes(1);
});

test('night mode draws red text on dark wheels', () => {
  expect(screen.getByLabelText('Start time').props).toMatchObject({
    textColor: '#ff6b5e',
    themeVariant: 'dark',
  });
});
