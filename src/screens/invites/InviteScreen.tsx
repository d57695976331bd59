import {useEffect, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {ErrorState} from '../../components/ErrorState';
import {Screen} from '../../components/Screen';
import {Skeleton} from '../../components/Skeleton';
import {useClubsPolling} from '../../hooks/useClubs';
import {useInviteStatus} from '../../hooks/useOwnJoinRequests';
import type {ScreenProps} from '../../navigation/stack';
import {setPendingInviteToken} from '../../store/inviteStore';
import {InviteStatusView} from './components/InviteStatusView';

export function InviteScreen({
  route,
  navigation,
}: ScreenProps<'Invite'>): ReactNode {
  const {t} = useTranslation('translation', {keyPrefix: 'invites'});
  const {token} = route.params;
  const {data: invite, error, refetch} = useInviteStatus(token);
  useClubsPolling();

  // The token stays stored until the invite loads or is closed, so it survives an expired session.
  useEffect(() => {
    const clearPendingToken = (): void => setPendingInviteToken(null);
    if (invite) {
      clearPendingToken();
    }
    return navigation.addListener('beforeRemove', clearPendingToken);
  }, [invite, navigation]);

  if (invite) {
    return <InviteStatusView key={token} token={token} invite={invite} />;
  }
  return (
    <Screen title={t('title')}>
      {error ? (
        <ErrorState error={error} onRetry={refetch} />
      ) : (
        <Skeleton rowCount={1} />
      )}
    </Screen>
  );
}
