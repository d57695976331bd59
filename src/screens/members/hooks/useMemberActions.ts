import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {requestConfirmation} from '../../../components/Confirmation';
import {notifySuccess} from '../../../components/Toast';
import type {RosterMember} from '../../../domain/roster';
import {useCurrentUser} from '../../../hooks/contexts';
import {useUnresolvedCheckIns} from '../../../hooks/useCheckIns';
import {useClubRequest} from '../../../hooks/useClubMutations';
import {useStandNames} from '../../../hooks/useClubRecords';
import {
  changeRole,
  removeMember,
  type AssignableRole,
} from '../../../services/members';

export interface MemberActions {
  /** The member whose change is being sent. */
  busyUserId?: string;
  assignRole(member: RosterMember, role: AssignableRole): Promise<void>;
  confirmRemoval(member: RosterMember): Promise<void>;
}

export function useMemberActions(): MemberActions {
  const {t} = useTranslation('translation', {keyPrefix: 'members'});
  const currentUserId = useCurrentUser().id;
  const checkIns = useUnresolvedCheckIns();
  const getStandName = useStandNames();
  const roleChange = useClubRequest(changeRole);
  const removal = useClubRequest(removeMember);
  const [targetUserId, setTargetUserId] = useState<string>();

  async function assignRole(
    {userId, name}: RosterMember,
    role: AssignableRole,
  ): Promise<void> {
    const isConfirmed =
      userId !== currentUserId ||
      (await requestConfirmation({
        title: t('menu.demotion.title'),
        message: t('menu.demotion.message'),
        confirmLabel: t('menu.demotion.confirm'),
      }));
    if (isConfirmed) {
      setTargetUserId(userId);
      roleChange.mutate(
        {userId, role},
        {
          onSuccess: () =>
            notifySuccess(t(`menu.roles.${role}.success`, {name})),
        },
      );
    }
  }

  async function confirmCheckOut({
    userId,
    name,
  }: RosterMember): Promise<boolean> {
    const checkIn = checkIns.filter(row => row.userId === userId).at(-1);
    return (
      !checkIn ||
      requestConfirmation({
        title: t('removal.checkIn.title', {name}),
        message: t('removal.checkIn.message', {
          stand: getStandName(checkIn.standId),
        }),
        confirmLabel: t('removal.checkIn.confirm'),
        cancelLabel: t('removal.checkIn.cancel'),
        isDestructive: false,
      })
    );
  }

  async function confirmRemoval(member: RosterMember): Promise<void> {
    const {userId, name} = member;
    const isConfirmed =
      (await confirmCheckOut(member)) &&
      (await requestConfirmation({
        title: t('removal.title', {name}),
        message: t('removal.message'),
        confirmLabel: t('removal.confirm'),
      }));
    if (isConfirmed) {
      setTargetUserId(userId);
      removal.mutate(userId, {
        onSuccess: () => notifySuccess(t('removal.success', {name})),
      });
    }
  }

  const isBusy = roleChange.isPending || removal.isPending;
  return {
    busyUserId: isBusy ? targetUserId : undefined,
    assignRole,
    confirmRemoval,
  };
}
