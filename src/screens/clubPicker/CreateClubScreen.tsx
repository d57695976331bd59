import {zodResolver} from '@hookform/resolvers/zod';
import {SystemZone} from 'luxon';
import type {ReactNode} from 'react';
import {useController, useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {AppText} from '../../components/AppText';
import {Button} from '../../components/Button';
import {ListCard} from '../../components/Card';
import {FormTextField} from '../../components/FormTextField';
import {Screen} from '../../components/Screen';
import {useCreateClub} from '../../hooks/useClubs';
import {useDiscardGuard} from '../../hooks/useDiscardGuard';
import {openClub} from '../../navigation/clubNavigation';
import {clubCreationSchema} from '../../validation/club';
import {TimezoneRow} from '../clubSettings/components/TimezoneRow';

export function CreateClubScreen(): ReactNode {
  const {t} = useTranslation('translation', {keyPrefix: 'clubPicker'});
  const creation = useCreateClub();
  const {control, handleSubmit, formState} = useForm({
    resolver: zodResolver(clubCreationSchema),
    defaultValues: {name: '', timezone: SystemZone.instance.name},
  });
  const {field: timezoneField} = useController({control, name: 'timezone'});
  const allowNavigation = useDiscardGuard(formState.isDirty);

  const submitForm = handleSubmit(request =>
    creation.mutate(request, {
      onSuccess: club => {
        allowNavigation();
        openClub(club.id);
      },
    }),
  );

  return (
    <Screen
      title={t('creation.title')}
      footer={
        <Button
          label={t('createClub')}
          variant="accent"
          isLoading={creation.isPending}
          onPress={submitForm}
        />
      }>
      <AppText color="muted" className="mb-1">
        {t('creation.introduction')}
      </AppText>
      <FormTextField
        control={control}
        name="name"
        label={t('creation.name')}
        placeholder={t('creation.namePlaceholder')}
        autoCapitalize="words"
        autoFocus
        returnKeyType="done"
      />
      <ListCard>
        <TimezoneRow
          timezone={timezoneField.value}
          onChange={timezoneField.onChange}
        />
      </ListCard>
      <AppText variant="caption" color="muted">
        {t('creation.timezoneHint')}
      </AppText>
    </Screen>
  );
}
