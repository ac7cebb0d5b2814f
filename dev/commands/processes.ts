import { spawn } from 'node:child_process';
import { setTimeout as sleep } from 'node:timers/promises';
import { projectDirectory } from './paths';

const pollIntervalMs = 100;
const startTimeoutMs = 120_000;
const stopTimeoutMs = 5_000;

export interface Command {
  executable: string;
  args: string[];
  /** Defaults to the project's root. */
  directory?: string;
  /** Added to this process's environment. */
  environment?: Record<string, string>;
  /** Receives standard output and standard error as they are written. */
  onOutput?: (chunk: string) => void;
}

export interface RunningProcess {
  /** Resolves with null if a signal ended the process or it could not start. */
  exitCode: Promise<number | null>;
  /** Standard output and standard error so far. */
  getOutput(): string;
  stop(): Promise<void>;
}

export function startProcess(command: Command): RunningProcess {
  const child = spawn(command.executable, command.args, {
    cwd: command.directory ?? projectDirectory,
    env: { ...process.env, ...command.environment },
    stdio: ['ignore', 'pipe', 'pipe'],
  });

  let output = '';
  for (const stream of [child.stdout, child.stderr]) {
    stream.setEncoding('utf8').on('data', (chunk: string) => {
      output += chunk;
      command.onOutput?.(chunk);
    });
  }
  const exitCode = new Promise<number | null>((resolve) => {
    child.on('close', resolve);
    child.on('error', (error) => {
      output += error.message;
      resolve(null);
    });
  });

  return {
    exitCode,
    getOutput: () => output,
    async stop() {
      child.kill('SIGTERM');
      const killTimer = setTimeout(() => child.kill('SIGKILL'), stopTimeoutMs);
      await exitCode;
      clearTimeout(killTimer);
    },
  };
}

function formatCommand(command: Command): string {
  return [command.executable, ...command.args].join(' ');
}

/** Resolves with the command's output, and throws it if the command fails. */
export async function runCommand(command: Command): Promise<string> {
  const child = startProcess(command);
  const exitCode = await child.exitCode;
  if (exitCode !== 0) {
    throw new Error(`${formatCommand(command)} exited with ${exitCode}:\n${child.getOutput()}`);
  }
  return child.getOutput();
}

export async function isCommandSuccessful(command: Command): Promise<boolean> {
  return (await startProcess(command).exitCode) === 0;
}

async function isUrlAvailable(url: string): Promise<boolean> {
  try {
    return (await fetch(url, { signal: AbortSignal.timeout(startTimeoutMs) })).ok;
  } catch {
    return false;
  }
}

/** Polls `url` until it replies with a 2xx status. Throws once `exit` settles or time runs out. */
export async function waitForUrl(url: string, exit: Promise<unknown>): Promise<void> {
  let hasExited = false;
  const recordExit = (): void => void (hasExited = true);
  exit.then(recordExit, recordExit);

  const deadline = Date.now() + startTimeoutMs;
  while (!(await isUrlAvailable(url))) {
    if (hasExited) {
      throw new Error(`The process exited before ${url} replied`);
    }
    if (Date.now() > deadline) {
      throw new Error(`${url} did not reply with a 2xx status within ${startTimeoutMs} ms`);
    }
    await sleep(pollIntervalMs);
  }
}

/** Starts a server process, and resolves once it answers at `healthUrl`. */
export async function startHttpProcess(
  command: Command,
  healthUrl: string,
): Promise<RunningProcess> {
  const child = startProcess(command);
  try {
    await waitForUrl(healthUrl, child.exitCode);
  } catch (cause) {
    await child.stop();
    throw new Error(`${formatCommand(command)} did not start:\n${child.getOutput()}`, { cause });
  }
  return child;
}
