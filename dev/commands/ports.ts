import { createServer, type AddressInfo } from 'node:net';
import { SetupError } from './setupError';

export const loopbackHost = '127.0.0.1';
export const serverPort = 8000;
export const metroPort = 8081;
export const previewPort = 5173;

export function formatLoopbackUrl(port: number): string {
  return `http://${loopbackHost}:${port}`;
}

/** Binds and releases `port`, and resolves with the number that was bound. */
function bindPort(port: number): Promise<number> {
  return new Promise((resolve, reject) => {
    const server = createServer().on('error', reject);
    server.listen(port, loopbackHost, () => {
      const address = server.address() as AddressInfo;
      server.close(() => resolve(address.port));
    });
  });
}

export function findFreePort(): Promise<number> {
  return bindPort(0);
}

export async function checkDevelopmentPorts(): Promise<void> {
  const portsByName = { 'the server': serverPort, Metro: metroPort, 'the preview': previewPort };
  for (const [name, port] of Object.entries(portsByName)) {
    await bindPort(port).catch(() => {
      throw new SetupError(
        `Port ${port}, which ${name} needs, is in use: stop what listens on it.`,
      );
    });
  }
}
