import { test as base, expect, type Page } from '@playwright/test';
import { buildEpub, type EpubSpec } from '../../../dev/epub/buildEpub';
import type { HarnessOptions } from '../../../dev/epub/harnessPage';
import { HarnessServer } from '../../../dev/epub/HarnessServer';
import { DEFAULT_SETTINGS } from '../../../dev/epub/readerDefaults';
import type { ReaderHost } from '../../../src/epub/ReaderHost';
import type {
  ReaderEvent,
  ReaderEventOf,
  ReaderPageSettings,
} from '../../../src/epub/readerProtocol';

interface Point {
  x: number;
  y: number;
}

/** Operates the reader page as the app and a finger do. */
export class ReaderDriver {
  constructor(
    readonly page: Page,
    private readonly server: HarnessServer,
  ) {}

  async open(book: EpubSpec | Uint8Array, options: Partial<HarnessOptions> = {}) {
    const file = this.server.addBook(book instanceof Uint8Array ? book : buildEpub(book));
    await this.page.goto(this.server.harnessUrl);
    await this.page.evaluate((all) => window.harness.open(all), { ...file, ...options });
  }

  /** Calls a method of the host. */
  send<Name extends keyof ReaderHost>(name: Name, ...args: Parameters<ReaderHost[Name]>) {
    return this.page.evaluate(
      ([name, args]) => Reflect.apply(window.harness.host[name], window.harness.host, args),
      [name, args as unknown[]] as const,
    );
  }

  /** Calls a method of the host and waits for the relocation that follows. */
  navigate<Name extends keyof ReaderHost>(name: Name, ...args: Parameters<ReaderHost[Name]>) {
    return this.waitForEvent('relocated', () => this.send(name, ...args));
  }

  applySettings(settings: Partial<ReaderPageSettings>) {
    return this.navigate('applySettings', { ...DEFAULT_SETTINGS, ...settings });
  }

  async getEvents<Type extends ReaderEvent['type']>(type: Type) {
    const events = await this.page.evaluate(() => window.harness.events);
    return events.filter((event): event is ReaderEventOf<Type> => event.type === type);
  }

  /** Returns the first event of `type` that follows `action`. */
  async waitForEvent<Type extends ReaderEvent['type']>(type: Type, action: () => Promise<unknown>) {
    const { length } = await this.getEvents(type);
    await action();
    await expect
      .poll(async () => (await this.getEvents(type)).length, { message: `a ${type} event` })
      .toBeGreaterThan(length);
    return (await this.getEvents(type))[length];
  }

  getLocation() {
    return this.page.evaluate(() => window.harness.location);
  }

  getVisibleText() {
    return this.page.evaluate(() => window.harness.probe.getVisibleText());
  }

  countVisible(selector: string) {
    return this.page.evaluate(
      (css) => window.harness.probe.getVisibleElements(css).length,
      selector,
    );
  }

  /** Returns the point at `fraction` of the width of the first visible word that equals `text`. */
  async findWord(text: string, fraction = 0.5): Promise<Point> {
    const words = await this.page.evaluate(() => window.harness.probe.getVisibleWords());
    const word = words.find((candidate) => candidate.text === text);
    if (!word) throw new Error(`word "${text}" is not visible`);
    return { x: word.left + word.width * fraction, y: word.top + word.height / 2 };
  }

  tap({ x, y }: Point) {
    return this.page.touchscreen.tap(x, y);
  }

  async swipe(from: Point, to: Point) {
    const stepCount = 6;
    await this.touch(from, async (moveTo) => {
      for (let step = 1; step <= stepCount; step++) {
        const fraction = step / stepCount;
        await moveTo({
          x: from.x + (to.x - from.x) * fraction,
          y: from.y + (to.y - from.y) * fraction,
        });
      }
    });
  }

  /** Holds a finger down until the reader reports the word. */
  async longPress(point: Point) {
    const { length } = await this.getEvents('wordPressed');
    const getPresses = () => this.getEvents('wordPressed');
    await this.touch(point, () => expect.poll(getPresses).toHaveLength(length + 1));
    return (await getPresses())[length];
  }

  private async touch(
    start: Point,
    whileDown: (moveTo: (point: Point) => Promise<unknown>) => Promise<unknown>,
  ) {
    const session = await this.page.context().newCDPSession(this.page);
    const dispatch = (type: 'touchStart' | 'touchMove' | 'touchEnd', ...touchPoints: Point[]) =>
      session.send('Input.dispatchTouchEvent', { type, touchPoints });
    await dispatch('touchStart', start);
    await whileDown((point) => dispatch('touchMove', point));
    await dispatch('touchEnd');
    await session.detach();
  }
}

export const test = base.extend<{ reader: ReaderDriver }, { server: HarnessServer }>({
  server: [
    // eslint-disable-next-line no-empty-pattern -- Playwright requires the destructuring pattern.
    async ({}, provide) => {
      const server = await HarnessServer.start();
      await provide(server);
      await server.close();
    },
    { scope: 'worker' },
  ],
  reader: async ({ page, server }, provide) => {
    const reader = new ReaderDriver(page, server);
    await provide(reader);
    expect(await reader.getEvents('readerFailed')).toEqual([]);
  },
});
