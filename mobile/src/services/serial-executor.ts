/** Returns a function that starts each task only after the previous one has settled. */
export function createSerialExecutor() {
  let previousTask = Promise.resolve();
  return function runSerially(task: () => Promise<void>): Promise<void> {
    previousTask = previousTask.then(task, task);
    return previousTask;
  };
}
