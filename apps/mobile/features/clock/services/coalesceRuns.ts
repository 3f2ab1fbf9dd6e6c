/**
 * Returns a function that runs `task`, one run at a time. The calls that arrive during a run share the next one, so
 * each caller gets the result of a run that started after its call.
 */
export function coalesceRuns<Result>(task: () => Promise<Result>): () => Promise<Result> {
  let lastRun: Promise<unknown> = Promise.resolve();
  let nextRun: Promise<Result> | undefined;

  return () => {
    if (nextRun) return nextRun;
    nextRun = lastRun.then(() => {
      nextRun = undefined;
      return task();
    });
    lastRun = nextRun.catch(() => undefined);
    return nextRun;
  };
}
