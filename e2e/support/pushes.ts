import {expect} from '@playwright/test';
import type {Device} from './Device';

/** Resolves when the device's request that registers its push token has completed. */
export async function waitForPushRegistration({page}: Device) {
  await expect
    .poll(async () => {
      const upload = (await page.requests()).find(request =>
        request.url().endsWith('/me/device-tokens'),
      );
      return (await upload?.response())?.status();
    })
    .toBe(204);
}
