import type {ClubRecords, Schemas, Stand} from '../../domain/records';
import type {OverlayContext} from './context';

export function overlayStandSave(
  records: ClubRecords,
  payload: Schemas['StandSavePayload'],
  {isPending}: OverlayContext,
): ClubRecords {
  const stored = records.stands.find(({id}) => id === payload.id);
  const stand: Stand = {
    ...payload,
    notes: payload.notes ?? null,
    preferredWindSectors: payload.preferredWindSectors ?? [],
    archived: stored?.archived ?? false,
    isPending,
  };
  // An import queues up to 1,000 saves, so this builds no index of the stands.
  const stands = stored
    ? records.stands.map(other => (other === stored ? stand : other))
    : [...records.stands, stand];
  return {...records, stands};
}
