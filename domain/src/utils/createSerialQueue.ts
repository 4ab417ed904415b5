export type SerialQueue = <Result>(task: () => Result | Promise<Result>) => Promise<Result>;

/** Returns a function that runs tasks one at a time, in call order. A rejected task does not stop later ones. */
export function createSerialQueue(): SerialQueue {
  let lastTask: Promise<unknown> = Promise.resolve();
  return (task) => {
    const result = lastTask.then(task);
    lastTask = result.catch(() => undefined);
    return result;
  };
}
