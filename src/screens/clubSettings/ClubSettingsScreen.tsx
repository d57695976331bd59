import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Notice} from '../../components/Notice';
import {OfflineNotice} from '../../components/OfflineNotice';
import {Screen} from '../../components/Screen';
import {useIsAdmin, useIsOwner} from '../../hooks/useClubRecords';
import {GeneralSettings} from './components/GeneralSettings';
import {OwnerSettings} from './components/OwnerSettings';
import {PropertySettings} from './components/PropertySettings';

export function ClubSettingsScreen(): ReactNode {
  const {t} = useTranslation('translation', {keyPrefix: 'clubSettings'});
  const isAdmin = useIsAdmin();
  const isOwner = useIsOwner();
  return (
    <Screen title={t('title')}>
      {isAdmin ? (
        <OfflineNotice message={t('offline')} />
      ) : (
        <Notice tone="neutral" message={t('adminsOnly')} />
      )}
      <GeneralSettings />
      {isAdmin && <PropertySettings />}
      {isOwner && <OwnerSettings />}
    </Screen>
  );
}
