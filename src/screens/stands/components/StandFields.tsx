import type {ReactNode} from 'react';
import {useController, useWatch, type Control} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {AppText} from '../../../components/AppText';
import {Card} from '../../../components/Card';
import {Chip} from '../../../components/Chip';
import {FormTextField} from '../../../components/FormTextField';
import {STAND_TYPES} from '../../../domain/stands';
import {useActiveStands} from '../../../hooks/useClubRecords';
import type {StandValues} from '../../../validation/stand';
import {WindCompass} from './WindCompass';

interface FieldProps {
  control: Control<StandValues>;
}

export function NameField({
  control,
  standId,
}: FieldProps & {standId: string}): ReactNode {
  const {t} = useTranslation('translation', {keyPrefix: 'standEditor'});
  const name = useWatch({control, name: 'name'}).trim().toLowerCase();
  const isDuplicate = useActiveStands().some(
    stand => stand.id !== standId && stand.name.toLowerCase() === name,
  );
  return (
    <FormTextField
      control={control}
      name="name"
      label={t('name')}
      placeholder={t('namePlaceholder')}
      hint={isDuplicate ? t('duplicateName') : undefined}
      autoCapitalize="words"
      returnKeyType="done"
    />
  );
}

export function TypeField({control}: FieldProps): ReactNode {
  const {t} = useTranslation();
  const {field} = useController({control, name: 'type'});
  return (
    <View className="-mt-2 mb-2 gap-1">
      <AppText variant="label" color="muted">
        {t('standEditor.type')}
      </AppText>
      <View
        role="radiogroup"
        aria-label={t('standEditor.type')}
        className="flex-row flex-wrap gap-2">
        {STAND_TYPES.map(type => (
          <Chip
            key={type}
            role="radio"
            label={t(`standTypes.${type}`)}
            isSelected={type === field.value}
            onPress={() => field.onChange(type)}
          />
        ))}
      </View>
    </View>
  );
}

export function WindField({control}: FieldProps): ReactNode {
  const {t} = useTranslation('translation', {keyPrefix: 'standEditor.wind'});
  const {field} = useController({control, name: 'preferredWindSectors'});
  return (
    <Card>
      <View>
        <AppText role="heading" variant="heading">
          {t('title')}
        </AppText>
        <AppText variant="caption" color="muted">
          {t('hint')}
        </AppText>
      </View>
      <WindCompass
        label={t('title')}
        value={field.value}
        onChange={field.onChange}
      />
    </Card>
  );
}
