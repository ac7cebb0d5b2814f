import type { Locator, Page } from '@playwright/test';
import type { SystemActivity } from '../../../dev/preview/standIns/previewControls';
import type { RemoteCommand } from '../../../src/device/audioPlayer';
import type { PermissionName, PermissionStatus } from '../../../src/device/permissions';
import playwrightConfig from '../../../playwright.config';

const launchOptions = playwrightConfig.use?.launchOptions;

/** Pass to `test.use` at the top of a file that records. The microphone then emits beeps. */
export const fakeMicrophone = {
  launchOptions: {
    ...launchOptions,
    args: [
      ...(launchOptions?.args ?? []),
      '--use-fake-device-for-media-stream',
      '--use-fake-ui-for-media-stream',
    ],
  },
};

export function setPermission(page: Page, name: PermissionName, status: PermissionStatus) {
  return page.evaluate(
    (permission) => window.previewControls.setPermission(permission.name, permission.status),
    { name, status },
  );
}

export function setDiskFull(page: Page, isFull: boolean) {
  return page.evaluate((value) => window.previewControls.setDiskFull(value), isFull);
}

/** Waits for an active scanner, then shows it `code` for one frame. */
export async function presentBarcode(page: Page, code: string) {
  await page.getByTestId('active-camera').waitFor({ state: 'attached' });
  await page.evaluate((value) => window.previewControls.presentBarcode(value), code);
}

/** Clicks `button`, and answers the document or photo picker that it opens. */
export async function pickFiles(button: Locator, files: Parameters<Locator['setInputFiles']>[0]) {
  const [chooser] = await Promise.all([button.page().waitForEvent('filechooser'), button.click()]);
  await chooser.setFiles(files);
}

/** Delivers a deep link to the running app. */
export function openLink(page: Page, url: string) {
  return page.evaluate((value) => window.previewControls.openLink(value), url);
}

/** Restarts the app with `url` as its launch URL. Later restarts keep it. */
export async function launchWithLink(page: Page, url: string) {
  await page.goto(new URL(`/?link=${encodeURIComponent(url)}`, page.url()).href);
}

export function sendRemoteCommand(page: Page, command: RemoteCommand) {
  return page.evaluate((value) => window.previewControls.sendRemoteCommand(value), command);
}

export function endWebViewProcess(page: Page) {
  return page.evaluate(() => window.previewControls.endWebViewProcess());
}

export function getSystemActivity(page: Page): Promise<SystemActivity> {
  return page.evaluate(() => window.previewControls.activity);
}

export function getAudioOutput(page: Page) {
  return page.evaluate(() => {
    const { src, paused, currentTime, playbackRate } = window.previewControls.audioElement;
    return { url: src, isPlaying: !paused, positionSeconds: currentTime, rate: playbackRate };
  });
}
