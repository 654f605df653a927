/** Returns a function that runs each task given to it after all earlier tasks have settled. */
export function createTaskQueue() {
  let lastTask = Promise.resolve();
  return function queueTask(task) {
    const result = lastTask.then(task);
    lastTask = result.catch(() => {});
    return result;
  };
}
