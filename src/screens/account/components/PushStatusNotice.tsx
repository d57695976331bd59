import Bell from 'iconsax-react-nativejs/dist/cjs/Notification';
import Sms from 'iconsax-react-nativejs/dist/cjs/Sms';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Notice, NoticeAction} from '../../../components/Notice';
import {useAdapters, useCurrentUser} from '../../../hooks/contexts';
import {usePushStore} from '../../../store/pushStore';

export function PushStatusNotice(): ReactNode {
  const {t} = useTranslation();
  const {openSystemSettings} = useAdapters();
  const {email} = useCurrentUser();
  const status = usePushStore(state => state.status);
  if (status === null || status === 'registered') {
    return null;
  }
  const isDenied = status === 'denied';
  return (
    <Notice
      tone={isDenied ? 'warning' : 'neutral'}
      glyph={isDenied ? Bell : Sms}
      title={t(`account.push.${status}`)}
      message={t(email ? 'account.push.byEmail' : 'account.push.inAppOnly')}>
      {isDenied && (
        <NoticeAction
          label={t('common.openSettings')}
          onPress={openSystemSettings}
        />
      )}
    </Notice>
  );
}
