import {create} from 'zustand';

/** The token of a link that was opened, until the user has seen the invite or closed its screen. */
export const useInviteStore = create<{pendingToken: string | null}>(() => ({
  pendingToken: null,
}));

export function setPendingInviteToken(pendingToken: string | null): void {
  useInviteStore.setState({pendingToken});
}
