import {useTranslation} from 'react-i18next';
import {getCheckInStatus} from '../domain/checkIns';
import type {CheckIn} from '../domain/records';
import {formatInstant} from '../i18n/dates';
import {useClub} from './useClubRecords';
import {useCurrentTimeMs, useToday} from './useClubTime';

/** Returns a formatter of ISO instants or epoch milliseconds: "5:05 PM", or "Nov 13, 5:05 PM". */
export function useInstantText(): (instant: string | number) => string {
  const {timezone} = useClub();
  const today = useToday();
  return instant => formatInstant(new Date(instant).getTime(), timezone, today);
}

/** "On stand until 12:00 PM", or "Was due back 12:00 PM". */
export function useCheckOutTimeText(checkIn: CheckIn): string {
  const {t} = useTranslation('translation', {keyPrefix: 'checkIn'});
  const status = getCheckInStatus(checkIn, useCurrentTimeMs());
  const time = useInstantText()(checkIn.expectedCheckOutAt);
  return t(status === 'onStand' ? 'onStandUntil' : 'wasDue', {time});
}
