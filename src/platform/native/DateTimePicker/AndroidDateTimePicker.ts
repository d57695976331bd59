import {DateTimePickerAndroid} from '@react-native-community/datetimepicker';
import {useEffect, useEffectEvent} from 'react';
import type {DateTimePickerProps} from '../../views';
import {
  formatPickerValue,
  parseMaximumDate,
  parsePickerValue,
} from './pickerValue';

/** Uses the imperative API, because the library's component resets the selection on each render. */
export function AndroidDateTimePicker(props: DateTimePickerProps): null {
  const {mode, value, onConfirm, onClose} = props;

  const closeDialog = useEffectEvent((selectedDate?: Date) => {
    if (selectedDate) {
      onConfirm(formatPickerValue(mode, selectedDate));
    }
    onClose();
  });

  const getInitialOptions = useEffectEvent(() => ({
    value: parsePickerValue(mode, value),
    maximumDate: parseMaximumDate(props),
  }));

  useEffect(() => {
    DateTimePickerAndroid.open({
      ...getInitialOptions(),
      mode,
      onValueChange: (_event, date) => closeDialog(date),
      onDismiss: () => closeDialog(),
      onError: () => closeDialog(),
    });
    return () => {
      DateTimePickerAndroid.dismiss(mode);
    };
  }, [mode]);

  return null;
}
