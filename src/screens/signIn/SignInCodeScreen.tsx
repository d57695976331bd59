import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {AppText} from '../../components/AppText';
import {Button} from '../../components/Button';
import {Screen} from '../../components/Screen';
import type {ScreenProps} from '../../navigation/stack';
import {CODE_LENGTH} from '../../validation/signIn';
import {CodeInput} from './components/CodeInput';
import {StepHeading} from './components/StepHeading';
import {useCodeEntry} from './hooks/useCodeEntry';

export function SignInCodeScreen({
  route,
}: ScreenProps<'SignInCode'>): ReactNode {
  const {t} = useTranslation('translation', {keyPrefix: 'signIn.code'});
  const {email} = route.params;
  const entry = useCodeEntry(email);
  const {code, errorMessage, resendDelaySeconds: seconds} = entry;

  const footer =
    code.length === CODE_LENGTH ? (
      <Button
        label={t('submit')}
        variant="accent"
        isLoading={entry.isSubmitting}
        onPress={entry.resubmitCode}
      />
    ) : (
      <Button
        label={seconds > 0 ? t('resendIn', {seconds}) : t('resend')}
        variant="secondary"
        isDisabled={seconds > 0}
        isLoading={entry.isResending}
        onPress={entry.resendCode}
      />
    );

  return (
    <Screen title={t('screenTitle')} footer={footer}>
      <StepHeading title={t('title')}>
        {t('sentTo')}
        {'\n'}
        <AppText variant="strong">{email}</AppText>
      </StepHeading>
      <CodeInput
        code={code}
        hasError={errorMessage !== null}
        onChange={entry.changeCode}
      />
      <AppText
        aria-live="polite"
        variant="caption"
        color={errorMessage ? 'danger' : 'muted'}
        className="text-center">
        {errorMessage ?? t('hint')}
      </AppText>
    </Screen>
  );
}
