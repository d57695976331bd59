/** A model of what applied operations leave on the server. It shares no code with the overlays. */

import type {Changes, Operation} from '../../src/services/sync';

/** A property of one record, and its value. A later effect on the same property replaces it. */
type Effect = [property: string, value: unknown];

export function listOperationEffects({type, payload}: Operation): Effect[] {
  switch (type) {
    case 'stand.save':
      return [[`${payload.id}.name`, payload.name]];
    case 'booking.create':
    case 'booking.move':
      return [[`${payload.id}.wasConfirmed`, true]];
    case 'booking.createAllDay':
      return [payload.amId, payload.pmId].map(id => [
        `${id}.wasConfirmed`,
        true,
      ]);
    case 'booking.setCompanions':
      return [[`${payload.id}.companions`, payload.companions.join()]];
    case 'booking.cancel':
      return [[`${payload.id}.isConfirmed`, false]];
    case 'checkIn.start':
      return [[`${payload.id}.standId`, payload.standId]];
    case 'checkIn.extend':
      return [
        [`${payload.id}.deadlineMs`, Date.parse(payload.expectedCheckOutAt)],
      ];
    case 'checkIn.end':
      return [[`${payload.id}.isResolved`, true]];
    case 'log.save':
      return [[`${payload.id}.notes`, payload.notes]];
    case 'log.delete':
      return [
        [`${payload.id}.notes`, null],
        [`${payload.id}.isDeleted`, true],
      ];
    case 'photo.delete':
      return [[`${payload.id}.logId`, undefined]];
  }
}

export function listStoredEffects(snapshot: Changes): Effect[] {
  return [
    ...snapshot.stands.map(({id, name}): Effect => [`${id}.name`, name]),
    ...snapshot.bookings.flatMap(({id, status, companions}): Effect[] => [
      [`${id}.wasConfirmed`, status !== 'rejected'],
      [`${id}.isConfirmed`, status === 'confirmed'],
      [`${id}.companions`, companions.join()],
    ]),
    ...snapshot.checkIns.flatMap(({id, ...checkIn}): Effect[] => [
      [`${id}.standId`, checkIn.standId],
      [`${id}.deadlineMs`, Date.parse(checkIn.expectedCheckOutAt)],
      [`${id}.isResolved`, checkIn.checkedOutAt !== null],
    ]),
    ...snapshot.logs.flatMap(({id, notes, deleted, photos}): Effect[] => [
      [`${id}.notes`, notes],
      [`${id}.isDeleted`, deleted],
      ...photos.map((photo): Effect => [`${photo.id}.logId`, id]),
    ]),
  ];
}
