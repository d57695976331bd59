import {zodResolver} from '@hookform/resolvers/zod';
import type {PropsWithChildren, ReactNode} from 'react';
import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {Button} from '../../../components/Button';
import {FormTextField} from '../../../components/FormTextField';
import {Screen} from '../../../components/Screen';
import {useDiscardGuard} from '../../../hooks/useDiscardGuard';
import {useUpdateDisplayName} from '../../../hooks/useUpdateDisplayName';
import {getErrorMessage} from '../../../i18n/errorMessages';
import {displayNameSchema} from '../../../validation/displayName';
import {StepHeading} from './StepHeading';

interface DisplayNameFormProps {
  title: string;
  submitLabel: string;
  defaultName: string | null;
  onSaved?(): void;
}

/** A whole screen that sets the display name. `children` follows the field. */
export function DisplayNameForm({
  title,
  submitLabel,
  defaultName,
  onSaved,
  children,
}: PropsWithChildren<DisplayNameFormProps>): ReactNode {
  const {t} = useTranslation('translation', {keyPrefix: 'signIn.name'});
  const update = useUpdateDisplayName();
  const {control, handleSubmit, setError, formState} = useForm({
    resolver: zodResolver(displayNameSchema),
    defaultValues: {displayName: defaultName ?? ''},
  });
  const allowNavigation = useDiscardGuard(formState.isDirty);

  const saveName = handleSubmit(request =>
    update.mutate(request, {
      onSuccess: () => {
        allowNavigation();
        onSaved?.();
      },
      onError: error =>
        setError('displayName', {message: getErrorMessage(error)}),
    }),
  );

  return (
    <Screen
      title={title}
      footer={
        <Button
          label={submitLabel}
          variant="accent"
          isLoading={update.isPending}
          onPress={saveName}
        />
      }>
      <StepHeading title={t('title')}>{t('explanation')}</StepHeading>
      <FormTextField
        control={control}
        name="displayName"
        label={t('label')}
        autoCapitalize="words"
        autoComplete="name"
        autoCorrect={false}
        autoFocus
        enterKeyHint="done"
        onSubmitEditing={() => saveName()}
      />
      {children}
    </Screen>
  );
}
