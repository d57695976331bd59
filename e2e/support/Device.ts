import type {Browser, BrowserContextOptions, Page} from '@playwright/test';
import type {ThemeName} from '../../src/theme/palettes';
import {NetworkProxy} from './NetworkProxy';
import {CLUB_TIMEZONE, type TestUser} from './TestApi';

export interface DeviceOptions extends BrowserContextOptions {
  /** Signs in before launch, and opens the user's club if they have one. */
  user?: TestUser;
  theme?: ThemeName;
  /** The link that launches the app. */
  link?: string;
  /** Shows the preview's panel of pushes and e-mail beside the phone. */
  hasPanel?: boolean;
}

const PHONE_VIEWPORT = {width: 390, height: 844};
const DESKTOP_VIEWPORT = {width: 900, height: 900};

/** One phone: a browser context with its own storage and its own connection to the API. */
export class Device {
  private constructor(
    readonly page: Page,
    private readonly proxy: NetworkProxy,
  ) {}

  static async launch(
    browser: Browser,
    urls: {apiUrl: string; previewUrl: string},
    {user, theme = 'light', link, hasPanel, ...contextOptions}: DeviceOptions,
  ) {
    const proxy = new NetworkProxy(urls.apiUrl);
    const context = await browser.newContext({
      viewport: hasPanel ? DESKTOP_VIEWPORT : PHONE_VIEWPORT,
      colorScheme: theme === 'light' ? 'light' : 'dark',
      reducedMotion: 'reduce',
      timezoneId: CLUB_TIMEZONE,
      ...contextOptions,
    });
    const parameters = {
      apiUrl: await proxy.start(),
      panel: hasPanel ? 'on' : 'off',
      login: user?.user.email,
      clubId: user?.clubId,
      night: theme === 'night' && 'on',
      link,
    };
    const url = new URL(urls.previewUrl);
    Object.entries(parameters).forEach(
      ([name, value]) => value && url.searchParams.set(name, value),
    );

    const page = await context.newPage();
    await page.goto(url.href);
    return new Device(page, proxy);
  }

  getButton(name: string | RegExp) {
    return this.page.getByRole('button', {name, exact: true});
  }

  /** Ignores the screens below the top one, which stay mounted. */
  getText(text: string | RegExp) {
    return this.page.getByText(text, {exact: true}).filter({visible: true});
  }

  getSheet(title: string | RegExp) {
    return this.page.getByRole('dialog', {name: title});
  }

  getMap() {
    return this.page
      .getByTitle('Property map')
      .filter({visible: true})
      .contentFrame();
  }

  /** A pin has the attributes `data-status`, `data-pending` and `data-pulsing`. */
  getPin(standName: string) {
    return this.getMap().getByRole('button', {name: `${standName},`});
  }

  async openTab(name: string) {
    await this.page.getByRole('tab', {name}).click();
  }

  /** Presses Android's back button, which closes the top sheet. */
  async closeSheet() {
    await this.page.keyboard.press('Escape');
  }

  async goOffline() {
    this.proxy.setOnline(false);
    await this.page.evaluate(() => window.dispatchEvent(new Event('offline')));
  }

  async goOnline() {
    this.proxy.setOnline(true);
    await this.page.evaluate(() => window.dispatchEvent(new Event('online')));
  }

  /** Force-quits and launches the app. */
  async restart() {
    await this.page.reload();
  }

  async close() {
    await this.page.context().close();
    this.proxy.stop();
  }
}
