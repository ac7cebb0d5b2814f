import { mkdir, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { projectDirectory } from '../../../dev/commands/paths';
import { findFreePort, formatLoopbackUrl } from '../../../dev/commands/ports';
import { runCommand, startHttpProcess, type Command } from '../../../dev/commands/processes';
import { startTemporaryServer } from '../../../dev/commands/startTemporaryServer';
import { mailDirectory } from './mailbox';
import { runDirectory } from './runDirectory';

const buildDirectory = path.join(runDirectory, 'preview');

function createViteCommand(args: string[], environment?: Record<string, string>): Command {
  return {
    executable: path.join(projectDirectory, 'node_modules/.bin/vite'),
    args: [...args, '--config', 'dev/preview/vite.config.mts', '--outDir', buildDirectory],
    // Vite runs one command of each kind per cache directory, so each run has its own.
    environment: { ...environment, PREVIEW_CACHE_DIRECTORY: path.join(runDirectory, 'vite-cache') },
  };
}

/** Starts the real server and a production build of the preview, and returns the teardown. */
export default async function startTestServers(): Promise<() => Promise<void>> {
  await mkdir(runDirectory, { recursive: true });
  const pendingServer = startTemporaryServer({
    hasReferenceData: true,
    environment: { EMAIL_URL: `filemail:///${mailDirectory}` },
  });
  const pendingBuild = runCommand(createViteCommand(['build']));
  // Both must settle before either error is thrown, or the server would be left running.
  await Promise.allSettled([pendingServer, pendingBuild]);
  const server = await pendingServer;

  try {
    await pendingBuild;
    const previewPort = await findFreePort();
    const previewUrl = formatLoopbackUrl(previewPort);
    const preview = await startHttpProcess(
      createViteCommand(['preview', '--port', String(previewPort)], {
        API_PROXY_TARGET: server.url,
      }),
      previewUrl,
    );
    process.env.E2E_SERVER_URL = server.url;
    process.env.E2E_PREVIEW_URL = previewUrl;

    return async () => {
      await preview.stop();
      await server.stop();
      await writeFile(path.join(runDirectory, 'server.log'), server.getLog());
      await rm(buildDirectory, { recursive: true });
    };
  } catch (error) {
    await server.stop();
    throw error;
  }
}
