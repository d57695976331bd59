import type {PropsWithChildren, ReactNode} from 'react';
import {useController, useFormContext} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {ScrollView} from 'react-native-gesture-handler';
import {Chip} from '../../../components/Chip';
import {FormTextField} from '../../../components/FormTextField';
import {SegmentedControl} from '../../../components/SegmentedControl';
import {SEXES} from '../../../domain/animals';
import {suggestSpecies} from '../../../domain/species';
import {useLoggedSpecies} from '../../../hooks/useLogIndexes';
import {formatSex, listCommonSpecies} from '../../../i18n/animals';
import type {AnimalValues} from '../../../validation/animal';
import {TimeField} from './TimeField';

const MAX_SUGGESTION_COUNT = 8;

/** The species, sex and time of the enclosing form. `children` is a field beside the time. */
export function AnimalFields({
  defaultTime,
  children,
}: PropsWithChildren<{defaultTime: string}>): ReactNode {
  const {t} = useTranslation();
  const {control} = useFormContext<AnimalValues>();
  const species = useController({control, name: 'species'}).field;
  const sex = useController({control, name: 'sex'}).field;
  const time = useController({control, name: 'time'}).field;
  const suggestions = suggestSpecies(
    [...useLoggedSpecies(), ...listCommonSpecies()],
    species.value,
  ).slice(0, MAX_SUGGESTION_COUNT);

  return (
    <>
      <View className="gap-1">
        <FormTextField
          control={control}
          name="species"
          label={t('logEditor.species')}
          autoCorrect={false}
          selectTextOnFocus
          returnKeyType="done"
        />
        <ScrollView
          horizontal
          keyboardShouldPersistTaps="handled"
          showsHorizontalScrollIndicator={false}>
          <View className="flex-row gap-2">
            {suggestions.map(name => (
              <Chip
                key={name}
                label={name}
                isSelected={name === species.value}
                onPress={() => species.onChange(name)}
              />
            ))}
          </View>
        </ScrollView>
      </View>
      <SegmentedControl
        label={t('logEditor.sex')}
        options={SEXES.map(value => ({
          value,
          label: formatSex({species: species.value, sex: value}),
        }))}
        value={sex.value}
        onChange={sex.onChange}
      />
      <View className="flex-row gap-3">
        <TimeField
          label={t('logEditor.time')}
          time={time.value}
          defaultTime={defaultTime}
          onChange={time.onChange}
          onClear={() => time.onChange(null)}
        />
        {children}
      </View>
    </>
  );
}
