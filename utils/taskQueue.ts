export type EnqueueTask = <Result>(task: () => Promise<Result>) => Promise<Result>;

/** Runs tasks one at a time, in order. A task that awaits its own queue deadlocks. */
export function createTaskQueue(): EnqueueTask {
  let queueTail: Promise<unknown> = Promise.resolve();
  return (task) => {
    const result = queueTail.then(task);
    // The caller receives the rejection through `result`; the queue only waits for settlement.
    queueTail = Promise.allSettled([result]);
    return result;
  };
}
