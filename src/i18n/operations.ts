import {t} from 'i18next';
import {groupBy} from '../domain/collections';
import type {Operation} from '../services/sync';

/** "Booking (2), Hunt log". */
export function formatOperationCounts(types: Operation['type'][]): string {
  return [...groupBy(types, type => type)]
    .map(([type, {length: count}]) =>
      t('sync.removal.unsentItem', {label: t(`operations.${type}`), count}),
    )
    .join(', ');
}
