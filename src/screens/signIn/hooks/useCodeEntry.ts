import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {notifySuccess} from '../../../components/Toast';
import {
  useRequestSignInCode,
  useSignInWithCode,
} from '../../../hooks/useSignIn';
import {getErrorMessage} from '../../../i18n/errorMessages';
import {hasErrorCode} from '../../../services/errors';
import {CODE_LENGTH} from '../../../validation/signIn';
import {getCodeRequestErrorMessage} from '../codeRequestErrors';
import {useCountdown} from './useCountdown';

const RESEND_DELAY_SECONDS = 30;
// The server's limit. Its response does not distinguish an exhausted code from a wrong one.
const MAX_ATTEMPT_COUNT = 5;

interface CodeEntry {
  code: string;
  errorMessage: string | null;
  isSubmitting: boolean;
  isResending: boolean;
  resendDelaySeconds: number;
  /** Submits the code once it is complete. */
  changeCode(code: string): void;
  resubmitCode(): void;
  resendCode(): void;
}

export function useCodeEntry(email: string): CodeEntry {
  const {t} = useTranslation('translation', {keyPrefix: 'signIn.code'});
  const [code, setCode] = useState('');
  const [errorMessage, setErrorMessage] = useState<string | null>(null);
  const [failureCount, setFailureCount] = useState(0);
  const countdown = useCountdown(RESEND_DELAY_SECONDS);
  const signIn = useSignInWithCode();
  const codeRequest = useRequestSignInCode();

  function handleSignInError(error: Error): void {
    setErrorMessage(getErrorMessage(error));
    // After any other error the code may be correct, so it is kept for a retry.
    if (hasErrorCode(error, 'invalid_code')) {
      setCode('');
      setFailureCount(failureCount + 1);
      if (failureCount + 1 >= MAX_ATTEMPT_COUNT) {
        setErrorMessage(t('exhausted'));
      }
    }
  }

  function submitCode(completeCode: string): void {
    setErrorMessage(null);
    signIn.mutate({email, code: completeCode}, {onError: handleSignInError});
  }

  function changeCode(newCode: string): void {
    if (signIn.isPending || newCode === code) {
      return;
    }
    setCode(newCode);
    setErrorMessage(null);
    if (newCode.length === CODE_LENGTH) {
      submitCode(newCode);
    }
  }

  function resendCode(): void {
    codeRequest.mutate(email, {
      onSuccess: () => {
        setCode('');
        setErrorMessage(null);
        setFailureCount(0);
        countdown.restartCountdown();
        notifySuccess(t('resent'));
      },
      onError: error => setErrorMessage(getCodeRequestErrorMessage(error)),
    });
  }

  return {
    code,
    errorMessage,
    isSubmitting: signIn.isPending,
    isResending: codeRequest.isPending,
    resendDelaySeconds: countdown.remainingSeconds,
    changeCode,
    resubmitCode: () => submitCode(code),
    resendCode,
  };
}
