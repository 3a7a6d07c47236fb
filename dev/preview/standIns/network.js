import { createStore } from '../../../src/utils/createStore';

export const NETWORKS = {
  wifi: { isConnected: true, isCellular: false },
  cellular: { isConnected: true, isCellular: true },
  none: { isConnected: false, isCellular: false },
};

/** Reports the chosen network. It doesn't block the browser's requests. */
export function createNetwork(conditions) {
  const state = createStore(NETWORKS[conditions.get().network]);
  conditions.subscribe(({ network }) => state.set(NETWORKS[network]));
  return { current: state.get, subscribe: state.subscribe };
}
