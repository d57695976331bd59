import {StackActions, useNavigation} from '@react-navigation/native';
import Clock from 'iconsax-react-nativejs/dist/cjs/Clock';
import Link from 'iconsax-react-nativejs/dist/cjs/Link21';
import People from 'iconsax-react-nativejs/dist/cjs/People';
import Send from 'iconsax-react-nativejs/dist/cjs/Send2';
import Slash from 'iconsax-react-nativejs/dist/cjs/Slash';
import TickCircle from 'iconsax-react-nativejs/dist/cjs/TickCircle';
import Timer from 'iconsax-react-nativejs/dist/cjs/Timer1';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Button, type ButtonProps} from '../../../components/Button';
import {EmptyState} from '../../../components/EmptyState';
import {Screen} from '../../../components/Screen';
import {useOwnJoinRequestMutation} from '../../../hooks/useOwnJoinRequests';
import {openClub} from '../../../navigation/clubNavigation';
import type {InviteStatus} from '../../../services/invites';
import {createJoinRequest} from '../../../services/joinRequests';

const STATE_GLYPHS = {
  available: People,
  sent: Send,
  already_requested: Clock,
  already_member: TickCircle,
  invite_expired: Timer,
  invite_revoked: Slash,
  not_found: Link,
};

export function InviteStatusView({
  token,
  invite,
}: {
  token: string;
  invite: InviteStatus;
}): ReactNode {
  const {t} = useTranslation('translation', {keyPrefix: 'invites'});
  const navigation = useNavigation();
  const request = useOwnJoinRequestMutation(client =>
    createJoinRequest(client, token),
  );
  const {status, clubId, clubName: club} = invite;
  const state =
    status === 'already_requested' && !request.isIdle ? 'sent' : status;

  function getMainAction(): ButtonProps {
    if (status === 'available') {
      return {
        label: t('request'),
        variant: 'accent',
        isLoading: request.isPending,
        onPress: request.mutate,
      };
    }
    if (clubId) {
      return {label: t('openClub'), onPress: () => openClub(clubId)};
    }
    return {
      label: t('showClubs'),
      onPress: () => navigation.dispatch(StackActions.popTo('ClubPicker')),
    };
  }

  return (
    <Screen title={t('title')} footer={<Button {...getMainAction()} />}>
      <EmptyState
        glyph={STATE_GLYPHS[state]}
        title={t(`states.${state}.title`, {club})}
        message={t(`states.${state}.message`, {club})}
      />
    </Screen>
  );
}
