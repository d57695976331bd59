import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, View} from 'react-native';
import {Chip} from '../../../components/Chip';
import {ChevronDownGlyph} from '../../../components/glyphs';
import {OptionSheet} from '../../../components/OptionSheet';
import type {SpeciesOption} from '../../../domain/insights';

const MAX_CHIP_COUNT = 8;

interface SpeciesFilterProps {
  species: SpeciesOption[];
  /** Null selects all species. */
  selectedKey: string | null;
  onChange(speciesKey: string | null): void;
}

export function SpeciesFilter({
  species,
  selectedKey,
  onChange,
}: SpeciesFilterProps): ReactNode {
  const {t} = useTranslation('translation', {keyPrefix: 'insights.species'});
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const options = [
    {value: null, label: t('all')},
    ...species.map(({key, name}) => ({value: key, label: name})),
  ];
  const chipOptions = options.filter(
    ({value}, index) => index < MAX_CHIP_COUNT || value === selectedKey,
  );

  return (
    <View className="-mx-gutter">
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        contentContainerClassName="gap-2 px-gutter">
        <View
          role="radiogroup"
          aria-label={t('title')}
          className="flex-row gap-2">
          {chipOptions.map(({value, label}) => (
            <Chip
              key={value ?? ''}
              role="radio"
              label={label}
              isSelected={value === selectedKey}
              onPress={() => onChange(value)}
            />
          ))}
        </View>
        {options.length > MAX_CHIP_COUNT && (
          <Chip
            label={t('more')}
            trailingGlyph={ChevronDownGlyph}
            onPress={() => setIsSheetOpen(true)}
          />
        )}
      </ScrollView>
      {isSheetOpen && (
        <OptionSheet
          title={t('title')}
          options={options}
          selectedValue={selectedKey}
          onSelect={onChange}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </View>
  );
}
