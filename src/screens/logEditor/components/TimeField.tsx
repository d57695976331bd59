import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {CloseGlyph} from '../../../components/glyphs';
import {IconButton} from '../../../components/IconButton';
import {useAdapters} from '../../../hooks/contexts';
import {formatTimeOfDay} from '../../../i18n/dates';
import {PickerField} from './PickerField';

interface TimeFieldProps {
  label: string;
  time: string | null;
  /** Where the picker starts while `time` is null. */
  defaultTime?: string;
  onChange(time: string): void;
  onClear?(): void;
}

export function TimeField({
  label,
  time,
  defaultTime = '00:00',
  onChange,
  onClear,
}: TimeFieldProps): ReactNode {
  const {t} = useTranslation();
  const {DateTimePicker} = useAdapters();
  return (
    <PickerField
      label={label}
      text={time ? formatTimeOfDay(time) : t('logEditor.notSet')}
      action={
        time !== null &&
        onClear && (
          <IconButton
            glyph={CloseGlyph}
            variant="plain"
            label={t('logEditor.clearTime')}
            onPress={onClear}
          />
        )
      }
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
