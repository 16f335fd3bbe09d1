/** Returns a function that runs async tasks one at a time, in call order. */
export const createTaskQueue = () => {
  let lastTask = Promise.resolve();
  return task => {
    const result = lastTask.then(task);
    lastTask = result.catch(() => {});
    return result;
  };
};
