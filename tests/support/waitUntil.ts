import { setTimeout as sleep } from 'node:timers/promises';

export async function waitUntil(predicate, timeoutMs = 5000) {
  const deadlineMs = performance.now() + timeoutMs;
  while (!predicate()) {
    if (performance.now() > deadlineMs) {
      throw new Error(`predicate ${predicate} is still false after ${timeoutMs} ms`);
    }
    await sleep(5);
  }
}
