import {expect} from '@playwright/test';
import axe from 'axe-core';
import type {Device} from '../../support/Device';

declare global {
  interface Window {
    axe: typeof axe;
  }
}

/** The rules that apply to a phone. The others concern the preview's HTML alone. */
const RULES = [
  'aria-command-name',
  'aria-dialog-name',
  'aria-input-field-name',
  'aria-progressbar-name',
  'aria-tab-name',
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
  const {page} = device;
  if (await page.evaluate(() => !('axe' in window))) {
    await page.addScriptTag({content: axe.source});
  }
  await device.forEachTheme(async theme => {
    const violations = await page.evaluate(async runOnly => {
      const results = await window.axe.run({
        runOnly,
        iframes: false,
        selectors: false,
        resultTypes: ['violations'],
      });
      return results.violations;
    }, RULES);
    const findings = violations.flatMap(({nodes}) =>
      nodes.map(({html, failureSummary}) => `${html}\n${failureSummary}`),
    );
    expect.soft(findings, `${stateName}, theme=${theme}`).toEqual([]);
  });
}
