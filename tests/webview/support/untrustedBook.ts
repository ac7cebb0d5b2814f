import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { buildEpub } from '../../../dev/epub/buildEpub';
import type { HarnessOptions } from '../../../dev/epub/harnessPage';

/** A loopback server that stands for a remote host, and counts even bare connections. */
export async function startRemoteServer() {
  const server = createServer((_request, response) => response.end());
  let connectionCount = 0;
  server.on('connection', () => connectionCount++);
  await once(server.listen(0, '127.0.0.1'), 'listening');
  return {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}/`,
    getConnectionCount: () => connectionCount,
    close() {
      server.closeAllConnections();
      server.close();
    },
  };
}

/** The second chapter repeats the first as ill-formed markup, which takes the HTML parser. */
export function buildUntrustedBook(url: string) {
  const script = "top.document.title = 'script ran'";
  const head = `<script>${script}</script><script src="script.js"></script>
    <base href="${url}"/><meta http-equiv="refresh" content="0; url=${url}"/>
    <link rel="preconnect" href="${url}"/><link rel="stylesheet" href="${url}"/>
    <style>@import "${url}"; @font-face { font-family: x; src: url(${url}) }
      p { font-family: x; background: url(${url}); border-image: image-set("${url}" 1x) }</style>`;
  const body = `<p>Harmless</p><img src="${url}" srcset="${url} 2x" onerror="${script}"/>
    <img src="picture.svg" onload="${script}"/><iframe src="${url}"></iframe>
    <object data="${url}"></object><embed src="${url}"/><video poster="${url}" src="${url}"></video>
    <svg xmlns="http://www.w3.org/2000/svg" onload="${script}" height="9">
      <script>${script}</script><image href="${url}"/><use href="${url}#a"/></svg>`;
  return buildEpub({
    chapters: [
      { title: 'XHTML', head, body },
      { title: 'HTML', head, body: `${body}<br>` },
    ],
    resources: {
      'script.js': script,
      'picture.svg': `<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9">
        <script>${script}</script><image href="${url}"/></svg>`,
    },
  });
}

/** Runs in the harness page. */
export async function readUntrustedBook(options: HarnessOptions) {
  const { harness } = window;
  await harness.open(options);
  const texts = [harness.probe.getVisibleText()];
  await harness.turnToEnd();
  texts.push(harness.probe.getVisibleText());
  return { texts, title: document.title };
}
