import {zodResolver} from '@hookform/resolvers/zod';
import type {ReactNode} from 'react';
import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {FormSheet} from '../../../components/FormSheet';
import {FormTextField} from '../../../components/FormTextField';
import {clubNameSchema} from '../../../validation/club';

interface RenameSheetProps {
  initialName: string;
  isSaving: boolean;
  onSave(name: string): void;
  onClose(): void;
}

export function RenameSheet({
  initialName,
  isSaving,
  onSave,
  onClose,
}: RenameSheetProps): ReactNode {
  const {t} = useTranslation();
  const {control, handleSubmit, formState} = useForm({
    resolver: zodResolver(clubNameSchema),
    defaultValues: {name: initialName},
  });
  const submitForm = handleSubmit(({name}) => onSave(name));

  return (
    <FormSheet
      title={t('clubSettings.rename')}
      isDirty={formState.isDirty}
      submitLabel={t('common.save')}
      isSubmitting={isSaving}
      onSubmit={submitForm}
      onClose={onClose}>
      <FormTextField
        control={control}
        name="name"
        label={t('clubSettings.name')}
        autoCapitalize="words"
        returnKeyType="done"
        onSubmitEditing={submitForm}
      />
    </FormSheet>
  );
}
