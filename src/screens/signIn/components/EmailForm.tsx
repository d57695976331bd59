import {zodResolver} from '@hookform/resolvers/zod';
import {useNavigation} from '@react-navigation/native';
import Sms from 'iconsax-react-nativejs/dist/cjs/Sms';
import type {ReactNode} from 'react';
import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Button} from '../../../components/Button';
import {FormTextField} from '../../../components/FormTextField';
import {LinkButton} from '../../../components/LinkButton';
import {useRequestSignInCode} from '../../../hooks/useSignIn';
import {hasErrorCode} from '../../../services/errors';
import {signInSchema} from '../../../validation/signIn';
import {getCodeRequestErrorMessage} from '../codeRequestErrors';

export function EmailForm({defaultEmail}: {defaultEmail: string}): ReactNode {
  const {t} = useTranslation('translation', {keyPrefix: 'signIn'});
  const navigation = useNavigation();
  const codeRequest = useRequestSignInCode();
  const {control, handleSubmit, setError} = useForm({
    resolver: zodResolver(signInSchema),
    defaultValues: {email: defaultEmail},
  });

  function openCodeScreen(email: string): void {
    navigation.navigate('SignInCode', {email});
  }

  const requestCode = handleSubmit(({email}) =>
    codeRequest.mutate(email, {
      onSuccess: () => openCodeScreen(email),
      onError: error =>
        setError('email', {message: getCodeRequestErrorMessage(error)}),
    }),
  );

  return (
    <View className="gap-1">
      <FormTextField
        control={control}
        name="email"
        label={t('email')}
        placeholder={t('email')}
        isLabelHidden
        glyph={Sms}
        autoCapitalize="none"
        autoComplete="email"
        autoCorrect={false}
        inputMode="email"
        enterKeyHint="send"
        onSubmitEditing={() => !codeRequest.isPending && requestCode()}
      />
      <Button
        label={t('sendCode')}
        variant="accent"
        isLoading={codeRequest.isPending}
        onPress={requestCode}
      />
      {codeRequest.isError &&
        hasErrorCode(codeRequest.error, 'rate_limited') && (
          <LinkButton
            label={t('haveCode')}
            onPress={() => openCodeScreen(codeRequest.variables)}
          />
        )}
    </View>
  );
}
