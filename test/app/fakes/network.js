import { NETWORKS } from '../../../dev/preview/standIns/network';
import { createStore } from '../../../src/utils/createStore';

/** Starts on Wi-Fi. `change('wifi' | 'cellular' | 'none')` moves it. */
export function createFakeNetworkState() {
  const { get, set, subscribe } = createStore(NETWORKS.wifi);
  return { current: get, subscribe, change: kind => set(NETWORKS[kind]) };
}
