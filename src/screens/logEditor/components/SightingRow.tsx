import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {AppText} from '../../../components/AppText';
import {requestConfirmation} from '../../../components/Confirmation';
import {MinusGlyph, PlusGlyph} from '../../../components/glyphs';
import {IconButton} from '../../../components/IconButton';
import {ListRow} from '../../../components/ListRow';
import {MAX_ANIMAL_COUNT} from '../../../domain/logLimits';
import type {Sighting} from '../../../domain/records';
import {formatAnimal, formatSightingDetails} from '../../../i18n/animals';
import {formatCount} from '../../../i18n/text';

interface SightingRowProps {
  sighting: Sighting;
  onStep(step: number): void;
  onEdit(): void;
}

export function SightingRow({
  sighting,
  onStep,
  onEdit,
}: SightingRowProps): ReactNode {
  const {t} = useTranslation('translation', {keyPrefix: 'logEditor'});
  const animal = formatAnimal(sighting);

  async function decrementCount(): Promise<void> {
    const losesNote = sighting.count === 1 && sighting.note;
    if (
      !losesNote ||
      (await requestConfirmation({
        title: t('sightingRemoval.title'),
        message: t('sightingRemoval.message'),
        confirmLabel: t('sightingRemoval.confirm'),
      }))
    ) {
      onStep(-1);
    }
  }

  return (
    <View className="flex-row flex-wrap items-center">
      <View className="flex-1 pr-2">
        <ListRow
          title={animal}
          subtitle={
            formatSightingDetails({...sighting, note: null}) || t('addDetails')
          }
          trailing={null}
          accessibilityHint={t('editSighting')}
          onPress={onEdit}
        />
      </View>
      <IconButton
        glyph={MinusGlyph}
        label={t('decrement', {animal})}
        onPress={decrementCount}
      />
      <AppText
        aria-live="polite"
        variant="subtitle"
        className="min-w-10 px-1 text-center">
        {formatCount(sighting.count)}
      </AppText>
      <IconButton
        glyph={PlusGlyph}
        label={t('increment', {animal})}
        isDisabled={sighting.count >= MAX_ANIMAL_COUNT}
        onPress={() => onStep(1)}
      />
      {sighting.note ? (
        <AppText
          variant="caption"
          color="muted"
          numberOfLines={2}
          className="mb-2 w-full">
          {sighting.note}
        </AppText>
      ) : null}
    </View>
  );
}
