import {t} from 'i18next';
import {requestConfirmation} from '../../components/Confirmation';

export function confirmPhotoRemoval(): Promise<boolean> {
  return requestConfirmation({
    title: t('photos.removal.title'),
    message: t('photos.removal.message'),
    confirmLabel: t('photos.remove'),
  });
}
