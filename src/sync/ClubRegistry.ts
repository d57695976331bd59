import {createStore} from 'zustand/vanilla';
import type {Operation} from '../services/sync';
import type {UnsentLogWork} from './logStorage';
import {runUntilFirstSuccess} from './runUntilFirstSuccess';
import type {ScopedStorage} from './ScopedStorage';

const REGISTRY_NAME = 'registry';

/** Describes an erased club, and the work that was erased with it. */
interface RemovalNotice extends UnsentLogWork {
  clubId: string;
  clubName: string;
  unsentOperationTypes: Operation['type'][];
}

interface RegistryState {
  clubIds: string[];
  removalNotices: RemovalNotice[];
}

/** The persistent list of one user's clubs on this device, and of the notices of erased ones. */
export class ClubRegistry {
  readonly store = createStore<RegistryState>(() => ({
    clubIds: [],
    removalNotices: [],
  }));

  constructor(private readonly storage: ScopedStorage) {}

  readonly load = runUntilFirstSuccess(async () => {
    const state = await this.storage.readValue<RegistryState>(REGISTRY_NAME);
    if (state) {
      this.store.setState(state);
    }
  });

  addClub(clubId: string): Promise<void> {
    return this.updateState(({clubIds}) => ({
      clubIds: [...new Set([...clubIds, clubId])],
    }));
  }

  removeClub(clubId: string): Promise<void> {
    return this.updateState(({clubIds}) => ({
      clubIds: clubIds.filter(id => id !== clubId),
    }));
  }

  /** Replaces the club's earlier notice, which a force-quit before the erase leaves. */
  saveRemovalNotice(notice: RemovalNotice): Promise<void> {
    return this.updateState(({removalNotices}) => ({
      removalNotices: [
        ...removalNotices.filter(({clubId}) => clubId !== notice.clubId),
        notice,
      ],
    }));
  }

  dismissRemovalNotice(): Promise<void> {
    return this.updateState(({removalNotices}) => ({
      removalNotices: removalNotices.slice(1),
    }));
  }

  private async updateState(
    update: (state: RegistryState) => Partial<RegistryState>,
  ): Promise<void> {
    await this.load();
    this.store.setState(update);
    // After a failed write the state stays in memory, and the next update stores it whole.
    await this.storage
      .writeValues({[REGISTRY_NAME]: this.store.getState()})
      .catch(() => {});
  }
}
