import { createEmitter } from '../../../src/utils/createEmitter';

/** Set `initialUrl` before the app starts, or `open(url)` while it runs. */
export function createFakeLinks() {
  const { subscribe, emit } = createEmitter();
  const links = {
    initialUrl: null,
    initial: async () => links.initialUrl,
    subscribe,
    open: emit,
  };
  return links;
}
