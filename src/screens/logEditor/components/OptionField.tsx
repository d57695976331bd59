import type {ReactNode} from 'react';
import {OptionSheet, type Option} from '../../../components/OptionSheet';
import {PickerField} from './PickerField';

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
