import { v4 } from 'uuid';

/** Needs `crypto.getRandomValues`, which `polyfills.ts` installs. */
export function createUuid(): string {
  return v4();
}
