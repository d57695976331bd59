import People from 'iconsax-react-nativejs/dist/cjs/People';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {ListCard} from '../../../components/Card';
import {EmptyState} from '../../../components/EmptyState';
import {QueryState} from '../../../components/QueryState';
import {SectionHeader} from '../../../components/SectionHeader';
import {upsertRows} from '../../../domain/collections';
import {useClubs} from '../../../hooks/useClubs';
import {useOwnJoinRequests} from '../../../hooks/useOwnJoinRequests';
import {useStoredClubs} from '../hooks/useStoredClubs';
import {ClubRow} from './ClubRow';
import {OwnJoinRequestRow} from './OwnJoinRequestRow';

/** The user's clubs, followed by their requests to join others. */
export function ClubList(): ReactNode {
  const {t} = useTranslation('translation', {keyPrefix: 'clubPicker'});
  const clubsQuery = useClubs();
  const clubs = upsertRows(clubsQuery.data ?? [], useStoredClubs());
  const requests = (useOwnJoinRequests().data ?? []).filter(
    request => !clubs.some(club => club.id === request.clubId),
  );

  if (clubs.length === 0 && requests.length === 0) {
    return (
      <QueryState query={clubsQuery}>
        {() => (
          <EmptyState
            glyph={People}
            title={t('empty.title')}
            message={t('empty.message')}
          />
        )}
      </QueryState>
    );
  }
  return (
    <>
      {clubs.length > 0 && (
        <ListCard>
          {clubs.map(club => (
            <ClubRow key={club.id} club={club} />
          ))}
        </ListCard>
      )}
      {requests.length > 0 && (
        <>
          <SectionHeader title={t('requests.title')} />
          <ListCard>
            {requests.map(request => (
              <OwnJoinRequestRow key={request.id} request={request} />
            ))}
          </ListCard>
        </>
      )}
    </>
  );
}
