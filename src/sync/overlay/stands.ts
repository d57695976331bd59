import {upsertRows} from '../../domain/collections';
import type {ClubRecords, Schemas, Stand} from '../../domain/records';
import type {OverlayContext} from './context';

export function overlayStandSave(
  records: ClubRecords,
  payload: Schemas['StandSavePayload'],
  {isPending}: OverlayContext,
): ClubRecords {
  const stand: Stand = {
    ...payload,
    notes: payload.notes ?? null,
    preferredWindSectors: payload.preferredWindSectors ?? [],
    archived: records.stands.some(
      ({id, archived}) => id === payload.id && archived,
    ),
    isPending,
  };
  return {...records, stands: upsertRows(records.stands, [stand])};
}
