import {create} from 'zustand';

/** The check-in that the user has just ended or extended, until its sheets are closed. */
export const useCheckInFollowUpStore = create<{checkInId: string | null}>(
  () => ({checkInId: null}),
);

export function setFollowUpCheckIn(checkInId: string | null): void {
  useCheckInFollowUpStore.setState({checkInId});
}
