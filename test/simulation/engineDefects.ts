import {Outbox} from '../../src/sync/Outbox';
import {Replica} from '../../src/sync/Replica';
import type {InvariantName} from './invariants';

const {load, saveResults} = Outbox.prototype;
const {savePage} = Replica.prototype;

interface EngineDefect {
  description: string;
  /** The invariant that must detect the defect. */
  invariantName: InvariantName;
  injectDefect(): void;
}

function removeEntriesOnResult(status: 'applied' | 'rejected') {
  jest
    .spyOn(Outbox.prototype, 'saveResults')
    .mockImplementation(async function (this: Outbox, results) {
      await saveResults.call(this, results);
      await this.removeEntries(
        results.filter(result => result.status === status).map(({id}) => id),
      );
    });
}

export const ENGINE_DEFECTS: EngineDefect[] = [
  {
    description: 'loses its outbox on a restart',
    invariantName:
      "every saved write reaches the server, in its device's order",
    injectDefect: () =>
      jest.spyOn(Outbox.prototype, 'load').mockImplementation(async function (
        this: Outbox,
      ) {
        await load.call(this);
        await this.removeEntries(this.entries.map(({id}) => id));
      }),
  },
  {
    description: 'discards rejections',
    invariantName: 'exactly the rejected writes are shown as rejected',
    injectDefect: () => removeEntriesOnResult('rejected'),
  },
  {
    description: 'removes an applied operation before the next pull',
    invariantName: 'a shown stand or log disappears only after a deletion',
    injectDefect: () => removeEntriesOnResult('applied'),
  },
  {
    description: 'advances its log cursor too far',
    invariantName: "every replica converges on the server's records",
    injectDefect: () =>
      jest.spyOn(Replica.prototype, 'savePage').mockImplementation(function (
        this: Replica,
        changes,
        ...otherArguments
      ) {
        const logsCursor = changes.logsCursor + 1;
        return savePage.call(this, {...changes, logsCursor}, ...otherArguments);
      }),
  },
];
