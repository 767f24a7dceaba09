const cleanups: (() => Promise<void>)[] = [];

/** Runs `cleanup` after the current test, in reverse order of registration. */
export function addCleanup(cleanup: () => Promise<void>): void {
  cleanups.unshift(cleanup);
}

afterEach(async () => {
  for (const cleanup of cleanups.splice(0)) await cleanup();
});
