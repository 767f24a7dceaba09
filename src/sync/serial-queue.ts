export type SerialQueue = { runTask: <Result>(task: () => Promise<Result>) => Promise<Result> };

/** Runs tasks one at a time, in call order. A rejection reaches only that task's caller. */
export function createSerialQueue(): SerialQueue {
  let lastTask: Promise<unknown> = Promise.resolve();
  return {
    runTask(task) {
      const result = lastTask.then(task, task);
      lastTask = result;
      return result;
    },
  };
}
