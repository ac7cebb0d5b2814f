import concurrently, { type ConcurrentlyCommandInput } from 'concurrently';
import { demoMembers, demoPassword } from '../demo/members';
import { seedDemoFamilyOnce } from '../demo/seedDemoFamily';
import { projectDirectory } from './paths';
import { formatLoopbackUrl, loopbackHost, metroPort, previewPort, serverPort } from './ports';
import { waitForUrl } from './processes';
import { SetupError } from './setupError';

const serverUrl = formatLoopbackUrl(serverPort);
const previewUrl = formatLoopbackUrl(previewPort);

const appCommands: ConcurrentlyCommandInput[] = [
  {
    name: 'metro',
    command: `react-native start --host ${loopbackHost} --port ${metroPort} --no-interactive`,
  },
  {
    name: 'preview',
    command: `vite --config dev/preview/vite.config.mts --port ${previewPort} --logLevel warn`,
    env: { API_PROXY_TARGET: serverUrl },
  },
];

function printSummary(extraLines: string[]): void {
  const lines = [
    `Preview  ${previewUrl}`,
    `Server   ${serverUrl}`,
    `Metro    ${formatLoopbackUrl(metroPort)}`,
    '',
    `Test logins, all with the password ${demoPassword}`,
    ...demoMembers.map((member) => `  ${member.email.padEnd(22)}${member.displayName}`),
    ...extraLines,
    '',
    'Ctrl-C stops everything.',
  ];
  console.log(`\n${lines.join('\n')}\n`);
}

/**
 * Runs Metro, the preview and `serverCommands`, seeds the demo family, and prints the addresses.
 * Resolves after Ctrl-C. If one process exits, the others are stopped.
 */
export async function runDevelopmentProcesses(
  serverCommands: ConcurrentlyCommandInput[],
  extraSummaryLines: string[] = [],
): Promise<void> {
  const { commands, result } = concurrently([...serverCommands, ...appCommands], {
    cwd: projectDirectory,
    prefix: 'name',
    killOthersOn: ['success', 'failure'],
  });

  try {
    await waitForUrl(`${serverUrl}/health`, result);
    await seedDemoFamilyOnce({ url: serverUrl });
    await waitForUrl(previewUrl, result);
    await waitForUrl(`${formatLoopbackUrl(metroPort)}/status`, result);
  } catch (error) {
    commands.forEach((command) => command.kill());
    await Promise.allSettled([result]);
    throw error;
  }

  printSummary(extraSummaryLines);
  await result.catch(() => {
    throw new SetupError('A process exited, so the others were stopped: see its output above.');
  });
}
