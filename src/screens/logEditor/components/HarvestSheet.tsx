import {zodResolver} from '@hookform/resolvers/zod';
import type {ReactNode} from 'react';
import {FormProvider, useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {FormSheet} from '../../../components/FormSheet';
import {FormTextField} from '../../../components/FormTextField';
import type {Harvest} from '../../../domain/records';
import {getDisplayValue} from '../../../domain/units';
import {useClub} from '../../../hooks/useClubRecords';
import {getUnitSymbol} from '../../../i18n/units';
import {buildHarvestSchema} from '../../../validation/animal';
import {AnimalFields} from './AnimalFields';

interface HarvestSheetProps {
  harvest: Harvest;
  defaultTime: string;
  onSave(harvest: Harvest): void;
  onRemove?(): void;
  onClose(): void;
}

export function HarvestSheet({
  harvest,
  defaultTime,
  onSave,
  ...sheetProps
}: HarvestSheetProps): ReactNode {
  const {t} = useTranslation('translation', {keyPrefix: 'logEditor'});
  const {units} = useClub();
  const {id, species, sex, time = null, points, weightKg} = harvest;
  const form = useForm({
    resolver: zodResolver(buildHarvestSchema(units)),
    defaultValues: {
      species,
      sex,
      time,
      points: String(points ?? ''),
      weight: weightKg
        ? String(getDisplayValue('weight', weightKg, units))
        : '',
    },
  });
  return (
    <FormSheet
      title={t('harvest')}
      isDirty={form.formState.isDirty}
      onSubmit={form.handleSubmit(fields => onSave({...fields, id}))}
      {...sheetProps}>
      <FormProvider {...form}>
        <AnimalFields defaultTime={defaultTime} />
      </FormProvider>
      <View className="flex-row gap-3">
        <FormTextField
          control={form.control}
          name="points"
          label={t('points')}
          placeholder={t('optional')}
          inputMode="numeric"
          className="flex-1"
        />
        <FormTextField
          control={form.control}
          name="weight"
          label={t('weight', {unit: getUnitSymbol('weight', units)})}
          placeholder={t('optional')}
          inputMode="decimal"
          className="flex-1"
        />
      </View>
    </FormSheet>
  );
}
