type KeyedTask<Result> = (key: string) => Promise<Result>;

/**
 * Runs `task` once at a time per key. All calls made during a run share one
 * further run, so each caller gets a run that started after its call.
 */
export const coalesceByKey = <Result>(
  task: KeyedTask<Result>,
): KeyedTask<Result> => {
  const activeRuns = new Map<string, Promise<Result>>();
  const queuedRuns = new Map<string, Promise<Result>>();

  const startRun = (key: string) => {
    queuedRuns.delete(key);
    const run = task(key).finally(() => activeRuns.delete(key));
    activeRuns.set(key, run);
    return run;
  };

  return (key) => {
    const queuedRun = queuedRuns.get(key);
    if (queuedRun) return queuedRun;
    const activeRun = activeRuns.get(key);
    if (!activeRun) return startRun(key);
    const nextRun = Promise.allSettled([activeRun]).then(() => startRun(key));
    queuedRuns.set(key, nextRun);
    return nextRun;
  };
};
