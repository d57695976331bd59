import type {ReactNode} from 'react';
import {ScrollView, View} from 'react-native';
import type {LogFilters} from '../../../domain/logs';
import {formatSeason} from '../../../domain/seasons';
import {getSpeciesKey} from '../../../domain/species';
import {useClub, useClubRecords} from '../../../hooks/useClubRecords';
import {useLoggedSpecies} from '../../../hooks/useLogIndexes';
import {useSeasons} from '../../../hooks/useSeasons';
import {useStandOptions} from '../../../hooks/useStandOptions';
import {FilterChip} from './FilterChip';

interface FilterBarProps {
  filters: LogFilters;
  onChange(filters: LogFilters): void;
}

export function FilterBar({filters, onChange}: FilterBarProps): ReactNode {
  const {seasonStart} = useClub();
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
  const seasonOptions = useSeasons().map(season => ({
    value: season,
    label: formatSeason(season, seasonStart),
  }));

  return (
    <View className="pb-2">
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        contentContainerClassName="gap-2 px-gutter">
        <FilterChip
          name="userId"
          options={memberOptions}
          value={filters.userId}
          onChange={userId => onChange({...filters, userId})}
        />
        <FilterChip
          name="standId"
          options={standOptions}
          value={filters.standId}
          onChange={standId => onChange({...filters, standId})}
        />
        <FilterChip
          name="species"
          options={speciesOptions}
          value={filters.species}
          onChange={species => onChange({...filters, species})}
        />
        <FilterChip
          name="season"
          options={seasonOptions}
          value={filters.season}
          onChange={season => onChange({...filters, season})}
        />
      </ScrollView>
    </View>
  );
}
