import {test as base, expect} from '@playwright/test';
import {Device, type DeviceOptions} from './Device';
import {startApiServer, startPreviewServer} from './servers';
import {START_TIME, TestApi} from './TestApi';

interface TestFixtures {
  api: TestApi;
  launchDevice(options?: DeviceOptions): Promise<Device>;
}

interface WorkerFixtures {
  urls: {apiUrl: string; previewUrl: string};
}

/** Each worker has its own server, so a test can set the clock and the fakes. */
export const test = base.extend<TestFixtures, WorkerFixtures>({
  urls: [
    async ({}, provideFixture) => {
      const [apiServer, previewServer] = await Promise.all([
        startApiServer(),
        startPreviewServer(),
      ]);
      await provideFixture({
        apiUrl: apiServer.url,
        previewUrl: previewServer.url,
      });
      await Promise.all([apiServer.stop(), previewServer.stop()]);
    },
    {scope: 'worker'},
  ],

  api: [
    async ({urls}, provideFixture) => {
      const api = new TestApi(urls.apiUrl);
      await api.setClock(START_TIME);
      await provideFixture(api);
    },
    {auto: true},
  ],

  launchDevice: async ({browser, urls}, provideFixture) => {
    const devices: Device[] = [];
    await provideFixture(async (options = {}) => {
      const device = await Device.launch(browser, urls, options);
      devices.push(device);
      return device;
    });
    const pageErrors = await Promise.all(
      devices.map(device => device.page.pageErrors()),
    );
    await Promise.all(devices.map(device => device.close()));
    expect(pageErrors.flat()).toEqual([]);
  },
});

export {expect};
