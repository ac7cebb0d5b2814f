import { createFakeServer } from '../fakeServer/createFakeServer';
import { serveFakeServer } from '../fakeServer/serveFakeServer';
import { checkDevelopmentPorts, formatLoopbackUrl, loopbackHost, serverPort } from './ports';
import { runDevelopmentProcesses } from './runDevelopmentProcesses';
import { exitWithError } from './setupError';

const modeCommand = `curl -X PUT ${formatLoopbackUrl(serverPort)}/mode`;
const modeSummaryLines = [
  '',
  'The server is a fake, and its data is in memory. To change its behaviour:',
  `  ${modeCommand}/slow         replies after the app has timed out`,
  `  ${modeCommand}/unreachable  drops every connection`,
  `  ${modeCommand}/refusing     refuses every write`,
  `  ${modeCommand}/normal`,
];

async function startFakeDevelopment(): Promise<void> {
  await checkDevelopmentPorts();
  const stopServer = serveFakeServer(createFakeServer(), loopbackHost, serverPort);
  try {
    await runDevelopmentProcesses([], modeSummaryLines);
  } finally {
    stopServer();
  }
}

startFakeDevelopment().catch(exitWithError);
