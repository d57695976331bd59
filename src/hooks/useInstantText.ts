import {formatInstant} from '../i18n/dates';
import {useClub} from './useClubRecords';
import {useToday} from './useClubTime';

/** Returns a formatter of ISO instants or epoch milliseconds: "5:05 PM", or "Nov 13, 5:05 PM". */
export function useInstantText(): (instant: string | number) => string {
  const {timezone} = useClub();
  const today = useToday();
  return instant => formatInstant(new Date(instant).getTime(), timezone, today);
}
