import Send from 'iconsax-react-nativejs/dist/cjs/Send2';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {ListCard} from '../../../components/Card';
import {requestConfirmation} from '../../../components/Confirmation';
import {IconButton} from '../../../components/IconButton';
import {LinkButton} from '../../../components/LinkButton';
import {ListRow} from '../../../components/ListRow';
import {PagedRows} from '../../../components/PagedRows';
import {SectionHeader} from '../../../components/SectionHeader';
import {getWallClock} from '../../../domain/slots';
import {
  useActiveInvites,
  useAdminListRequest,
} from '../../../hooks/useAdminLists';
import {useClub} from '../../../hooks/useClubRecords';
import {useCurrentTimeMs} from '../../../hooks/useClubTime';
import {formatDate} from '../../../i18n/dates';
import {revokeInvite, type Invite} from '../../../services/invites';
import {useShareInvite} from '../hooks/useShareInvite';

// Enough of the token to match a row with a link in a sent message.
const TOKEN_SUFFIX_LENGTH = 4;

function InviteLinkRow({invite}: {invite: Invite}): ReactNode {
  const {t} = useTranslation('translation', {keyPrefix: 'members.links'});
  const shareInvite = useShareInvite();
  const revocation = useAdminListRequest(revokeInvite);
  const expiry = getWallClock(Date.parse(invite.expiresAt), useClub().timezone);
  const suffix = invite.token.slice(-TOKEN_SUFFIX_LENGTH);

  async function confirmRevocation(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('revocation.title'),
      message: t('revocation.message'),
      confirmLabel: t('revocation.confirm'),
    });
    if (isConfirmed) {
      revocation.mutate(invite.id);
    }
  }

  return (
    <ListRow
      title={t('name', {suffix})}
      subtitle={t('expiry', {date: formatDate(expiry.date, 'monthDay')})}
      trailing={
        <View className="flex-row items-center gap-4">
          <LinkButton
            label={t('revoke')}
            accessibilityLabel={t('revokeFor', {suffix})}
            color="danger"
            isDisabled={revocation.isPending}
            onPress={confirmRevocation}
          />
          <IconButton
            glyph={Send}
            label={t('shareFor', {suffix})}
            onPress={() => shareInvite(invite)}
          />
        </View>
      }
    />
  );
}

export function InviteLinks(): ReactNode {
  const {t} = useTranslation('translation', {keyPrefix: 'members.links'});
  const nowMs = useCurrentTimeMs();
  // A cached list can hold links that have expired since.
  const invites = (useActiveInvites().data ?? []).filter(
    invite => Date.parse(invite.expiresAt) > nowMs,
  );
  return (
    invites.length > 0 && (
      <>
        <SectionHeader title={t('title')} />
        <ListCard>
          <PagedRows rows={invites}>
            {invite => <InviteLinkRow key={invite.id} invite={invite} />}
          </PagedRows>
        </ListCard>
      </>
    )
  );
}
