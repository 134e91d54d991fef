/** Runs a script's `task`. A failure prints its message and sets exit code 1. */
export function runScript(task: () => Promise<void>): void {
  task().catch((error: unknown) => {
    console.error(error instanceof Error ? error.message : error);
    process.exit(1);
  });
}
