import {zodResolver} from '@hookform/resolvers/zod';
import type {ReactNode} from 'react';
import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {AppText} from '../../components/AppText';
import {Avatar} from '../../components/Avatar';
import {Button} from '../../components/Button';
import {FormTextField} from '../../components/FormTextField';
import {CloseGlyph} from '../../components/glyphs';
import {IconButton} from '../../components/IconButton';
import {ListRow} from '../../components/ListRow';
import {Sheet} from '../../components/Sheet';
import type {Booking} from '../../domain/records';
import {useEnqueueOperations} from '../../hooks/useClubMutations';
import {companionSchema, MAX_COMPANION_COUNT} from '../../validation/companion';

export function CompanionsSheet({
  booking,
  onClose,
}: {
  booking: Booking;
  onClose(): void;
}): ReactNode {
  const {t} = useTranslation('translation', {keyPrefix: 'companions'});
  const {mutate: enqueueOperations} = useEnqueueOperations();
  const {control, handleSubmit, reset, formState} = useForm({
    resolver: zodResolver(companionSchema),
    defaultValues: {name: ''},
  });
  const {id, companions} = booking;

  function saveCompanions(names: string[], onSuccess?: () => void): void {
    enqueueOperations(
      [{type: 'booking.setCompanions', payload: {id, companions: names}}],
      {onSuccess},
    );
  }

  const addCompanion = handleSubmit(({name}) =>
    saveCompanions([...companions, name], () => reset()),
  );

  return (
    <Sheet
      title={t('title')}
      isDismissible={!formState.isDirty}
      onClose={onClose}>
      <AppText color="muted">
        {t('explanation', {max: MAX_COMPANION_COUNT})}
      </AppText>
      <View>
        {companions.map((name, index) => (
          <ListRow
            key={index}
            title={name}
            leading={<Avatar name={name} />}
            trailing={
              <IconButton
                variant="plain"
                glyph={CloseGlyph}
                label={t('remove', {name})}
                isRepeatable={false}
                onPress={() =>
                  saveCompanions(
                    companions.filter((_, otherIndex) => otherIndex !== index),
                  )
                }
              />
            }
          />
        ))}
        {companions.length < MAX_COMPANION_COUNT && (
          <FormTextField
            control={control}
            name="name"
            label={t('name')}
            autoCapitalize="words"
            returnKeyType="done"
            onSubmitEditing={addCompanion}
            className="mt-1"
          />
        )}
      </View>
      {formState.isDirty ? (
        <Button label={t('add')} onPress={addCompanion} />
      ) : (
        <Button label={t('done')} onPress={onClose} />
      )}
    </Sheet>
  );
}
