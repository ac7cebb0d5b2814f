import { build } from 'esbuild';
import { createHash } from 'node:crypto';
import { writeFile } from 'node:fs/promises';
import path from 'node:path';
import { projectDirectory } from '../dev/commands/paths';

const OUTPUT_PATH = path.join(projectDirectory, 'src/epub/readerHtml.generated.ts');

async function bundleFile(entryPath: string): Promise<string> {
  const { outputFiles } = await build({
    absWorkingDir: projectDirectory,
    entryPoints: [entryPath],
    bundle: true,
    minify: true,
    write: false,
    target: ['safari15', 'chrome90'],
    loader: { '.woff2': 'base64' },
  });
  return outputFiles.map((file) => file.text).join('');
}

/** The book's frames inherit this policy, since they have blob URLs. */
function createContentSecurityPolicy(script: string): string {
  return [
    "default-src 'none'",
    `script-src 'sha256-${createHash('sha256').update(script).digest('base64')}'`,
    "style-src 'unsafe-inline' blob:",
    'img-src blob: data:',
    'font-src blob: data:',
    'frame-src blob:',
    "base-uri 'none'",
    "form-action 'none'",
  ].join('; ');
}

async function buildWebview(): Promise<void> {
  const script = await bundleFile('webview/main.ts');
  const html = [
    '<!doctype html><html><head><meta charset="utf-8">',
    `<meta http-equiv="Content-Security-Policy" content="${createContentSecurityPolicy(script)}">`,
    '<meta name="viewport" content="width=device-width, initial-scale=1, maximum-scale=1, user-scalable=no, viewport-fit=cover">',
    `<style>${await bundleFile('webview/shell.css')}</style>`,
    `</head><body><script>${script}</script></body></html>`,
  ].join('');
  await writeFile(
    OUTPUT_PATH,
    '// Generated from webview/ by `npm run build:webview`. Do not edit.\n' +
      `export const READER_HTML: string = ${JSON.stringify(html)};\n`,
  );
}

void buildWebview();
