import {useNavigation, usePreventRemove} from '@react-navigation/native';
import {t} from 'i18next';
import {useCallback, useRef} from 'react';
import {requestConfirmation} from '../components/Confirmation';

export function confirmDiscard(): Promise<boolean> {
  return requestConfirmation({
    title: t('common.discard.title'),
    message: t('common.discard.message'),
    confirmLabel: t('common.discard.confirm'),
    cancelLabel: t('common.discard.cancel'),
  });
}

/**
 * Asks before the screen is removed with unsaved input. Returns a function to call after a save,
 * which lets the next navigation through.
 */
export function useDiscardGuard(hasUnsavedChanges: boolean): () => void {
  const navigation = useNavigation();
  const isSavedRef = useRef(false);

  usePreventRemove(hasUnsavedChanges, async ({data}) => {
    if (isSavedRef.current || (await confirmDiscard())) {
      navigation.dispatch(data.action);
    }
  });

  return useCallback(() => {
    isSavedRef.current = true;
  }, []);
}
