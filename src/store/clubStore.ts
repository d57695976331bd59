import {create} from 'zustand';

export const useClubStore = create<{clubId: string | null}>(() => ({
  clubId: null,
}));

export function selectClub(clubId: string | null): void {
  useClubStore.setState({clubId});
}
