import path from 'node:path';
import { serverDirectory } from './paths';
import { isCommandSuccessful, runCommand, type Command } from './processes';
import { SetupError } from './setupError';

export type ServerEnvironment = Record<string, string>;

export function createServerEnvironment(databaseUrl: string, publicUrl: string): ServerEnvironment {
  return {
    DATABASE_URL: databaseUrl,
    PUBLIC_URL: publicUrl,
    MEDIA_ROOT: path.join(serverDirectory, 'media'),
    SECRET_KEY: 'development-only-secret-key-that-protects-no-real-data',
    EMAIL_URL: 'consolemail://',
    SIGNUP_LIMIT_PER_HOUR: '100000',
    PYTHONUNBUFFERED: '1',
  };
}

/** A command that runs in the server's directory and virtual environment. */
export function createPoetryCommand(args: string[], environment?: ServerEnvironment): Command {
  return { executable: 'poetry', args: ['run', ...args], directory: serverDirectory, environment };
}

export async function checkServerPackages(): Promise<void> {
  const importCheck = 'import django, rest_framework, psycopg, gunicorn';
  if (await isCommandSuccessful(createPoetryCommand(['python', '-c', importCheck]))) {
    return;
  }
  if (await isCommandSuccessful({ executable: 'poetry', args: ['--version'] })) {
    throw new SetupError("The server's packages are missing: run `poetry -C server install`.");
  }
  throw new SetupError('Poetry is missing: install Poetry 2, then run `poetry -C server install`.');
}

function createManageCommand(args: string[], environment: ServerEnvironment): Command {
  return createPoetryCommand(['python', 'manage.py', ...args], environment);
}

export async function migrateDatabase(environment: ServerEnvironment): Promise<void> {
  await runCommand(createManageCommand(['migrate', '--no-input'], environment));
}

/** Loads the starter catalog and the dictionaries, unless the database has the current ones. */
export async function loadReferenceData(
  environment: ServerEnvironment,
  onOutput?: Command['onOutput'],
): Promise<void> {
  for (const name of ['load_catalog', 'load_dictionary']) {
    await runCommand({ ...createManageCommand([name], environment), onOutput });
  }
}
