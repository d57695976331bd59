import {useNavigation, usePreventRemove} from '@react-navigation/native';
import {useCallback, useRef} from 'react';
import {useTranslation} from 'react-i18next';
import {requestConfirmation} from '../components/Confirmation';

/**
 * Asks before the screen is removed with unsaved input. Returns a function to call after a save,
 * which lets the next navigation through.
 */
export function useDiscardGuard(hasUnsavedChanges: boolean): () => void {
  const {t} = useTranslation('translation', {keyPrefix: 'common.discard'});
  const navigation = useNavigation();
  const isSavedRef = useRef(false);

  usePreventRemove(hasUnsavedChanges, async ({data}) => {
    const canLeave =
      isSavedRef.current ||
      (await requestConfirmation({
        title: t('title'),
        message: t('message'),
        confirmLabel: t('confirm'),
        cancelLabel: t('cancel'),
      }));
    if (canLeave) {
      navigation.dispatch(data.action);
    }
  });

  return useCallback(() => {
    isSavedRef.current = true;
  }, []);
}
