import Unlock from 'iconsax-react-nativejs/dist/cjs/Unlock';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../../components/Button';
import {EmptyState} from '../../components/EmptyState';
import {Screen} from '../../components/Screen';
import {useAdapters} from '../../hooks/contexts';
import {useClub, useIsOwner} from '../../hooks/useClubRecords';
import type {ScreenProps} from '../../navigation/stack';
import {PurchasePanel} from './components/PurchasePanel';
import {UnlockBenefits} from './components/UnlockBenefits';
import {UnlockNotice} from './components/UnlockNotice';

function UnlockFooter(): ReactNode {
  const {billing} = useAdapters();
  if (!useIsOwner()) {
    return <UnlockNotice state="not_owner" />;
  }
  return billing.isAvailable ? (
    <PurchasePanel />
  ) : (
    <UnlockNotice state="billing_unavailable" />
  );
}

export function UnlockScreen({navigation}: ScreenProps<'Unlock'>): ReactNode {
  const {t} = useTranslation();
  const club = useClub();

  return club.unlocked ? (
    <Screen
      title={t('unlock.title')}
      footer={<Button label={t('common.done')} onPress={navigation.goBack} />}>
      <EmptyState
        glyph={Unlock}
        title={t('unlock.success', {club: club.name})}
        message={t('unlock.successMessage')}
      />
    </Screen>
  ) : (
    <Screen title={t('unlock.title')} footer={<UnlockFooter />}>
      <UnlockBenefits clubName={club.name} />
    </Screen>
  );
}
