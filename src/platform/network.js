import NetInfo from '@react-native-community/netinfo';
import { createStore } from '../lib/createStore';

export function createNetwork() {
  // Cellular until known, so that no download slips past the guard at launch.
  const state = createStore({ isConnected: true, isCellular: true });

  // Left alone, the library polls an address of Google's on iOS.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  NetInfo.addEventListener(report => {
    const isConnected = report.isConnected !== false;
    const isCellular = isMobileData(report);
    const known = state.get();
    if (isConnected !== known.isConnected || isCellular !== known.isCellular) {
      state.set({ isConnected, isCellular });
    }
  });

  return { current: state.get, subscribe: state.subscribe };
}

// A VPN can hide the network beneath it, but not that it is metered.
const isMobileData = ({ type, details }) =>
  type === 'cellular' || (type === 'vpn' && details.isConnectionExpensive);
