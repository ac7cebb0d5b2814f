import { createHash } from 'node:crypto';
import { existsSync, readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { escapeIdentifier, type Client } from 'pg';
import { getDatabaseName, replaceDatabaseName, runMaintenance } from './database';
import { loadReferenceData, migrateDatabase, type ServerEnvironment } from './django';
import { serverDirectory } from './paths';

const templatePrefix = 'hearthleaf_template_';
const referenceDataDirectories = ['catalog', 'catalog/data', 'dictionary', 'dictionary/data'];

/** The migrations, the bundled data and the code that loads it, relative to the server. */
function listTemplateSources(): string[] {
  const migrationDirectories = readdirSync(serverDirectory)
    .map((name) => path.join(name, 'migrations'))
    .filter((directory) => existsSync(path.join(serverDirectory, directory)));
  return [...migrationDirectories, ...referenceDataDirectories]
    .flatMap((directory) =>
      readdirSync(path.join(serverDirectory, directory), { withFileTypes: true })
        .filter((entry) => entry.isFile())
        .map((entry) => path.join(directory, entry.name)),
    )
    .sort();
}

function getTemplateName(): string {
  const hash = createHash('sha256');
  for (const sourcePath of listTemplateSources()) {
    hash.update(sourcePath).update(readFileSync(path.join(serverDirectory, sourcePath)));
  }
  return templatePrefix + hash.digest('hex').slice(0, 12);
}

async function listTemplateNames(client: Client): Promise<string[]> {
  const { rows } = await client.query<{ datname: string }>(
    'SELECT datname FROM pg_database WHERE starts_with(datname, $1)',
    [templatePrefix],
  );
  return rows.map((row) => row.datname);
}

/** The template gets `templateName` last, so that an interrupted build is never copied. */
async function replaceTemplate(
  client: Client,
  templateName: string,
  databaseUrl: string,
  environment: ServerEnvironment,
): Promise<void> {
  for (const staleName of await listTemplateNames(client)) {
    await client.query(`DROP DATABASE ${escapeIdentifier(staleName)} WITH (FORCE)`);
  }
  const buildName = `${templatePrefix}build`;
  await client.query(`CREATE DATABASE ${buildName}`);
  const buildUrl = replaceDatabaseName(databaseUrl, buildName);
  const buildEnvironment = { ...environment, DATABASE_URL: buildUrl };
  await migrateDatabase(buildEnvironment);
  await loadReferenceData(buildEnvironment);
  await client.query(`ALTER DATABASE ${buildName} RENAME TO ${templateName}`);
}

/**
 * Creates the database `databaseUrl`, migrated and with the reference data, as a copy of a template
 * that is rebuilt when its sources change. Copying is several times faster than loading.
 */
export async function copyTemplateDatabase(
  databaseUrl: string,
  environment: ServerEnvironment,
): Promise<void> {
  const templateName = getTemplateName();
  const identifier = escapeIdentifier(getDatabaseName(databaseUrl));
  await runMaintenance(databaseUrl, async (client) => {
    // Concurrent runs wait here. Closing the connection releases the lock.
    await client.query('SELECT pg_advisory_lock(hashtext($1))', [templatePrefix]);
    if (!(await listTemplateNames(client)).includes(templateName)) {
      await replaceTemplate(client, templateName, databaseUrl, environment);
    }
    await client.query(`CREATE DATABASE ${identifier} TEMPLATE ${templateName}`);
  });
}
