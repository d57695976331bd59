import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {ListCard} from '../../../components/Card';
import {LinkButton} from '../../../components/LinkButton';
import {ListRow} from '../../../components/ListRow';
import {Skeleton} from '../../../components/Skeleton';
import {usePendingJoinRequests} from '../../../hooks/useAdminLists';
import {getErrorMessage} from '../../../i18n/errorMessages';
import {CollapsibleSection} from './CollapsibleSection';
import {RequestCard} from './RequestCard';

export function RequestQueue(): ReactNode {
  const {t} = useTranslation('translation', {keyPrefix: 'members.requests'});
  const {data, error, isPending, refetch} = usePendingJoinRequests();

  function renderPlaceholder(): ReactNode {
    if (isPending) {
      return <Skeleton rowCount={1} />;
    }
    return (
      <ListCard>
        {error ? (
          <ListRow
            title={t('loadFailed')}
            subtitle={getErrorMessage(error)}
            trailing={<LinkButton label={t('retry')} onPress={refetch} />}
          />
        ) : (
          <ListRow title={t('none')} subtitle={t('noneHint')} />
        )}
      </ListCard>
    );
  }

  return (
    <CollapsibleSection title={t('title')} rows={data ?? []}>
      {requests =>
        requests.length === 0
          ? renderPlaceholder()
          : requests.map(request => (
              <RequestCard key={request.id} request={request} />
            ))
      }
    </CollapsibleSection>
  );
}
