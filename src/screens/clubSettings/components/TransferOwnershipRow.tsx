import Crown from 'iconsax-react-nativejs/dist/cjs/Crown';
import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Avatar} from '../../../components/Avatar';
import {requestConfirmation} from '../../../components/Confirmation';
import {ListRow} from '../../../components/ListRow';
import {OptionSheet} from '../../../components/OptionSheet';
import {notifySuccess} from '../../../components/Toast';
import type {RosterMember} from '../../../domain/roster';
import {useClubRequest} from '../../../hooks/useClubMutations';
import {useRosterMembers} from '../../../hooks/useRoster';
import {transferOwnership} from '../../../services/members';

export function TransferOwnershipRow(): ReactNode {
  const {t} = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const candidates = useRosterMembers().filter(({role}) => role !== 'owner');
  // The toast is part of the request, because the pull that follows unmounts this row.
  const transfer = useClubRequest(
    async (client, clubId, {userId, name}: RosterMember) => {
      await transferOwnership(client, clubId, userId);
      notifySuccess(t('clubSettings.transfer.success', {name}));
    },
  );
  const idleState = candidates.length > 0 ? 'available' : 'noCandidates';
  const state = transfer.isPending ? 'pending' : idleState;

  async function confirmTransfer(member: RosterMember): Promise<void> {
    const {name} = member;
    const isConfirmed = await requestConfirmation({
      title: t('clubSettings.transfer.title', {name}),
      message: t('clubSettings.transfer.message', {name}),
      confirmLabel: t('clubSettings.transfer.confirm'),
    });
    if (isConfirmed) {
      transfer.mutate(member);
    }
  }

  return (
    <>
      <ListRow
        title={t('clubSettings.transfer.action')}
        subtitle={t(`clubSettings.transfer.hints.${state}`)}
        leading={<Avatar glyph={Crown} />}
        onPress={state === 'available' ? () => setIsSheetOpen(true) : undefined}
      />
      {isSheetOpen && (
        <OptionSheet
          title={t('clubSettings.transfer.chooseOwner')}
          options={candidates.map(member => ({
            value: member,
            label: member.name,
            description: t(`roles.${member.role}`),
          }))}
          onSelect={confirmTransfer}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
