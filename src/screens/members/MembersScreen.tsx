import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {useBottomInset} from '../../components/insets';
import {Notice} from '../../components/Notice';
import {OfflineNotice} from '../../components/OfflineNotice';
import {Screen} from '../../components/Screen';
import {useIsAdmin} from '../../hooks/useClubRecords';
import {useRosterMembers} from '../../hooks/useRoster';
import {RosterList} from '../club/components/RosterList';
import {InviteLinks} from './components/InviteLinks';
import {MemberCounter} from './components/MemberCounter';
import {MemberMenu} from './components/MemberMenu';
import {RequestQueue} from './components/RequestQueue';
import {useMemberActions} from './hooks/useMemberActions';

export function MembersScreen(): ReactNode {
  const {t} = useTranslation('translation', {keyPrefix: 'members'});
  const [menuUserId, setMenuUserId] = useState<string | null>(null);
  const menuMember = useRosterMembers().find(
    member => member.userId === menuUserId,
  );
  const actions = useMemberActions();
  const isAdmin = useIsAdmin();
  const paddingBottom = useBottomInset();

  return (
    <Screen title={t('title')} isScrollable={false}>
      <RosterList
        paddingBottom={paddingBottom}
        busyUserId={actions.busyUserId}
        header={
          isAdmin ? (
            <>
              <OfflineNotice message={t('offline')} />
              <MemberCounter />
              <RequestQueue />
              <InviteLinks />
            </>
          ) : (
            <Notice tone="neutral" message={t('adminsOnly')} />
          )
        }
        onSelect={member => setMenuUserId(member.userId)}
      />
      {menuMember && (
        <MemberMenu
          member={menuMember}
          actions={actions}
          onClose={() => setMenuUserId(null)}
        />
      )}
    </Screen>
  );
}
