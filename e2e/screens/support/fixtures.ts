import type {Device} from '../../support/Device';
import {test as base} from '../../support/fixtures';
import {checkAccessibility} from './accessibility';
import {saveScreenshots} from './screenshots';

export interface ScreenOptions {
  inspection: 'accessibility' | 'screenshots';
}

interface ScreenFixtures {
  /** Checks or captures what the device shows, in every theme. */
  inspectScreen(device: Device, stateName: string): Promise<void>;
}

export const test = base.extend<ScreenOptions & ScreenFixtures>({
  inspection: ['accessibility', {option: true}],

  inspectScreen: ({inspection}, provideFixture) =>
    provideFixture(
      inspection === 'accessibility' ? checkAccessibility : saveScreenshots,
    ),
});

export {expect} from '../../support/fixtures';
