import {useMemo} from 'react';
import type {DateSlot} from '../domain/slots';
import {rankAvailableStands, type RankedStand} from '../domain/standRanking';
import {useActiveStands} from './useClubRecords';
import {useToday} from './useClubTime';
import {useWindFromDeg} from './useForecast';
import {useSlotIndex} from './useSlotIndex';
import {useLogsByStandId} from './useStandLogs';

/** Returns null while the logs load. */
export function useRankedStands(dateSlot: DateSlot): RankedStand[] | null {
  const stands = useActiveStands();
  const logsByStandId = useLogsByStandId();
  const slotIndex = useSlotIndex();
  const windFromDeg = useWindFromDeg(dateSlot);
  const today = useToday();
  return useMemo(
    () =>
      logsByStandId &&
      rankAvailableStands({
        stands,
        logsByStandId,
        slotIndex,
        dateSlot,
        windFromDeg,
        today,
      }),
    [stands, logsByStandId, slotIndex, dateSlot, windFromDeg, today],
  );
}
