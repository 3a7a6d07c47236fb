import axios from 'axios';
import { createDownloads } from './downloads/createDownloads';
import { createMusic } from './playback/audio/createMusic';
import { createSoundFocus } from './playback/createSoundFocus';
import { createStarts } from './playback/video/createStarts';
import { createVideo } from './playback/video/createVideo';
import { createPlaylists } from './playlists/createPlaylists';
import { createConnection } from './session/createConnection';
import { createIdleLock } from './session/createIdleLock';
import { createSession } from './session/createSession';
import { keepInTouch } from './session/keepInTouch';
import { releaseLeftProfiles } from './session/releaseLeftProfiles';
import { createFavoriteQueue } from './storage/createFavoriteQueue';
import { createProfileValues } from './storage/createProfileValues';
import { createProgressQueue } from './storage/createProgressQueue';
import { createSettings } from './storage/createSettings';
import { createStorage } from './storage/createStorage';
import { createViews } from './storage/createViews';

/**
 * Builds everything that outlives a screen. It needs no React, so the
 * background audio service uses the same parts as the app.
 */
export function createServices(platform, { http = axios.create() } = {}) {
  const storage = createStorage(platform.keyValue);
  const session = createSession({ storage, secrets: platform.secrets });
  const connection = createConnection({ platform, session, http });
  const { client, profiles, transport } = connection;

  const services = {
    platform,
    storage,
    session,
    ...connection,
    idleLock: createIdleLock({
      storage,
      session,
      closeProfile: profiles.close,
    }),
    settings: createSettings(storage),
    profileValues: createProfileValues({ storage, session }),
    views: createViews({ storage, session }),
    progress: createProgressQueue({ storage, session, client }),
    soundFocus: createSoundFocus(),
    starts: createStarts({ client, session, transport }),
    video: createVideo({ platform, session }),
  };
  services.favorites = createFavoriteQueue(services);
  services.downloads = createDownloads(services);
  services.music = createMusic(services);
  services.playlists = createPlaylists(services);
  const stopKeepingInTouch = keepInTouch(services);
  const stopReleasing = releaseLeftProfiles(services);

  /** Ends every timer and subscription. */
  function stop() {
    stopReleasing();
    services.video.stop();
    services.music.stop();
    services.downloads.stop();
    stopKeepingInTouch();
    transport.stop();
    services.idleLock.stop();
    services.progress.stop();
  }

  return { ...services, stop };
}
