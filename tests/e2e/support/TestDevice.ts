import path from 'node:path';
import { expect, type Browser, type Locator, type Page, type Route } from '@playwright/test';
import { outputDirectory } from '../../../dev/commands/paths';
import type { Login } from '../../../dev/demo/apiActions';
import { auth as english } from '../../../src/i18n/en/auth';
import { auth as chinese } from '../../../src/i18n/zh/auth';
import { findAccessibilityViolations } from './accessibilityAudit';
import { overrideNavigatorOnline, setNavigatorOnline } from './navigatorOnline';
import { emulateTextScale } from './textScale';

const viewportHeight = 844;
const safeAreaInsets = { top: 47, bottom: 34 };
/** Reanimated drives transitions from JavaScript, so Playwright cannot wait for them. */
const transitionDurationMs = 400;

export interface DeviceOptions {
  colorScheme?: 'light' | 'dark';
  /** A BCP 47 tag: `en-US` or `zh-CN`. */
  locale?: string;
  /** An IANA name. Defaults to this process's time zone. */
  timeZone?: string;
  width?: number;
  /** The system's text size: 2 is 200%. */
  textScale?: number;
}

/** Returns `dark-en-390`, or `dark-en-390-text2` with a `textScale` other than 1. */
export function formatVariantName({
  colorScheme,
  locale,
  width,
  textScale,
}: Required<Omit<DeviceOptions, 'timeZone'>>): string {
  const name = `${colorScheme}-${new Intl.Locale(locale).language}-${width}`;
  return textScale === 1 ? name : `${name}-text${textScale}`;
}

function matchEither(englishText: string, chineseText: string): RegExp {
  return new RegExp(`^(${englishText}|${chineseText})$`);
}

function isApiUrl(url: URL): boolean {
  return url.pathname.startsWith('/api/');
}

function isAppFileUrl(url: URL): boolean {
  return !isApiUrl(url);
}

/** A phone holds the app's code, so these requests bypass the browser's offline network. */
async function serveAppFile(route: Route): Promise<void> {
  await route.fulfill({ response: await route.fetch() });
}

/** One phone: a browser context with its own storage. */
export class TestDevice {
  readonly pageErrors: Error[] = [];

  private constructor(
    readonly page: Page,
    private readonly variantName: string,
  ) {
    page.on('pageerror', (error) => this.pageErrors.push(error));
  }

  static async open(
    browser: Browser,
    previewUrl: string,
    {
      colorScheme = 'light',
      locale = 'en-US',
      timeZone,
      width = 390,
      textScale = 1,
    }: DeviceOptions,
  ): Promise<TestDevice> {
    const context = await browser.newContext({
      colorScheme,
      locale,
      timezoneId: timeZone,
      viewport: { width, height: viewportHeight },
      permissions: ['clipboard-read', 'clipboard-write'],
    });
    const page = await context.newPage();
    await overrideNavigatorOnline(page);
    if (textScale !== 1) {
      await emulateTextScale(page, textScale);
    }
    const session = await context.newCDPSession(page);
    await session.send('Emulation.setSafeAreaInsetsOverride', { insets: safeAreaInsets });

    const device = new TestDevice(
      page,
      formatVariantName({ colorScheme, locale, width, textScale }),
    );
    await page.goto(previewUrl);
    return device;
  }

  /** Signs in from the Welcome or Sign in screen, in either language, and waits to leave it. */
  async signIn({ email, password }: Pick<Login, 'email' | 'password'>): Promise<void> {
    const signInButton = this.page.getByRole('button', {
      name: matchEither(english.signIn.action, chinese.signIn.action),
    });
    const emailField = this.getVisibleField(matchEither(english.email.label, chinese.email.label));
    const passwordField = this.getVisibleField(
      matchEither(english.password.label, chinese.password.label),
    );

    await signInButton.waitFor();
    const isWelcomeScreen = await emailField.isHidden();
    if (isWelcomeScreen) {
      await signInButton.click();
    }
    await emailField.fill(email);
    await passwordField.fill(password);
    await signInButton.click();
    await expect(passwordField).toBeHidden({ timeout: 20_000 });
  }

  /** Restarts the app. Storage and secrets survive, and it works offline. */
  async restart(): Promise<void> {
    await this.page.reload();
  }

  async goOffline(): Promise<void> {
    await this.page.context().route(isAppFileUrl, serveAppFile);
    await setNavigatorOnline(this.page, false);
    await this.page.context().setOffline(true);
  }

  async goOnline(): Promise<void> {
    await this.page.context().setOffline(false);
    await setNavigatorOnline(this.page, true);
    await this.page.context().unroute(isAppFileUrl, serveAppFile);
  }

  /** While false, the device has a network link but every API request fails. */
  async setServerReachable(isReachable: boolean): Promise<void> {
    if (isReachable) {
      await this.page.context().unroute(isApiUrl);
    } else {
      await this.page.context().route(isApiUrl, (route) => route.abort('connectionrefused'));
    }
  }

  /** Sends the app to the background and back, which starts a sync. */
  async returnToForeground(): Promise<void> {
    await this.page.evaluate(() => {
      for (const value of ['hidden', 'visible']) {
        Object.defineProperty(document, 'visibilityState', { value, configurable: true });
        document.dispatchEvent(new Event('visibilitychange'));
      }
    });
  }

  /** Writes `output/screenshots/<name>-<variant>.png`. An accessibility violation fails the test. */
  async saveScreenshot(name: string): Promise<void> {
    await this.page.waitForTimeout(transitionDurationMs);
    await this.page.screenshot({
      path: path.join(outputDirectory, 'screenshots', `${name}-${this.variantName}.png`),
    });
    const violations = await findAccessibilityViolations(this.page);
    expect.soft(violations, `accessibility violations in ${name}`).toEqual([]);
  }

  async close(): Promise<void> {
    await this.page.context().close();
  }

  private getVisibleField(label: RegExp): Locator {
    return this.page.getByLabel(label).filter({ visible: true });
  }
}
