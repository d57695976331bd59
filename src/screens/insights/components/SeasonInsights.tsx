import {useMemo, useState, type ReactNode} from 'react';
import {View} from 'react-native';
import {Deferred} from '../../../components/Deferred';
import {
  computeInsights,
  listSpeciesOptions,
  restrictToSpecies,
} from '../../../domain/insights';
import type {HuntLog} from '../../../domain/records';
import {useClub} from '../../../hooks/useClubRecords';
import {HarvestChart} from '../charts/HarvestChart';
import {HourChart} from '../charts/HourChart';
import {StandRateChart} from '../charts/StandRateChart';
import {TemperatureChart} from '../charts/TemperatureChart';
import {WindChart} from '../charts/WindChart';
import {SpeciesFilter} from './SpeciesFilter';
import {SummaryLinks} from './SummaryLinks';
import {TotalFigure} from './TotalFigure';

// The tiles are equally wide until a figure needs more room.
const TILE_CLASS =
  'min-w-[29%] grow rounded-card border border-border bg-surface py-3 pl-4 pr-2';

interface SeasonInsightsProps {
  season: number;
  seasonLogs: HuntLog[];
}

export function SeasonInsights({
  season,
  seasonLogs,
}: SeasonInsightsProps): ReactNode {
  const {units} = useClub();
  const [selectedKey, setSelectedKey] = useState<string | null>(null);
  const species = useMemo(() => listSpeciesOptions(seasonLogs), [seasonLogs]);
  // The selection is ignored in a season without that species.
  const speciesKey = species.find(({key}) => key === selectedKey)?.key ?? null;
  const insights = useMemo(
    () =>
      computeInsights(
        speciesKey ? restrictToSpecies(seasonLogs, speciesKey) : seasonLogs,
        units,
      ),
    [seasonLogs, speciesKey, units],
  );
  const {huntCount, sightingCount, harvestCount} = insights.totals;

  return (
    <>
      {species.length > 0 && (
        <SpeciesFilter
          species={species}
          selectedKey={speciesKey}
          onChange={setSelectedKey}
        />
      )}
      <View className="flex-row flex-wrap gap-2">
        <TotalFigure name="hunts" value={huntCount} className={TILE_CLASS} />
        <TotalFigure name="seen" value={sightingCount} className={TILE_CLASS} />
        <TotalFigure
          name="harvests"
          value={harvestCount}
          className={TILE_CLASS}
        />
      </View>
      <StandRateChart insights={insights} season={season} />
      <Deferred>
        <WindChart insights={insights} />
        <TemperatureChart insights={insights} />
        <HourChart insights={insights} />
        <HarvestChart insights={insights} season={season} />
        <SummaryLinks season={season} seasonLogs={seasonLogs} />
      </Deferred>
    </>
  );
}
