import {zodResolver} from '@hookform/resolvers/zod';
import type {ReactNode} from 'react';
import {FormProvider, useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {FormSheet} from '../../../components/FormSheet';
import {FormTextField} from '../../../components/FormTextField';
import type {Sighting} from '../../../domain/records';
import {sightingSchema} from '../../../validation/animal';
import {AnimalFields} from './AnimalFields';

interface SightingSheetProps {
  sighting: Sighting;
  defaultTime: string;
  hasNote: boolean;
  onSave(sighting: Sighting): void;
  onRemove?(): void;
  onClose(): void;
}

export function SightingSheet({
  sighting,
  defaultTime,
  hasNote,
  onSave,
  ...sheetProps
}: SightingSheetProps): ReactNode {
  const {t} = useTranslation('translation', {keyPrefix: 'logEditor'});
  const form = useForm({
    resolver: zodResolver(sightingSchema),
    defaultValues: {
      species: sighting.species,
      sex: sighting.sex,
      time: sighting.time ?? null,
      count: String(sighting.count),
      note: sighting.note ?? '',
    },
  });
  return (
    <FormSheet
      title={t('sighting')}
      isDirty={form.formState.isDirty}
      onSubmit={form.handleSubmit(fields =>
        onSave({...fields, id: sighting.id}),
      )}
      {...sheetProps}>
      <FormProvider {...form}>
        <AnimalFields defaultTime={defaultTime}>
          <FormTextField
            control={form.control}
            name="count"
            label={t('count')}
            inputMode="numeric"
            selectTextOnFocus
            className="flex-1"
          />
        </AnimalFields>
      </FormProvider>
      {hasNote && (
        <FormTextField
          control={form.control}
          name="note"
          label={t('note')}
          placeholder={t('optional')}
          returnKeyType="done"
          className="-mt-3"
        />
      )}
    </FormSheet>
  );
}
