import type {ReactNode} from 'react';
import {ScrollView, View} from 'react-native';
import {getSpeciesKey} from '../../../domain/species';
import {useClubRecords} from '../../../hooks/useClubRecords';
import {useLoggedSpecies} from '../../../hooks/useLogIndexes';
import {useStandOptions} from '../../../hooks/useStandOptions';
import {FilterChip, type FilterProps} from './FilterChip';

export function FilterBar(props: FilterProps): ReactNode {
  const memberOptions = useClubRecords('members')
    .flatMap(({userId, displayName}) =>
      userId && displayName ? {value: userId, label: displayName} : [],
    )
    .sort((first, second) => first.label.localeCompare(second.label));
  const standOptions = useStandOptions();
  const speciesOptions = useLoggedSpecies().map(species => ({
    value: getSpeciesKey(species),
    label: species,
  }));

  return (
    <View className="pb-2">
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        contentContainerClassName="gap-2 px-gutter">
        <FilterChip name="userId" options={memberOptions} {...props} />
        <FilterChip name="standId" options={standOptions} {...props} />
        <FilterChip name="species" options={speciesOptions} {...props} />
      </ScrollView>
    </View>
  );
}
