import { expect } from '@playwright/test';
import { spawn, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import { createServer, type AddressInfo } from 'node:net';

const SCRIPT_TIMEOUT_MS = 170_000;

async function findFreePort() {
  const server = createServer();
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const { port } = server.address() as AddressInfo;
  await once(server.close(), 'close');
  return port;
}

/** WebKitGTK under Xvfb, through the few WebDriver commands that the tests need. */
export class WebKitSession {
  private sessionPath = '';

  private constructor(
    private readonly driver: ChildProcess,
    private readonly port: number,
  ) {}

  static async start() {
    const port = await findFreePort();
    const driver = spawn('xvfb-run', ['--auto-servernum', 'WebKitWebDriver', `--port=${port}`], {
      detached: true,
      stdio: 'ignore',
    });
    await once(driver, 'spawn');
    const session = new WebKitSession(driver, port);
    try {
      await expect(() => session.request('GET', '/status')).toPass({ timeout: 30_000 });
      const { sessionId } = await session.request('POST', '/session', {
        capabilities: { alwaysMatch: { timeouts: { script: SCRIPT_TIMEOUT_MS } } },
      });
      session.sessionPath = `/session/${sessionId}`;
    } catch (error) {
      session.stop();
      throw error;
    }
    return session;
  }

  async goTo(url: string) {
    await this.request('POST', `${this.sessionPath}/url`, { url });
  }

  evaluate<Argument, Result>(run: (argument: Argument) => Promise<Result>, argument: Argument) {
    return this.request('POST', `${this.sessionPath}/execute/sync`, {
      script: `return (${run.toString()})(arguments[0])`,
      args: [argument],
    }) as Promise<Result>;
  }

  /** Ends the process group of Xvfb, the driver and the browser. */
  stop() {
    if (this.driver.exitCode === null) process.kill(-this.driver.pid!);
  }

  private async request(method: string, path: string, body?: object) {
    const response = await fetch(`http://127.0.0.1:${this.port}${path}`, {
      method,
      body: JSON.stringify(body),
    });
    const { value } = await response.json();
    if (!response.ok) throw new Error(`${method} ${path} failed: ${JSON.stringify(value)}`);
    return value;
  }
}
