import { api } from './api.js';
import { redraw } from './drawing.js';
import { showToast } from './parts/toast.js';

const REFRESH_EVERY_MS = 1500;

/** What is on show: a section or a step of the setup, and its latest answers. */
export const shown = { place: null, view: null, data: null, error: null };

let latestLoad = null;
let isPaused = false;

async function load(view) {
  try {
    const answers = await Promise.all([
      api.get('overview'),
      api.get('backups/reminders'),
      view.load?.(),
    ]);
    return { data: Object.assign(...answers), error: null, needsSecret: false };
  } catch (error) {
    return { error: error.message, needsSecret: error.needsSecret };
  }
}

/** Asks the server again. A failure keeps the content, and a stale answer is dropped. */
export async function refresh() {
  const loading = load(shown.view);
  latestLoad = loading;
  const outcome = await loading;
  if (loading === latestLoad) {
    Object.assign(shown, outcome);
    redraw();
  }
}

/** Waits for a request that changes something, then shows the change with a toast. */
export async function showChange(request, message) {
  await request;
  await refresh();
  showToast(message);
}

export function show(place) {
  Object.assign(shown, { place, view: place.open(), data: null, error: null });
  redraw();
  return refresh();
}

/** For `work` that stops the server on purpose, which the page must not show as trouble. */
export function withoutRefreshing(work) {
  isPaused = true;
  latestLoad = null;
  return work().finally(() => {
    isPaused = false;
  });
}

/** Refreshes for as long as the page is open and someone can see it. */
export function keepFresh() {
  setTimeout(async () => {
    if (!document.hidden && !isPaused && (!shown.view.isStill || shown.error)) {
      await refresh();
    }
    keepFresh();
  }, REFRESH_EVERY_MS);
}
