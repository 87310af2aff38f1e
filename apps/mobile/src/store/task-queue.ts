export interface TaskQueue {
  /** Runs `task` after every earlier task has settled. */
  enqueue(task: () => Promise<void>): Promise<void>;
}

export function createTaskQueue(): TaskQueue {
  let lastTask = Promise.resolve();
  return {
    enqueue(task) {
      lastTask = lastTask.then(task, task);
      return lastTask;
    },
  };
}
