import {createNavigationContainerRef} from '@react-navigation/native';
import {selectClub, useClubStore} from '../store/clubStore';
import type {StackParams} from './stack';

export const navigationRef = createNavigationContainerRef<StackParams>();

function resetStack(routeName: 'Tabs' | 'ClubPicker'): void {
  if (navigationRef.isReady()) {
    navigationRef.resetRoot({routes: [{name: routeName}]});
  }
}

/** Selects a club and shows its map. To open another of its screens, navigate afterwards. */
export function openClub(clubId: string): void {
  selectClub(clubId);
  resetStack('Tabs');
}

/** Returns to the Club picker if `clubId` is the selected club. */
export function closeClub(clubId: string): void {
  if (useClubStore.getState().clubId === clubId) {
    selectClub(null);
    resetStack('ClubPicker');
  }
}
