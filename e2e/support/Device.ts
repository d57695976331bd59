import type {
  Browser,
  BrowserContextOptions,
  Locator,
  Page,
} from '@playwright/test';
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

const DESKTOP_VIEWPORT = {width: 900, height: 900};
const MIN_NOTCHED_HEIGHT = 800;
const NOTCHED_INSETS = {top: 47, bottom: 34};
const STATUS_BAR_INSETS = {top: 24};
/** A sheet follows its content's height over a few frames. */
const LAYOUT_FRAME_COUNT = 6;

function getColorScheme(theme: ThemeName) {
  return theme === 'light' ? 'light' : 'dark';
}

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
      ...(hasPanel && {viewport: DESKTOP_VIEWPORT}),
      colorScheme: getColorScheme(theme),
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
    const hasNotch = page.viewportSize()!.height >= MIN_NOTCHED_HEIGHT;
    const session = await context.newCDPSession(page);
    await session.send('Emulation.setSafeAreaInsetsOverride', {
      insets: hasNotch ? NOTCHED_INSETS : STATUS_BAR_INSETS,
    });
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

  async scrollTo(locator: Locator, block: 'start' | 'center' = 'center') {
    await locator.evaluate(
      (element, options) => {
        element.style.scrollMarginTop = '20px';
        element.scrollIntoView(options);
      },
      {block},
    );
  }

  async openTab(name: string) {
    await this.page.getByRole('tab', {name}).click();
  }

  /** Presses Android's back button, which closes the top sheet. */
  async closeSheet() {
    // The map's frame keeps key events while it has the focus.
    await this.page.evaluate(() => window.focus());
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

  /** Runs `action` in each theme, and leaves the device in the light one. */
  async forEachTheme(action: (theme: ThemeName) => Promise<void>) {
    for (const theme of ['dark', 'night', 'light'] as const) {
      await this.page.emulateMedia({colorScheme: getColorScheme(theme)});
      // react-native-web misses a change of colour scheme that coincides with a render.
      await this.waitForLayout();
      await this.page.evaluate(
        isNightMode => window.setNightMode(isNightMode),
        theme === 'night',
      );
      await this.waitForLayout();
      await action(theme);
    }
  }

  async waitForLayout() {
    await this.page.evaluate(async frameCount => {
      for (let index = 0; index < frameCount; index++) {
        await new Promise(requestAnimationFrame);
      }
    }, LAYOUT_FRAME_COUNT);
  }

  /** Waits until photos and map tiles have loaded or failed. */
  async waitForImages() {
    await this.waitForLayout();
    for (const frame of this.page.frames()) {
      // The map of a hidden screen gets no animation frames.
      if (
        frame.parentFrame() &&
        (await (await frame.frameElement()).isHidden())
      ) {
        continue;
      }
      await frame.waitForFunction(
        () =>
          !document.querySelector('.leaflet-tile:not(.leaflet-tile-loaded)') &&
          [...document.images].every(image => image.complete),
      );
    }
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
