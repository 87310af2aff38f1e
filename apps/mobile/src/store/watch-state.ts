import { shallow } from 'zustand/shallow';
import type { Unsubscribe } from '../dependencies';
import type { AppState } from './app-state';
import type { Runtime } from './runtime';
import { createTaskQueue } from './task-queue';

/**
 * Runs `task` now and after each change of the selected values. Runs never overlap, and changes that arrive while
 * one is waiting share it. `task` must not reject.
 */
export function watchState(
  { store }: Runtime,
  selectValues: (state: AppState) => unknown[],
  task: (state: AppState) => Promise<void>,
): Unsubscribe {
  const queue = createTaskQueue();
  let isQueued = false;

  function scheduleTask() {
    if (isQueued) return;
    isQueued = true;
    void queue.enqueue(async () => {
      // The timer lets the change that caused this run reach the screen first.
      await new Promise((resolve) => setTimeout(resolve, 0));
      isQueued = false;
      await task(store.getState());
    });
  }

  scheduleTask();
  return store.subscribe((state, previousState) => {
    if (!shallow(selectValues(state), selectValues(previousState))) scheduleTask();
  });
}
