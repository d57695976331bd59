import Danger from 'iconsax-react-nativejs/dist/cjs/Danger';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Notice, NoticeAction} from '../../../components/Notice';
import type {UnfinishedWork} from '../../../hooks/useUnfinishedWork';
import {openNotificationTarget} from '../../../navigation/notificationTargets';
import {UnsentWorkNotice} from './UnsentWorkNotice';

export function UnfinishedWorkNotices({
  work,
  onNavigate,
}: {
  work: UnfinishedWork;
  onNavigate?(): void;
}): ReactNode {
  const {t} = useTranslation('translation', {keyPrefix: 'account.unfinished'});

  function openCheckIn(): void {
    onNavigate?.();
    openNotificationTarget({screen: 'checkIn', clubId: work.club.id});
  }

  return (
    <>
      {work.isCheckedIn && (
        <Notice
          glyph={Danger}
          title={t('checkedIn', {club: work.club.name})}
          message={t('checkedInMessage')}>
          <NoticeAction label={t('checkOut')} onPress={openCheckIn} />
        </Notice>
      )}
      <UnsentWorkNotice work={work} />
    </>
  );
}
