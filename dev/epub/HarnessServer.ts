import { build } from 'esbuild';
import { once } from 'node:events';
import { createServer, type Server } from 'node:http';
import type { AddressInfo } from 'node:net';
import path from 'node:path';

interface ServedFile {
  contentType: string;
  content: Buffer;
}

/** Serves browser scripts as pages, and books whole or as base64 ranges, on a loopback port. */
export class HarnessServer {
  private readonly files = new Map<string, ServedFile>();
  private readonly server: Server = createServer((request, response) => {
    const { pathname, searchParams } = new URL(request.url ?? '/', this.origin);
    const file = this.files.get(pathname);
    if (!file) return void response.writeHead(404).end();
    response.setHeader('Cache-Control', 'no-store');
    if (!searchParams.has('offset')) {
      return void response.setHeader('Content-Type', file.contentType).end(file.content);
    }
    const offset = Number(searchParams.get('offset'));
    const end = offset + Number(searchParams.get('length'));
    response.setHeader('Content-Type', 'text/plain');
    response.end(file.content.toString('base64', offset, end));
  });

  /** The page of `harnessPage.ts`. */
  harnessUrl = '';

  static async start(): Promise<HarnessServer> {
    const instance = new HarnessServer();
    await once(instance.server.listen(0, '127.0.0.1'), 'listening');
    instance.harnessUrl = await instance.addPage(path.join(__dirname, 'harnessPage.ts'));
    return instance;
  }

  /** Bundles the script at `entryPath` and returns the URL of a page that runs it. */
  async addPage(entryPath: string): Promise<string> {
    const { outputFiles } = await build({
      entryPoints: [entryPath],
      bundle: true,
      minify: true,
      write: false,
      define: { global: 'window' },
    });
    const scriptUrl = this.addFile('js', 'text/javascript', Buffer.from(outputFiles[0]!.contents));
    const html = `<!doctype html><meta charset="utf-8">
      <meta name="viewport" content="width=device-width, initial-scale=1">
      <body style="margin: 0; height: 100vh"><script src="${scriptUrl}"></script>`;
    return this.addFile('html', 'text/html', Buffer.from(html));
  }

  addBook(bytes: Uint8Array): { bookUrl: string; sizeBytes: number } {
    const bookUrl = this.addFile('epub', 'application/epub+zip', Buffer.from(bytes));
    return { bookUrl, sizeBytes: bytes.length };
  }

  async close(): Promise<void> {
    this.server.closeAllConnections();
    await once(this.server.close(), 'close');
  }

  private get origin(): string {
    return `http://127.0.0.1:${(this.server.address() as AddressInfo).port}`;
  }

  private addFile(extension: string, contentType: string, content: Buffer): string {
    const pathname = `/${this.files.size}.${extension}`;
    this.files.set(pathname, { contentType, content });
    return this.origin + pathname;
  }
}
