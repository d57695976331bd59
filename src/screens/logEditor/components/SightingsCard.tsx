import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {v4 as generateUuid} from 'uuid';
import {AppText} from '../../../components/AppText';
import {Card} from '../../../components/Card';
import {Chip} from '../../../components/Chip';
import {LinkButton} from '../../../components/LinkButton';
import {Notice} from '../../../components/Notice';
import {SectionHeader} from '../../../components/SectionHeader';
import {
  getAnimalKey,
  stepSightingCount,
  tallyAnimal,
  type Animal,
} from '../../../domain/animals';
import {upsertRows} from '../../../domain/collections';
import {MAX_SIGHTING_ROW_COUNT} from '../../../domain/logLimits';
import type {Sighting} from '../../../domain/records';
import {useUsualAnimals} from '../../../hooks/useLogIndexes';
import {formatDistinctAnimal} from '../../../i18n/animals';
import {SightingRow} from './SightingRow';
import {SightingSheet} from './SightingSheet';

interface SightingsCardProps {
  sightings: Sighting[];
  /** Where the time picker starts for a sighting that has no time. */
  defaultTime: string;
  /** Makes the card a live tally: each tap is stamped, and the chips stay in place above the rows. */
  getCurrentTime?(): string;
  hasNotes?: boolean;
  onUpdate(update: (sightings: Sighting[]) => Sighting[]): void;
}

export function SightingsCard({
  sightings,
  defaultTime,
  getCurrentTime,
  hasNotes = true,
  onUpdate,
}: SightingsCardProps): ReactNode {
  const {t} = useTranslation();
  const [openSighting, setOpenSighting] = useState<Sighting | null>(null);
  const isLive = getCurrentTime !== undefined;
  const isFull = sightings.length >= MAX_SIGHTING_ROW_COUNT;
  const listedKeys = sightings.map(getAnimalKey);
  const usualAnimals = useUsualAnimals();
  const chipAnimals = usualAnimals.filter(animal =>
    listedKeys.includes(getAnimalKey(animal)) ? isLive : !isFull,
  );

  function buildSighting(animal: Animal): Sighting {
    return {
      ...animal,
      id: generateUuid(),
      count: 1,
      time: getCurrentTime?.() ?? null,
      note: null,
    };
  }

  function addAnimal(animal: Animal): void {
    const sighting = buildSighting(animal);
    onUpdate(rows => tallyAnimal(rows, sighting));
  }

  function saveSighting(sighting: Sighting): void {
    onUpdate(rows => upsertRows(rows, [sighting]));
    setOpenSighting(null);
  }

  function removeOpenSighting(): void {
    onUpdate(rows => rows.filter(row => row.id !== openSighting?.id));
    setOpenSighting(null);
  }

  const chips = chipAnimals.length > 0 && (
    <View className="flex-row flex-wrap gap-2">
      {chipAnimals.map(animal => (
        <Chip
          key={getAnimalKey(animal)}
          label={`+ ${formatDistinctAnimal(animal, usualAnimals)}`}
          onPress={() => addAnimal(animal)}
        />
      ))}
    </View>
  );

  return (
    <Card>
      <SectionHeader
        title={t(isLive ? 'logs.tally.title' : 'logs.sections.sightings')}>
        <LinkButton
          label={t('logEditor.addOther')}
          isDisabled={isFull}
          onPress={() =>
            setOpenSighting(buildSighting({species: '', sex: 'unknown'}))
          }
        />
      </SectionHeader>
      {isLive && chips}
      {isLive && sightings.length === 0 && (
        <AppText variant="caption" color="muted">
          {t('logs.tally.hint')}
        </AppText>
      )}
      {sightings.length > 0 && (
        <View className="-my-1">
          {(isLive ? [...sightings].reverse() : sightings).map(sighting => (
            <SightingRow
              key={sighting.id}
              sighting={sighting}
              onStep={step =>
                onUpdate(rows => stepSightingCount(rows, sighting.id, step))
              }
              onEdit={() => setOpenSighting(sighting)}
            />
          ))}
        </View>
      )}
      {!isLive && chips}
      {isFull && (
        <Notice
          tone="neutral"
          message={t('logEditor.sightingLimit', {max: MAX_SIGHTING_ROW_COUNT})}
        />
      )}
      {openSighting && (
        <SightingSheet
          sighting={openSighting}
          defaultTime={defaultTime}
          hasNote={hasNotes}
          onSave={saveSighting}
          onRemove={openSighting.species ? removeOpenSighting : undefined}
          onClose={() => setOpenSighting(null)}
        />
      )}
    </Card>
  );
}
