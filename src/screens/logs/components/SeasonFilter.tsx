import type {ReactNode} from 'react';
import {formatSeason} from '../../../domain/seasons';
import {useClub} from '../../../hooks/useClubRecords';
import {useSeasons} from '../../../hooks/useSeasons';
import {FilterChip, type FilterProps} from './FilterChip';

export function SeasonFilter(props: FilterProps): ReactNode {
  const {seasonStart} = useClub();
  const options = useSeasons().map(season => ({
    value: season,
    label: formatSeason(season, seasonStart),
  }));
  return <FilterChip name="season" options={options} {...props} />;
}
