import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Pressable, View} from 'react-native';
import {AppText} from '../../../components/AppText';
import {ChevronDownGlyph} from '../../../components/glyphs';
import {Icon} from '../../../components/Icon';
import {OptionSheet, type Option} from '../../../components/OptionSheet';
import {useAdapters} from '../../../hooks/contexts';
import {formatTimeOfDay} from '../../../i18n/dates';

interface PickerFieldProps {
  label: string;
  text: string;
  /** Renders the open picker. */
  children(onClose: () => void): ReactNode;
  className?: string;
}

/** A labelled field that opens a picker instead of the keyboard. */
export function PickerField({
  label,
  text,
  children,
  className = '',
}: PickerFieldProps): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <View className={className}>
      <AppText aria-hidden variant="label" color="muted" className="mb-1">
        {label}
      </AppText>
      <Pressable
        role="button"
        aria-label={`${label}: ${text}`}
        onPress={() => setIsOpen(true)}
        className="min-h-control flex-row items-center gap-2 rounded-field border border-border bg-surface px-4 active:opacity-70">
        <AppText numberOfLines={2} className="flex-1">
          {text}
        </AppText>
        <Icon glyph={ChevronDownGlyph} color="muted" size={16} />
      </Pressable>
      {isOpen && children(() => setIsOpen(false))}
    </View>
  );
}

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

interface OptionFieldProps<Value> {
  label: string;
  options: Option<Value>[];
  value: Value;
  /** Shown while no option has `value`. */
  placeholder: string;
  onChange(value: Value): void;
  className?: string;
}

export function OptionField<Value>({
  label,
  options,
  value,
  placeholder,
  onChange,
  className,
}: OptionFieldProps<Value>): ReactNode {
  const selectedOption = options.find(option => option.value === value);
  return (
    <PickerField
      label={label}
      text={selectedOption?.label ?? placeholder}
      className={className}>
      {onClose => (
        <OptionSheet
          title={label}
          options={options}
          selectedValue={value}
          onSelect={onChange}
          onClose={onClose}
        />
      )}
    </PickerField>
  );
}
