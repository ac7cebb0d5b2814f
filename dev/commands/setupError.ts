/** A missing prerequisite. Its message is one line that names the remedy. */
export class SetupError extends Error {}

/** Prints a `SetupError` as one line and any other error with its stack, then exits. */
export function exitWithError(error: unknown): never {
  console.error(error instanceof SetupError ? error.message : error);
  process.exit(1);
}
