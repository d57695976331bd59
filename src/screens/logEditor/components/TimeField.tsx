import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {useAdapters} from '../../../hooks/contexts';
import {formatTimeOfDay} from '../../../i18n/dates';
import {PickerField} from './PickerField';

interface TimeFieldProps {
  label: string;
  time: string | null;
  /** Where the picker starts while `time` is null. */
  defaultTime?: string;
  onChange(time: string): void;
}

export function TimeField({
  label,
  time,
  defaultTime = '00:00',
  onChange,
}: TimeFieldProps): ReactNode {
  const {t} = useTranslation();
  const {DateTimePicker} = useAdapters();
  return (
    <PickerField
      label={label}
      text={time ? formatTimeOfDay(time) : t('logEditor.notSet')}
      className="flex-1">
      {onClose => (
        <DateTimePicker
          mode="time"
          title={label}
          value={time ?? defaultTime}
          onConfirm={onChange}
          onClose={onClose}
        />
      )}
    </PickerField>
  );
}
