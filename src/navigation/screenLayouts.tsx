import Lock from 'iconsax-react-nativejs/dist/cjs/Lock1';
import type {PropsWithChildren, ReactElement, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {EmptyState} from '../components/EmptyState';
import {Screen} from '../components/Screen';
import {useIsAdmin} from '../hooks/useClubRecords';
import {ClubLoadingScreen} from '../screens/sync/ClubLoadingScreen';
import {ClubScope} from './ClubScope';

/** The user's role can change while an admin screen is open. */
function AdminGuard({children}: PropsWithChildren): ReactNode {
  const {t} = useTranslation('translation', {keyPrefix: 'adminGuard'});
  return useIsAdmin() ? (
    children
  ) : (
    <Screen title={t('screenTitle')}>
      <EmptyState glyph={Lock} title={t('title')} message={t('message')} />
    </Screen>
  );
}

export function renderInClubScope({children}: PropsWithChildren): ReactElement {
  return <ClubScope fallback={<ClubLoadingScreen />}>{children}</ClubScope>;
}

export function renderForAdmin({children}: PropsWithChildren): ReactElement {
  return renderInClubScope({children: <AdminGuard>{children}</AdminGuard>});
}
