import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {AppText} from '../../../components/AppText';
import {ListRow} from '../../../components/ListRow';
import {groupBy} from '../../../domain/collections';
import type {Omission, OmissionKind} from '../../../domain/imports';
import {ReviewList} from './ReviewList';

interface GroupHeading {
  kind: OmissionKind;
  count: number;
}

function insertGroupHeadings(
  omissions: Omission[],
): (GroupHeading | Omission)[] {
  return [...groupBy(omissions, omission => omission.kind)].flatMap(
    ([kind, group]) => [{kind, count: group.length}, ...group],
  );
}

export function OmissionList({omissions}: {omissions: Omission[]}): ReactNode {
  const {t} = useTranslation('translation', {keyPrefix: 'imports.omissions'});
  return (
    <ReviewList
      caption={t(omissions.length > 0 ? 'hint' : 'empty')}
      items={insertGroupHeadings(omissions)}
      renderRow={row =>
        'count' in row ? (
          <ListRow
            title={t(row.kind, {count: row.count})}
            subtitle={t(`reasons.${row.kind}`)}
          />
        ) : (
          <AppText className="pb-2">
            {t('item', {name: row.name ?? t('unnamed')})}
          </AppText>
        )
      }
    />
  );
}
