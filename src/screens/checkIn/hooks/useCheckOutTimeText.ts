import {useTranslation} from 'react-i18next';
import {getCheckInStatus} from '../../../domain/checkIns';
import type {CheckIn} from '../../../domain/records';
import {useCurrentTimeMs} from '../../../hooks/useClubTime';
import {useInstantText} from '../../../hooks/useInstantText';

/** "On stand until 12:00 PM", or "Was due back 12:00 PM". */
export function useCheckOutTimeText(checkIn: CheckIn): string {
  const {t} = useTranslation('translation', {keyPrefix: 'checkIn'});
  const status = getCheckInStatus(checkIn, useCurrentTimeMs());
  const time = useInstantText()(checkIn.expectedCheckOutAt);
  return t(status === 'onStand' ? 'onStandUntil' : 'wasDue', {time});
}
