import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {v4 as generateUuid} from 'uuid';
import {Card} from '../../../components/Card';
import {LinkButton} from '../../../components/LinkButton';
import {Notice} from '../../../components/Notice';
import {SectionHeader} from '../../../components/SectionHeader';
import {upsertRows} from '../../../domain/collections';
import {MAX_HARVEST_COUNT} from '../../../domain/logLimits';
import type {Harvest} from '../../../domain/records';
import {useUsualAnimals} from '../../../hooks/useLogIndexes';
import {HarvestRow} from '../../logs/components/HarvestRow';
import {HarvestSheet} from './HarvestSheet';

interface HarvestsCardProps {
  harvests: Harvest[];
  defaultTime: string;
  onChange(harvests: Harvest[]): void;
}

export function HarvestsCard({
  harvests,
  defaultTime,
  onChange,
}: HarvestsCardProps): ReactNode {
  const {t} = useTranslation();
  const [openHarvest, setOpenHarvest] = useState<Harvest | null>(null);
  const [{species: usualSpecies}] = useUsualAnimals();
  const isFull = harvests.length >= MAX_HARVEST_COUNT;

  function applyHarvests(nextHarvests: Harvest[]): void {
    onChange(nextHarvests);
    setOpenHarvest(null);
  }

  return (
    <Card>
      <SectionHeader title={t('logs.sections.harvests')}>
        <LinkButton
          label={t('logEditor.addHarvest')}
          isDisabled={isFull}
          onPress={() =>
            setOpenHarvest({
              id: generateUuid(),
              species: usualSpecies,
              sex: 'unknown',
            })
          }
        />
      </SectionHeader>
      {harvests.length > 0 && (
        <View className="-my-2">
          {harvests.map(harvest => (
            <HarvestRow
              key={harvest.id}
              harvest={harvest}
              onPress={() => setOpenHarvest(harvest)}
            />
          ))}
        </View>
      )}
      {isFull && (
        <Notice
          tone="neutral"
          message={t('logEditor.harvestLimit', {max: MAX_HARVEST_COUNT})}
        />
      )}
      {openHarvest && (
        <HarvestSheet
          harvest={openHarvest}
          defaultTime={defaultTime}
          onSave={harvest => applyHarvests(upsertRows(harvests, [harvest]))}
          onRemove={
            harvests.some(({id}) => id === openHarvest.id)
              ? () =>
                  applyHarvests(
                    harvests.filter(({id}) => id !== openHarvest.id),
                  )
              : undefined
          }
          onClose={() => setOpenHarvest(null)}
        />
      )}
    </Card>
  );
}
