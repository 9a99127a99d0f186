const lastTasks = new Map<string | object, Promise<unknown>>();

/** Runs `task` after the earlier tasks of the same `key` have settled. */
export function runExclusive<Result>(
  key: string | object,
  task: () => Promise<Result>,
): Promise<Result> {
  const result = (lastTasks.get(key) ?? Promise.resolve()).then(task);
  const settled = Promise.allSettled([result]).then(() => {
    if (lastTasks.get(key) === settled) {
      lastTasks.delete(key);
    }
  });
  lastTasks.set(key, settled);
  return result;
}
