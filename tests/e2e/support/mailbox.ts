import { mkdir, readdir, readFile } from 'node:fs/promises';
import path from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { runDirectory } from './runDirectory';

const DELIVERY_TIMEOUT_MS = 15_000;
const POLL_INTERVAL_MS = 100;

/** Django's file backend writes the run's e-mail here. */
export const mailDirectory = path.join(runDirectory, 'mail');

async function findRecoveryCode(email: string): Promise<string | undefined> {
  await mkdir(mailDirectory, { recursive: true });
  const fileNames = (await readdir(mailDirectory)).sort();
  const messages = await Promise.all(
    fileNames.map((name) => readFile(path.join(mailDirectory, name), 'utf8')),
  );
  const message = messages.filter((text) => text.includes(`To: ${email}`)).at(-1);
  return message?.match(/^[A-Z2-9]{8}$/m)?.[0];
}

/** The server sends the message after it has replied. */
export async function waitForRecoveryCode(email: string): Promise<string> {
  const deadlineMs = Date.now() + DELIVERY_TIMEOUT_MS;
  while (Date.now() < deadlineMs) {
    const code = await findRecoveryCode(email);
    if (code !== undefined) return code;
    await sleep(POLL_INTERVAL_MS);
  }
  throw new Error(`${mailDirectory} has no code for ${email} after ${DELIVERY_TIMEOUT_MS} ms`);
}
