import { randomBytes } from 'node:crypto';
import { rm } from 'node:fs/promises';
import path from 'node:path';
import {
  createDatabaseIfMissing,
  dropDatabase,
  getDatabaseUrl,
  replaceDatabaseName,
} from './database';
import {
  checkServerPackages,
  createPoetryCommand,
  createServerEnvironment,
  migrateDatabase,
  type ServerEnvironment,
} from './django';
import { outputDirectory } from './paths';
import { findFreePort, formatLoopbackUrl, loopbackHost } from './ports';
import { startHttpProcess } from './processes';
import { copyTemplateDatabase } from './templateDatabase';

export interface TemporaryServerOptions {
  workerCount?: number;
  /** Whether the database has the starter catalog and the dictionaries. Defaults to false. */
  hasReferenceData?: boolean;
  /** Overrides the server's default environment variables. */
  environment?: ServerEnvironment;
}

export interface TemporaryServer {
  url: string;
  databaseUrl: string;
  /** Pass it to `createPoetryCommand` to run a script against the same database. */
  environment: ServerEnvironment;
  getLog(): string;
  /** Stops gunicorn and deletes the database and the uploaded files. */
  stop(): Promise<void>;
}

/** Starts the real server on gunicorn, with a new database and a free loopback port. */
export async function startTemporaryServer(
  options: TemporaryServerOptions = {},
): Promise<TemporaryServer> {
  await checkServerPackages();
  const databaseName = `hearthleaf_temporary_${randomBytes(6).toString('hex')}`;
  const databaseUrl = replaceDatabaseName(getDatabaseUrl(), databaseName);
  const port = await findFreePort();
  const url = formatLoopbackUrl(port);
  const mediaDirectory = path.join(outputDirectory, 'media', databaseName);
  const environment = {
    ...createServerEnvironment(databaseUrl, url),
    MEDIA_ROOT: mediaDirectory,
    ...options.environment,
  };
  const gunicornArgs = [
    'config.wsgi',
    `--bind=${loopbackHost}:${port}`,
    `--workers=${options.workerCount ?? 2}`,
    '--graceful-timeout=2',
    // Longer than a client's idle timeout, so that the server never closes a connection in reuse.
    '--keep-alive=75',
    '--no-control-socket',
  ];

  try {
    if (options.hasReferenceData) {
      await copyTemplateDatabase(databaseUrl, environment);
    } else {
      await createDatabaseIfMissing(databaseUrl);
      await migrateDatabase(environment);
    }
    const gunicorn = await startHttpProcess(
      createPoetryCommand(['gunicorn', ...gunicornArgs], environment),
      `${url}/health`,
    );
    return {
      url,
      databaseUrl,
      environment,
      getLog: () => gunicorn.getOutput(),
      async stop() {
        await gunicorn.stop();
        await dropDatabase(databaseUrl);
        await rm(mediaDirectory, { recursive: true, force: true });
      },
    };
  } catch (error) {
    await dropDatabase(databaseUrl);
    throw error;
  }
}
