import {useNavigation} from '@react-navigation/native';
import {useEffect, useRef} from 'react';
import {useTranslation} from 'react-i18next';
import {notifySuccess} from '../../../components/Toast';
import type {LogDraft} from '../../../domain/logDrafts';
import {useDiscardGuard} from '../../../hooks/useDiscardGuard';
import {useStoreDraft} from '../../../hooks/useLogDrafts';
import {useIsPickingPhotos} from '../../../hooks/usePickPhotos';

/**
 * Stores each change to `draft`, so that leaving the editor or quitting the app loses nothing.
 * Returns a function that closes the editor after a save or a discard.
 */
export function useDraftAutosave(draft: LogDraft): () => void {
  const {t} = useTranslation('translation', {keyPrefix: 'logEditor'});
  const navigation = useNavigation();
  const {mutate: storeDraft, isError, isSuccess} = useStoreDraft();
  const allowNavigation = useDiscardGuard(useIsPickingPhotos() || isError);
  const isClosedRef = useRef(false);

  // The form mutates its values in place, so a change shows only in their serialization.
  const draftJson = JSON.stringify(draft);
  const storedJsonRef = useRef(draftJson);
  useEffect(() => {
    if (draftJson !== storedJsonRef.current && !isClosedRef.current) {
      storedJsonRef.current = draftJson;
      storeDraft(JSON.parse(draftJson));
    }
  }, [draftJson, storeDraft]);

  useEffect(
    () =>
      navigation.addListener('beforeRemove', () => {
        if (isSuccess && !isClosedRef.current) {
          notifySuccess(t('draftKept'));
        }
      }),
    [navigation, isSuccess, t],
  );

  return () => {
    isClosedRef.current = true;
    allowNavigation();
    navigation.goBack();
  };
}
