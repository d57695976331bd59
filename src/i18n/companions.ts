import {t} from 'i18next';
import type {Booking} from '../domain/records';

/** "With Tim, Ann", or undefined if `booking` names nobody. */
export function formatCompanions(
  booking: Booking | undefined,
): string | undefined {
  return booking?.companions.length
    ? t('standSheet.withCompanions', {names: booking.companions.join(', ')})
    : undefined;
}
