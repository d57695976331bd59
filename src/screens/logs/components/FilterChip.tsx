import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Chip} from '../../../components/Chip';
import {ChevronDownGlyph} from '../../../components/glyphs';
import {OptionSheet, type Option} from '../../../components/OptionSheet';
import type {LogFilters} from '../../../domain/logs';

interface FilterChipProps<Value> {
  name: keyof LogFilters;
  options: Option<Value>[];
  /** Undefined matches every log. */
  value: Value | undefined;
  onChange(value: Value | undefined): void;
}

export function FilterChip<Value>({
  name,
  options,
  value,
  onChange,
}: FilterChipProps<Value>): ReactNode {
  const {t} = useTranslation('translation', {keyPrefix: 'logs.filters'});
  const [isOpen, setIsOpen] = useState(false);
  const title = t(`${name}.title`);
  const anyOption = {value: undefined, label: t(`${name}.any`)};
  const selectedLabel = options.find(option => option.value === value)?.label;
  return (
    <>
      <Chip
        label={selectedLabel ?? title}
        accessibilityLabel={`${title}: ${selectedLabel ?? anyOption.label}`}
        isSelected={value !== undefined}
        trailingGlyph={ChevronDownGlyph}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <OptionSheet<Value | undefined>
          title={title}
          options={[anyOption, ...options]}
          selectedValue={value}
          onSelect={onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
