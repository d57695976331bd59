import CloudCross from 'iconsax-react-nativejs/dist/cjs/CloudCross';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {LinkButton} from '../../../components/LinkButton';
import {Notice} from '../../../components/Notice';
import {SectionHeader} from '../../../components/SectionHeader';
import {Skeleton} from '../../../components/Skeleton';
import {useNotificationPreferences} from '../../../hooks/useNotificationPreferences';
import {getErrorMessage} from '../../../i18n/errorMessages';
import {ConnectionError} from '../../../services/errors';
import {PreferenceCards} from './PreferenceCards';
import {PushStatusNotice} from './PushStatusNotice';

export function NotificationSettings(): ReactNode {
  const {t} = useTranslation();
  const {data, error, isPending, refetch} = useNotificationPreferences();
  return (
    <>
      <SectionHeader title={t('notifications.title')}>
        {error && <LinkButton label={t('common.retry')} onPress={refetch} />}
      </SectionHeader>
      {error ? (
        <Notice
          glyph={CloudCross}
          message={
            error instanceof ConnectionError
              ? t('account.alerts.offline')
              : getErrorMessage(error)
          }
        />
      ) : (
        <PushStatusNotice />
      )}
      {isPending && <Skeleton />}
      {data && <PreferenceCards preferences={data} />}
    </>
  );
}
