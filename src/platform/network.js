import NetInfo from '@react-native-community/netinfo';
import { createStore } from '../utils/createStore';

export function createNetwork() {
  // The network counts as cellular until it is known, so that no download
  // starts on mobile data at launch.
  const state = createStore({ isConnected: true, isCellular: true });

  // Left alone, the library polls an address of Google's on iOS.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  NetInfo.addEventListener(report => {
    // Its `isConnected` is also false for a network that it can't name, or not yet.
    const isConnected = report.type !== 'none';
    const isCellular = isMobileData(report);
    const known = state.get();
    if (isConnected !== known.isConnected || isCellular !== known.isCellular) {
      state.set({ isConnected, isCellular });
    }
  });

  return { current: state.get, subscribe: state.subscribe };
}

// An unknown network may be metered. A VPN hides the type of the network
// beneath it, but still says whether it is metered.
const isMobileData = ({ type, details }) =>
  ['cellular', 'unknown'].includes(type) ||
  (type === 'vpn' && details.isConnectionExpensive);
