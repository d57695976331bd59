import CloudCross from 'iconsax-react-nativejs/dist/cjs/CloudCross';
import Danger from 'iconsax-react-nativejs/dist/cjs/Danger';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {LinkButton} from '../../../components/LinkButton';
import {Notice} from '../../../components/Notice';
import type {UnfinishedWork} from '../../../hooks/useUnfinishedWork';
import {formatOperationCounts} from '../../../i18n/operations';
import {openNotificationTarget} from '../../../navigation/notificationTargets';

export function UnfinishedWorkNotices({
  work: {club, isCheckedIn, operationTypes, photoCount, draftCount},
  onNavigate,
}: {
  work: UnfinishedWork;
  onNavigate?(): void;
}): ReactNode {
  const {t} = useTranslation('translation', {keyPrefix: 'account.unfinished'});
  const unsentSummary = [
    formatOperationCounts(operationTypes),
    photoCount > 0 && t('photos', {count: photoCount}),
    draftCount > 0 && t('drafts', {count: draftCount}),
  ]
    .filter(Boolean)
    .join(', ');

  function openCheckIn(): void {
    onNavigate?.();
    openNotificationTarget({screen: 'checkIn', clubId: club.id});
  }

  return (
    <>
      {isCheckedIn && (
        <Notice
          glyph={Danger}
          title={t('checkedIn', {club: club.name})}
          message={t('checkedInMessage')}>
          <View className="-mb-2 items-start">
            <LinkButton label={t('checkOut')} onPress={openCheckIn} />
          </View>
        </Notice>
      )}
      {unsentSummary !== '' && (
        <Notice
          tone="danger"
          glyph={CloudCross}
          title={t('unsent', {club: club.name})}
          message={unsentSummary}
        />
      )}
    </>
  );
}
