import { test as baseTest, expect } from '@playwright/test';
import type { Login } from '../../../dev/demo/apiActions';
import type { DemoFamily } from '../../../dev/demo/seedDemoFamily';
import { TestApi } from './TestApi';
import { TestDevice, type DeviceOptions } from './TestDevice';

interface TestFixtures {
  /** Opens the app on a new device. The test fails if the device has an uncaught error. */
  openDevice(options?: DeviceOptions): Promise<TestDevice>;
  /** Opens a device, and signs in through the Sign in screen. */
  openSignedInDevice(login: Login, options?: DeviceOptions): Promise<TestDevice>;
}

interface WorkerFixtures {
  api: TestApi;
  /** Seeded once per worker. A test that writes calls `api.createDemoFamily()` instead. */
  readOnlyDemoFamily: DemoFamily;
}

function readSetupVariable(name: string): string {
  const value = process.env[name];
  if (!value) {
    throw new Error(`${name} is not set: globalSetup did not run`);
  }
  return value;
}

export const test = baseTest.extend<TestFixtures, WorkerFixtures>({
  api: [
    // eslint-disable-next-line no-empty-pattern -- Playwright requires a destructuring pattern.
    ({}, provide) => provide(new TestApi({ url: readSetupVariable('E2E_SERVER_URL') })),
    { scope: 'worker' },
  ],

  readOnlyDemoFamily: [
    async ({ api }, provide) => provide(await api.createDemoFamily()),
    { scope: 'worker', timeout: 90_000 },
  ],

  openDevice: async ({ browser }, provide) => {
    const devices: TestDevice[] = [];
    await provide(async (options = {}) => {
      const device = await TestDevice.open(browser, readSetupVariable('E2E_PREVIEW_URL'), options);
      devices.push(device);
      return device;
    });
    await Promise.all(devices.map((device) => device.close()));
    const pageErrors = devices.flatMap((device) => device.pageErrors);
    expect(
      pageErrors.map((error) => error.stack || error.message),
      'uncaught page errors',
    ).toEqual([]);
  },

  openSignedInDevice: ({ openDevice }, provide) =>
    provide(async (login, options) => {
      const device = await openDevice(options);
      await device.signIn(login);
      return device;
    }),
});
