import { Linking, Platform } from 'react-native';
import { AirPlayButton } from './AirPlayButton';
import { createAudio } from './audio';
import { onBackButton } from './backButton';
import { createCast } from './cast';
import { createTransfers } from './createTransfers';
import { discovery } from './discovery';
import { fetchToFile } from './fetchToFile';
import { files, keepOutOfBackups } from './files';
import { haptics } from './haptics';
import { keepScreenOn } from './keepScreenOn';
import { createKeyValue } from './keyValue';
import { links } from './links';
import { createNetwork } from './network';
import { createNotifications } from './notifications';
import { randomBytes } from './randomBytes';
import { createScreenReader } from './screenReader';
import { secrets } from './secrets';
import { videoCapabilities } from './videoCapabilities';
import { VideoView } from './VideoView';

/** The real phone (see docs/platform.md). Call it once, as the app starts. */
export function createPhonePlatform() {
  keepOutOfBackups();
  return {
    os: Platform.OS,
    deviceName: Platform.select({
      android: Platform.constants.Model,
      ios: Platform.isPad ? 'iPad' : 'iPhone',
    }),
    randomBytes,
    openSystemSettings: () => Linking.openSettings(),
    keyValue: createKeyValue(),
    secrets,
    network: createNetwork(),
    discovery,
    video: { View: VideoView, AirPlayButton, capabilities: videoCapabilities },
    audio: createAudio(),
    cast: createCast(),
    files,
    transfers: createTransfers({ files, fetchToFile }),
    notifications: createNotifications(),
    haptics,
    keepScreenOn,
    onBackButton,
    screenReader: createScreenReader(),
    links,
  };
}
