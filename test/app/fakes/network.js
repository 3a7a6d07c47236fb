import { createEmitter } from '../../../src/platform/createEmitter';

/** Starts on Wi-Fi. `change('wifi' | 'cellular' | 'none')` moves it. */
export function createFakeNetwork() {
  const { subscribe, emit } = createEmitter();
  let state = { isConnected: true, isCellular: false };
  return {
    current: () => state,
    subscribe,
    change(kind) {
      state = { isConnected: kind !== 'none', isCellular: kind === 'cellular' };
      emit(state);
    },
  };
}
