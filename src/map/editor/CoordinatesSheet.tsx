import {zodResolver} from '@hookform/resolvers/zod';
import type {ReactNode} from 'react';
import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {Button} from '../../components/Button';
import {FormTextField} from '../../components/FormTextField';
import {Sheet} from '../../components/Sheet';
import type {Coordinates} from '../../domain/records';
import {coordinatesSchema} from '../../validation/coordinates';

interface CoordinatesSheetProps {
  onSubmit(position: Coordinates): void;
  onClose(): void;
}

function CoordinatesForm({
  onSubmit,
  onClose,
}: CoordinatesSheetProps): ReactNode {
  const {t} = useTranslation('translation', {keyPrefix: 'mapView.coordinates'});
  const {control, handleSubmit} = useForm({
    resolver: zodResolver(coordinatesSchema),
    defaultValues: {position: ''},
  });
  const submitForm = handleSubmit(({position}) => {
    onClose();
    onSubmit(position);
  });

  return (
    <>
      <FormTextField
        control={control}
        name="position"
        label={t('label')}
        placeholder={t('placeholder')}
        hint={t('hint')}
        autoCapitalize="characters"
        autoCorrect={false}
        keyboardType="numbers-and-punctuation"
        returnKeyType="go"
        onSubmitEditing={() => submitForm()}
      />
      <Button label={t('submit')} onPress={submitForm} />
    </>
  );
}

export function CoordinatesSheet(props: CoordinatesSheetProps): ReactNode {
  const {t} = useTranslation();
  return (
    <Sheet title={t('mapView.coordinates.title')} onClose={props.onClose}>
      <CoordinatesForm {...props} />
    </Sheet>
  );
}
