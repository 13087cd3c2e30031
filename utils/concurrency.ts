type SerialExecutor = <Result>(task: () => Promise<Result>) => Promise<Result>;

/** Return a function that runs its tasks one at a time, in call order. A failed task does not stop later ones. */
export function createSerialExecutor(): SerialExecutor {
  let lastTask: Promise<unknown> = Promise.resolve();
  return (task) => {
    const result = lastTask.then(task);
    lastTask = result.catch(() => undefined);
    return result;
  };
}

/** Wrap `task` so that its runs never overlap. All calls made during one run share the next run. */
export function coalesceCalls(task: () => Promise<void>): () => Promise<void> {
  const runSerially = createSerialExecutor();
  let nextRun: Promise<void> | null = null;
  return () => {
    nextRun ??= runSerially(() => {
      nextRun = null;
      return task();
    });
    return nextRun;
  };
}
