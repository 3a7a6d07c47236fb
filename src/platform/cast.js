import { NativeModules } from 'react-native';
import { createWatchedStore } from '../utils/createWatchedStore';
import { playbackOf, toLoadRequest, trackIdsOf } from './castMessages';
import { DISPLAY_CAPABILITIES, NOT_CASTING } from './castState';

const DISCONNECTED = {
  connection: 'none',
  displayName: null,
  playback: 'idle',
};

/**
 * Google's Cast code reports to Google, so neither it nor the library that
 * wraps it is loaded until a viewer looks for a display.
 */
export function createCast() {
  const state = createWatchedStore(NOT_CASTING);
  const { update } = state;
  const listDisplays = devices => update({ displays: toDisplays(devices) });
  let context = null;
  let client = null;
  let media = null;
  let attempt = null;
  let clientSubscriptions = [];

  async function findDisplays() {
    await NativeModules.PorchlightCast.startSearch();
    const { default: library } = await import('react-native-google-cast');
    if (!context) {
      context = library;
      context.discoveryManager.onDevicesUpdated(listDisplays);
      context.sessionManager.onSessionStarted(join);
      context.sessionManager.onSessionResumed(join);
      context.sessionManager.onSessionStartFailed(leave);
      context.sessionManager.onSessionEnded(leave);
    }
    listDisplays(await context.discoveryManager.getDevices());
  }

  function connect(displayId) {
    const display = state.get().displays.find(({ id }) => id === displayId);
    update({ connection: 'connecting', displayName: display?.name ?? null });
    return new Promise((resolve, reject) => {
      attempt = { resolve, reject };
      context.sessionManager
        .startSession(displayId)
        .then(isStarting => isStarting || leave(), leave);
    });
  }

  function join(session) {
    clientSubscriptions.forEach(subscription => subscription.remove());
    client = session.client;
    clientSubscriptions = followPlayback(client, update);
    update({ connection: 'connected' });
    // A session that the system resumed was never chosen from the list.
    session
      .getCastDevice()
      .then(device => update({ displayName: device?.friendlyName ?? null }));
    attempt?.resolve();
  }

  function leave() {
    clientSubscriptions.forEach(subscription => subscription.remove());
    clientSubscriptions = [];
    client = null;
    update(DISCONNECTED);
    attempt?.reject(new Error("Can't connect to that display."));
  }

  const setSubtitle = async id =>
    client?.setActiveTrackIds(trackIdsOf(media, id));

  async function load(next) {
    media = next;
    update({ playback: 'buffering', positionSec: media.startSec ?? 0 });
    await client.loadMedia(toLoadRequest(media));
    if (media.subtitleId) {
      await setSubtitle(media.subtitleId);
    }
  }

  return {
    current: state.get,
    subscribe: state.subscribe,
    capabilities: async () => DISPLAY_CAPABILITIES,
    findDisplays,
    stopFinding: async () =>
      context && NativeModules.PorchlightCast.stopSearch(),
    connect,
    disconnect: async () => context?.sessionManager.endCurrentSession(true),
    load,
    setSubtitle,
    play: async () => client?.play(),
    pause: async () => client?.pause(),
    seek: async position => client?.seek({ position }),
  };
}

function followPlayback(client, update) {
  return [
    client.onMediaStatusUpdated(status =>
      update({ playback: playbackOf(status) }),
    ),
    // An idle display reports null or 0, which would lose the viewer's place.
    client.onMediaProgressUpdated(
      positionSec => positionSec && update({ positionSec }),
    ),
  ];
}

// Android lists a display once for each route to it.
function toDisplays(devices) {
  const names = new Map(
    devices.map(device => [device.deviceId, device.friendlyName]),
  );
  return [...names].map(([id, name]) => ({ id, name }));
}
