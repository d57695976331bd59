import {useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {requestConfirmation} from '../../../components/Confirmation';
import {notifyFailure, notifySuccess} from '../../../components/Toast';
import {useAdminListRequest} from '../../../hooks/useAdminLists';
import {useIsClubFull} from '../../../hooks/useRoster';
import {getErrorMessage} from '../../../i18n/errorMessages';
import {hasErrorCode} from '../../../services/errors';
import {
  decideJoinRequest,
  type JoinRequestDecision,
} from '../../../services/joinRequests';

interface RequestDecision {
  pendingAction?: JoinRequestDecision['action'];
  /** True from a `club_full` response until the club has room. */
  isBlockedByCap: boolean;
  approveRequest(): void;
  confirmDenial(): Promise<void>;
}

export function useRequestDecision(
  requestId: string,
  name: string,
): RequestDecision {
  const {t} = useTranslation('translation', {keyPrefix: 'members.requests'});
  // `mutateAsync` also settles after the refetched queue has unmounted the request's card.
  const {mutateAsync, isPending, variables} = useAdminListRequest(
    decideJoinRequest,
    {hasInlineError: true},
  );
  const [isBlockedByCap, setIsBlockedByCap] = useState(false);
  const isClubFull = useIsClubFull();
  useEffect(() => {
    if (!isClubFull) {
      setIsBlockedByCap(false);
    }
  }, [isClubFull]);

  function reportError(error: unknown): void {
    if (hasErrorCode(error, 'club_full')) {
      setIsBlockedByCap(true);
    } else {
      notifyFailure(getErrorMessage(error));
    }
  }

  function approveRequest(): void {
    mutateAsync({requestId, action: 'approve'}).then(
      () => notifySuccess(t('approved', {name})),
      reportError,
    );
  }

  async function confirmDenial(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('denial.title', {name}),
      message: t('denial.message'),
      confirmLabel: t('denial.confirm'),
    });
    if (isConfirmed) {
      await mutateAsync({requestId, action: 'deny'}).catch(reportError);
    }
  }

  return {
    pendingAction: isPending ? variables.action : undefined,
    isBlockedByCap,
    approveRequest,
    confirmDenial,
  };
}
