import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Chip} from '../../../components/Chip';
import {ChevronDownGlyph} from '../../../components/glyphs';
import {OptionSheet, type Option} from '../../../components/OptionSheet';
import type {LogFilters} from '../../../domain/logs';

export interface FilterProps {
  filters: LogFilters;
  onChange(filters: LogFilters): void;
}

interface FilterChipProps extends FilterProps {
  name: keyof LogFilters;
  options: Option<string | number>[];
}

export function FilterChip({
  name,
  options,
  filters,
  onChange,
}: FilterChipProps): ReactNode {
  const {t} = useTranslation('translation', {keyPrefix: 'logs.filters'});
  const [isOpen, setIsOpen] = useState(false);
  const value = filters[name];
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
        <OptionSheet
          title={title}
          options={[anyOption, ...options]}
          selectedValue={value}
          onSelect={selection => onChange({...filters, [name]: selection})}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
