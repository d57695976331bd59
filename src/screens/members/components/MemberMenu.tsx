import {useNavigation} from '@react-navigation/native';
import Chart from 'iconsax-react-nativejs/dist/cjs/Chart2';
import ShieldTick from 'iconsax-react-nativejs/dist/cjs/ShieldTick';
import User from 'iconsax-react-nativejs/dist/cjs/User';
import UserRemove from 'iconsax-react-nativejs/dist/cjs/UserRemove';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {OptionSheet, type Option} from '../../../components/OptionSheet';
import type {RosterMember} from '../../../domain/roster';
import {useCurrentUser} from '../../../hooks/contexts';
import {useIsAdmin} from '../../../hooks/useClubRecords';
import {useOfflineHint} from '../../../hooks/useOfflineHint';
import type {MemberActions} from '../hooks/useMemberActions';

interface MemberMenuProps {
  member: RosterMember;
  actions: MemberActions;
  onClose(): void;
}

export function MemberMenu({
  member,
  actions,
  onClose,
}: MemberMenuProps): ReactNode {
  const {t} = useTranslation('translation', {keyPrefix: 'members.menu'});
  const navigation = useNavigation();
  const {userId} = member;
  const canManage = useIsAdmin() && member.role !== 'owner';
  const isCurrentUser = useCurrentUser().id === userId;
  const offlineHint = useOfflineHint();

  const options: Option<() => void>[] = [
    {
      value: () => navigation.navigate('SeasonSummary', {userId}),
      label: t('summary'),
      glyph: Chart,
    },
  ];
  if (canManage) {
    const role = member.role === 'admin' ? 'member' : 'admin';
    options.push({
      value: () => actions.assignRole(member, role),
      label: t(`roles.${role}.action`),
      description: offlineHint ?? t(`roles.${role}.hint`),
      glyph: role === 'admin' ? ShieldTick : User,
    });
  }
  if (canManage && !isCurrentUser) {
    options.push({
      value: () => actions.confirmRemoval(member),
      label: t('remove'),
      description: offlineHint,
      glyph: UserRemove,
      isDestructive: true,
    });
  }

  return (
    <OptionSheet
      title={member.name}
      options={options}
      onSelect={runAction => runAction()}
      onClose={onClose}
    />
  );
}
