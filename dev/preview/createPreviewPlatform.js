import { createStore } from '../../src/utils/createStore';
import { createEmitter } from '../../src/utils/createEmitter';
import { createTransfers } from '../../src/platform/createTransfers';
import { createAudio } from './standIns/audio';
import { browserCapabilities } from './standIns/capabilities';
import { createCast } from './standIns/cast';
import { createConditions } from './standIns/conditions';
import { createFetchToFile } from './standIns/createFetchToFile';
import { createDiscovery } from './standIns/discovery';
import { openFiles } from './standIns/files';
import { createNetwork } from './standIns/network';
import { createNotifications } from './standIns/notifications';
import { createKeyValue, createSecrets } from './standIns/storage';
import { VideoView } from './standIns/VideoView';

const STILL_HAPTICS = { select() {}, impact() {}, success() {}, error() {} };

/** A browser's stand-in for each part of the phone (see docs/platform.md). */
export async function createPreviewPlatform({ serverUrl }) {
  const conditions = createConditions();
  const files = await openFiles(conditions);
  const fetchToFile = createFetchToFile({
    openForWriting: files.openForWriting,
    fetch,
  });
  const audio = createAudio();
  const cast = createCast();
  const notifications = createNotifications(conditions);
  const links = createEmitter();
  // A page can't tell whether a screen reader is on, so it has to be told.
  const screenReader = createStore(false);

  window.porchlightPreview = {
    set: conditions.change,
    setScreenReader: screenReader.set,
    openLink: links.emit,
    alerts: notifications.alerts,
    audio: audio.describe,
    cast: cast.describe,
    filePaths: files.paths,
  };

  return {
    os: 'android',
    deviceName: 'Browser preview',
    randomBytes: count => crypto.getRandomValues(new Uint8Array(count)),
    // Stands for a visit to Settings in which the viewer allows everything.
    openSystemSettings: async () =>
      conditions.change({ localNetwork: 'granted', notifications: 'granted' }),
    keyValue: createKeyValue('value:'),
    secrets: createSecrets(),
    network: createNetwork(conditions),
    discovery: createDiscovery({ serverUrl, conditions }),
    video: {
      View: VideoView,
      AirPlayButton: null,
      capabilities: async () => browserCapabilities(),
    },
    audio,
    cast,
    files,
    transfers: createTransfers({ files, fetchToFile }),
    notifications,
    haptics: STILL_HAPTICS,
    keepScreenOn: () => () => {},
    onBackButton: () => () => {},
    screenReader,
    links: {
      initial: async () => new URLSearchParams(location.search).get('link'),
      subscribe: links.subscribe,
    },
  };
}
