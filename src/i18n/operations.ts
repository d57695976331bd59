import {t} from 'i18next';
import {groupBy} from '../domain/collections';
import type {Operation} from '../services/sync';
import type {UnsentLogWork} from '../sync/logStorage';

/** "Booking (2), Hunt log, Photo (3)", or an empty string if nothing is unsent. */
export function formatUnsentWork({
  unsentOperationTypes,
  photoCount,
  draftCount,
}: UnsentLogWork & {unsentOperationTypes: Operation['type'][]}): string {
  const operationItems = [...groupBy(unsentOperationTypes, type => type)].map(
    ([type, {length}]) => ({label: t(`operations.${type}`), count: length}),
  );
  return [
    ...operationItems,
    {label: t('unsentWork.photo'), count: photoCount},
    {label: t('unsentWork.draft'), count: draftCount},
  ]
    .filter(({count}) => count > 0)
    .map(item => t('unsentWork.item', item))
    .join(', ');
}
