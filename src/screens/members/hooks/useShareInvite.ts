import {useMutation} from '@tanstack/react-query';
import {useTranslation} from 'react-i18next';
import {useAdapters} from '../../../hooks/contexts';
import {useClub} from '../../../hooks/useClubRecords';
import type {Invite} from '../../../services/invites';

export function useShareInvite(): (invite: Invite) => void {
  const {t} = useTranslation('translation', {keyPrefix: 'members.links'});
  const {shareSheet} = useAdapters();
  const {name: club} = useClub();
  const sharing = useMutation({
    mutationFn: (url: string) =>
      shareSheet.shareText(t('shareMessage', {club, url})),
  });
  return invite => sharing.mutate(invite.url);
}
