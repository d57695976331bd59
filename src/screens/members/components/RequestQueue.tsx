import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {ListCard} from '../../../components/Card';
import {LinkButton} from '../../../components/LinkButton';
import {ListRow} from '../../../components/ListRow';
import {PagedRows} from '../../../components/PagedRows';
import {SectionHeader} from '../../../components/SectionHeader';
import {Skeleton} from '../../../components/Skeleton';
import {usePendingJoinRequests} from '../../../hooks/useAdminLists';
import {getErrorMessage} from '../../../i18n/errorMessages';
import {RequestCard} from './RequestCard';

function EmptyQueue({error}: {error: Error | null}): ReactNode {
  const {t} = useTranslation('translation', {keyPrefix: 'members.requests'});
  return (
    <ListCard>
      <ListRow
        title={t(error ? 'loadFailed' : 'none')}
        subtitle={error ? getErrorMessage(error) : t('noneHint')}
      />
    </ListCard>
  );
}

/** The newest request comes first, so that the one that a notification names is on screen. */
export function RequestQueue(): ReactNode {
  const {t} = useTranslation();
  const {
    data: requests = [],
    error,
    isPending,
    refetch,
  } = usePendingJoinRequests();
  return (
    <>
      <SectionHeader title={t('members.requests.title')}>
        {error && <LinkButton label={t('common.retry')} onPress={refetch} />}
      </SectionHeader>
      {isPending && <Skeleton rowCount={1} />}
      {!isPending && requests.length === 0 && <EmptyQueue error={error} />}
      <PagedRows rows={[...requests].reverse()}>
        {request => <RequestCard key={request.id} request={request} />}
      </PagedRows>
    </>
  );
}
