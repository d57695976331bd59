import type {ReactNode} from 'react';
import {findCheckInDraft} from '../../domain/logDrafts';
import type {CheckIn} from '../../domain/records';
import {getWallClock} from '../../domain/slots';
import {useSyncEngine} from '../../hooks/contexts';
import {useClub} from '../../hooks/useClubRecords';
import {useLogDrafts, useUpdateTally} from '../../hooks/useLogDrafts';
import {useLogs} from '../../hooks/useLogs';
import {SightingsCard} from '../logEditor/components/SightingsCard';

/** Stamps each sighting with its time and stores it in the draft of `checkIn`'s hunt. */
export function SightingTally({checkIn}: {checkIn: CheckIn}): ReactNode {
  const engine = useSyncEngine();
  const {timezone} = useClub();
  const draft = findCheckInDraft(
    checkIn,
    useLogDrafts() ?? [],
    useLogs() ?? [],
    timezone,
  );
  const {mutate: updateTally} = useUpdateTally(checkIn);
  const getCurrentTime = (): string =>
    getWallClock(engine.getTimeMs(), timezone).time;
  return (
    <SightingsCard
      sightings={draft?.sightings ?? []}
      defaultTime={getCurrentTime()}
      getCurrentTime={getCurrentTime}
      onUpdate={updateTally}
    />
  );
}
