import { createDatabaseIfMissing, getDatabaseUrl } from './database';
import {
  checkServerPackages,
  createServerEnvironment,
  loadReferenceData,
  migrateDatabase,
} from './django';
import { serverDirectory } from './paths';
import { checkDevelopmentPorts, formatLoopbackUrl, loopbackHost, serverPort } from './ports';
import { runDevelopmentProcesses } from './runDevelopmentProcesses';
import { exitWithError } from './setupError';

/** The address at which an Android emulator reaches its host's loopback interface. */
const androidEmulatorHost = '10.0.2.2';

async function startDevelopment(): Promise<void> {
  const databaseUrl = getDatabaseUrl();
  await checkDevelopmentPorts();
  await checkServerPackages();
  await createDatabaseIfMissing(databaseUrl);

  const environment = {
    ...createServerEnvironment(databaseUrl, formatLoopbackUrl(serverPort)),
    EXTRA_ALLOWED_HOSTS: `localhost,${androidEmulatorHost}`,
  };
  await migrateDatabase(environment);
  await loadReferenceData(environment, (chunk) => process.stdout.write(chunk));

  await runDevelopmentProcesses([
    {
      name: 'server',
      command: `poetry run python manage.py runserver ${loopbackHost}:${serverPort}`,
      cwd: serverDirectory,
      env: environment,
    },
  ]);
}

startDevelopment().catch(exitWithError);
