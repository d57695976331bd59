import {useNavigation} from '@react-navigation/native';
import Logout from 'iconsax-react-nativejs/dist/cjs/Logout';
import Repeat from 'iconsax-react-nativejs/dist/cjs/Repeat';
import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Avatar} from '../../../components/Avatar';
import {ListCard} from '../../../components/Card';
import {requestConfirmation} from '../../../components/Confirmation';
import {ListRow} from '../../../components/ListRow';
import {useOwnCheckIns} from '../../../hooks/useCheckIns';
import {
  useClub,
  useIsOwner,
  useStandNames,
} from '../../../hooks/useClubRecords';
import {useOfflineHint} from '../../../hooks/useOfflineHint';
import {LeaveClubSheet} from './LeaveClubSheet';

/** Switches to another club, or leaves this one. */
export function MembershipCard(): ReactNode {
  const {t} = useTranslation('translation', {keyPrefix: 'club'});
  const navigation = useNavigation();
  const [isLeaveSheetOpen, setIsLeaveSheetOpen] = useState(false);
  const club = useClub();
  const isOwner = useIsOwner();
  const offlineHint = useOfflineHint();
  const checkIn = useOwnCheckIns().at(-1);
  const getStandName = useStandNames();

  async function offerOwnershipTransfer(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('leave.owner.title'),
      message: t('leave.owner.message', {club: club.name}),
      confirmLabel: t('leave.owner.confirm'),
      isDestructive: false,
    });
    if (isConfirmed) {
      navigation.navigate('ClubSettings');
    }
  }

  async function openLeaveSheet(): Promise<void> {
    const canLeave =
      !checkIn ||
      (await requestConfirmation({
        title: t('leave.checkIn.title'),
        message: t('leave.checkIn.message', {
          stand: getStandName(checkIn.standId),
        }),
        confirmLabel: t('leave.checkIn.confirm'),
        cancelLabel: t('leave.checkIn.cancel'),
        isDestructive: false,
      }));
    setIsLeaveSheetOpen(canLeave);
  }

  return (
    <ListCard>
      <ListRow
        title={t('switchClub')}
        leading={<Avatar glyph={Repeat} />}
        onPress={() => navigation.navigate('ClubPicker')}
      />
      <ListRow
        title={t('leave.action')}
        titleColor="danger"
        subtitle={offlineHint}
        leading={<Avatar glyph={Logout} tone="danger" />}
        onPress={isOwner ? offerOwnershipTransfer : openLeaveSheet}
      />
      {isLeaveSheetOpen && (
        <LeaveClubSheet onClose={() => setIsLeaveSheetOpen(false)} />
      )}
    </ListCard>
  );
}
