/** Resolves with the value of `task`, or with `null` when it rejects or takes longer than `timeoutMs`. */
export const resolveWithin = <Value>(
  task: Promise<Value>,
  timeoutMs: number,
): Promise<Value | null> =>
  new Promise((resolve) => {
    const timeout = setTimeout(() => resolve(null), timeoutMs);
    task
      .then(resolve, () => resolve(null))
      .finally(() => clearTimeout(timeout));
  });
