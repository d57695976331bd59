import {zodResolver} from '@hookform/resolvers/zod';
import type {ReactNode} from 'react';
import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Button} from '../../../components/Button';
import {FormTextField} from '../../../components/FormTextField';
import {Sheet} from '../../../components/Sheet';
import {confirmDiscard} from '../../../hooks/useDiscardGuard';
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

  async function requestClose(): Promise<void> {
    if (!formState.isDirty || (await confirmDiscard())) {
      onClose();
    }
  }

  return (
    <Sheet
      title={t('clubSettings.rename')}
      isDismissible={!formState.isDirty}
      onClose={requestClose}>
      <FormTextField
        control={control}
        name="name"
        label={t('clubSettings.name')}
        autoCapitalize="words"
        returnKeyType="done"
        onSubmitEditing={submitForm}
      />
      <View className="flex-row gap-2">
        <Button
          label={t('common.cancel')}
          variant="secondary"
          onPress={requestClose}
          className="flex-1"
        />
        <Button
          label={t('common.save')}
          isLoading={isSaving}
          onPress={submitForm}
          className="flex-1"
        />
      </View>
    </Sheet>
  );
}
