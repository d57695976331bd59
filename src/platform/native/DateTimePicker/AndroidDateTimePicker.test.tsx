import {DateTimePickerAndroid} from '@react-native-community/datetimepicker';
import {render, screen} from '@testing-library/react-native';
import {AndroidDateTimePicker} from './AndroidDateTimePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  DateTimePickerAndroid: {open: jest.fn(), dismiss: jest.fn()},
}));

const openDialog = DateTimePickerAndroid.open as jest.Mock;
const props = {
  mode: 'date',
  title: 'Date',
  value: '2026-11-10',
  maxDate: '2026-11-14',
  onConfirm: jest.fn(),
  onClose: jest.fn(),
} as const;

beforeEach(() => {
  jest.clearAllMocks();
  render(<AndroidDateTimePicker {...props} />);
});

test('offers dates up to the end of maxDate', () => {
  expect(openDialog.mock.lastCall[0]).toMatchObject({
    value: new Date(2026, 10, 10, 12),
    maximumDate: new Date(2026, 10, 14, 23, 59, 59, 999),
  });
});

test('confirms the selected date and closes', () => {
  openDialog.mock.lastCall[0].onValueChange({}, new Date(2026, 10, 12, 12));

  expect(props.onConfirm).toHaveBeenCalledWith('2026-11-12');
  expect(props.onClose).toHaveBeenCalledTimes(1);
});

test.each(['onDismiss', 'onError'])(
  'closes without a value after %s',
  callbackName => {
    openDialog.mock.lastCall[0][callbackName](new Error('E_NO_ACTIVITY'));

    expect(props.onConfirm).not.toHaveBeenCalled();
    expect(props.onClose).toHaveBeenCalledTimes(1);
  },
);

test("keeps the dialog open across renders and calls the parent's latest callback", () => {
  const onConfirm = jest.fn();
  screen.rerender(<AndroidDateTimePicker {...props} onConfirm={onConfirm} />);

  openDialog.mock.lastCall[0].onValueChange({}, new Date(2026, 10, 12, 12));

  expect(openDialog).toHaveBeenCalledTimes(1);
  expect(onConfirm).toHaveBeenCalledWith('2026-11-12');
});

test('dismisses the dialog on unmount', () => {
  screen.unmount();

  expect(DateTimePickerAndroid.dismiss).toHaveBeenCalledWith('date');
});
