import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {notifySuccess} from '../../components/Toast';
import {usePurchaseRecovery} from '../../hooks/usePurchaseRecovery';

/** Completes a purchase that a crash, an outage or a deferred approval left unfinished. */
export function PurchaseRecovery(): ReactNode {
  const {t} = useTranslation('translation', {keyPrefix: 'unlock'});
  usePurchaseRecovery(club => notifySuccess(t('success', {club: club.name})));
  return null;
}
