import {useEffect, type ReactNode} from 'react';
import {navigationRef} from '../../navigation/clubNavigation';
import {useInviteStore} from '../../store/inviteStore';

/** Opens the stored invite. It is mounted only for a signed-in user who has a display name. */
export function PendingInviteOpener(): ReactNode {
  const token = useInviteStore(state => state.pendingToken);
  useEffect(() => {
    if (token) {
      navigationRef.navigate('Invite', {token});
    }
  }, [token]);
  return null;
}
