import type {ReactNode} from 'react';
import {useStore} from 'zustand';
import {useSyncManager} from '../../hooks/contexts';
import {useCheckOutReminder} from '../../hooks/useCheckOutReminder';
import {EngineScope} from '../../navigation/ClubScope';
import {CheckInFollowUp} from './components/CheckInFollowUp';
import {CheckOutPrompt} from './components/CheckOutPrompt';

function ClubReminders(): ReactNode {
  useCheckOutReminder();
  return (
    <>
      <CheckOutPrompt />
      <CheckInFollowUp />
    </>
  );
}

/** Covers every club on the device, whichever is selected. */
export function CheckInReminders(): ReactNode {
  const manager = useSyncManager();
  const clubIds = useStore(manager.store, state => state.clubIds);
  return clubIds.map(clubId => (
    <EngineScope key={clubId} engine={manager.getEngine(clubId)}>
      <ClubReminders />
    </EngineScope>
  ));
}
