import { redraw } from '../drawing.js';

/** Work that the page waits for: `{ run, isBusy, error }`. It runs once at a time. */
export function createTask(work) {
  const task = { run, isBusy: false, error: null };

  async function run(...args) {
    if (task.isBusy) {
      return;
    }
    task.isBusy = true;
    task.error = null;
    redraw();
    try {
      await work(...args);
    } catch (error) {
      task.error = error.message;
    }
    task.isBusy = false;
    redraw();
  }

  return task;
}
