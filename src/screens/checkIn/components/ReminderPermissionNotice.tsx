import Notification from 'iconsax-react-nativejs/dist/cjs/Notification';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Notice, NoticeAction} from '../../../components/Notice';
import {useAdapters} from '../../../hooks/contexts';
import {useReminderPermission} from '../../../hooks/useReminderPermission';

export function ReminderPermissionNotice(): ReactNode {
  const {t} = useTranslation('translation', {keyPrefix: 'checkIn.permission'});
  const adapters = useAdapters();
  const permission = useReminderPermission();
  if (!permission || permission === 'granted') {
    return null;
  }
  return (
    <Notice
      glyph={Notification}
      title={t(`${permission}.title`)}
      message={t(`${permission}.message`)}>
      <NoticeAction
        label={t(`${permission}.action`)}
        onPress={() =>
          permission === 'denied'
            ? adapters.openSystemSettings()
            : adapters.reminders.openAlarmSettings()
        }
      />
    </Notice>
  );
}
