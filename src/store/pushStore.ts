import {create} from 'zustand';
import type {PushStatus} from '../platform/notifications';

/** The result of the session's latest push registration, or null before the first. */
export const usePushStore = create<{status: PushStatus | null}>(() => ({
  status: null,
}));
