import { createMutex } from './mutex';

/**
 * Runs `task` one at a time, and merges all calls made during a run into one further run.
 * The returned promise therefore always belongs to a run that started after the call.
 */
export function coalesceCalls(task: () => Promise<void>): () => Promise<void> {
  const runExclusive = createMutex();
  let nextRun: Promise<void> | null = null;
  return () => {
    nextRun ??= runExclusive(() => {
      nextRun = null;
      return task();
    });
    return nextRun;
  };
}
