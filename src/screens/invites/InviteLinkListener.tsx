import {useEffect, type ReactNode} from 'react';
import {parseInviteToken} from '../../domain/invites';
import {useAdapters} from '../../hooks/contexts';
import {setPendingInviteToken, useInviteStore} from '../../store/inviteStore';
import {persistStore} from '../../store/persistStore';
import {getDeviceKey} from '../../sync/storageKeys';

const INVITE_KEY = getDeviceKey('invite');

/** Stores each opened invite link, because the OS may end the app while the user reads their sign-in code. */
export function InviteLinkListener(): ReactNode {
  const {links, storage} = useAdapters();

  useEffect(() => {
    const restoration = persistStore(useInviteStore, storage, INVITE_KEY);

    async function storeInviteToken(url: string | null): Promise<void> {
      const token = parseInviteToken(url ?? '');
      if (token) {
        await restoration;
        setPendingInviteToken(token);
      }
    }

    links.getInitialUrl().then(storeInviteToken);
    return links.subscribe(storeInviteToken);
  }, [links, storage]);

  return null;
}
