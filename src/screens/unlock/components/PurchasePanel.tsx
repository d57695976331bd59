import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../../../components/Button';
import {LinkButton} from '../../../components/LinkButton';
import {Notice} from '../../../components/Notice';
import {useUnlockClub, useUnlockOffer} from '../../../hooks/useUnlock';
import {getErrorMessage} from '../../../i18n/errorMessages';
import {UnlockNotice} from './UnlockNotice';

interface PurchaseButtonProps {
  isPurchasing: boolean;
  onPurchase(productId: string): void;
}

/** The button with the store's price, or the reason why nothing can be bought. */
function PurchaseButton({
  isPurchasing,
  onPurchase,
}: PurchaseButtonProps): ReactNode {
  const {t} = useTranslation();
  const {data: offer, error, refetch} = useUnlockOffer();

  if (!offer) {
    return (
      <>
        {error && <Notice message={getErrorMessage(error)} />}
        <Button
          label={t(error ? 'common.retry' : 'unlock.loadingPrice')}
          variant="secondary"
          isLoading={!error}
          onPress={refetch}
        />
      </>
    );
  }
  return offer.status === 'available' ? (
    <Button
      label={t('unlock.purchase', {price: offer.displayPrice})}
      variant="accent"
      isLoading={isPurchasing}
      onPress={() => onPurchase(offer.productId)}
    />
  ) : (
    <UnlockNotice state={offer.status} />
  );
}

export function PurchasePanel(): ReactNode {
  const {t} = useTranslation('translation', {keyPrefix: 'unlock'});
  const {mutate: unlockClub, data: outcome, error, isPending} = useUnlockClub();

  // The server has unlocked the club, and the pull that follows has failed.
  if (outcome === 'purchased') {
    return <UnlockNotice state="already_unlocked" />;
  }
  return (
    <>
      {outcome && <UnlockNotice state={outcome} />}
      {error && <Notice tone="danger" message={getErrorMessage(error)} />}
      <PurchaseButton
        isPurchasing={isPending}
        onPurchase={productId => unlockClub({type: 'purchase', productId})}
      />
      <LinkButton
        label={t('restore')}
        isDisabled={isPending}
        onPress={() => unlockClub({type: 'restore'})}
      />
    </>
  );
}
