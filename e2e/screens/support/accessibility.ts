import AxeBuilder from '@axe-core/playwright';
import {expect} from '@playwright/test';
import type {Device} from '../../support/Device';

/** The rules that apply to a phone. The others concern the preview's HTML alone. */
const RULES = [
  'aria-command-name',
  'aria-dialog-name',
  'aria-input-field-name',
  'aria-progressbar-name',
  'aria-toggle-field-name',
  'button-name',
  'color-contrast',
  'label',
  'link-name',
  'role-img-alt',
];

export async function checkAccessibility(
  device: Device,
  stateName: string,
): Promise<void> {
  await device.forEachTheme(async theme => {
    const {violations} = await new AxeBuilder({page: device.page})
      .setLegacyMode()
      .options({iframes: false, resultTypes: ['violations']})
      .withRules(RULES)
      .analyze();
    const findings = violations.flatMap(({nodes}) =>
      nodes.map(({html, failureSummary}) => `${html}\n${failureSummary}`),
    );
    expect.soft(findings, `${stateName}, theme=${theme}`).toEqual([]);
  });
}
