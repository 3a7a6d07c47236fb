import axios from 'axios';
import { createDownloads } from './downloads/createDownloads';
import { createMusic } from './playback/audio/createMusic';
import { createSoundFocus } from './playback/createSoundFocus';
import { createPlaybackPreparer } from './playback/video/createPlaybackPreparer';
import { createPlayer } from './playback/video/createPlayer';
import { createProgrammeFinder } from './playback/video/createProgrammeFinder';
import { createServerSources } from './playback/video/createServerSources';
import { createVideo } from './playback/video/createVideo';
import { createPlaylists } from './playlists/createPlaylists';
import { createConnection } from './session/createConnection';
import { createIdleLock } from './session/createIdleLock';
import { createLimitsCheck } from './session/createLimitsCheck';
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
 * Builds everything that outlives a screen, each part from those above it. It
 * needs no React, so the background audio service uses the same parts as the app.
 */
export function createServices(platform, { http = axios.create() } = {}) {
  // The server, and who is using it.
  const storage = createStorage(platform.keyValue);
  const session = createSession({ storage, secrets: platform.secrets });
  const { transport, client, limitsStamp, pairing, profiles } =
    createConnection({ platform, session, http });
  const idleLock = createIdleLock({
    storage,
    session,
    closeProfile: profiles.close,
  });

  // What the phone stores.
  const settings = createSettings(storage);
  const profileValues = createProfileValues({ storage, session });
  const views = createViews({ storage, session });
  const progress = createProgressQueue({ storage, session, client });
  const favorites = createFavoriteQueue({ session, client, profileValues });
  const downloads = createDownloads({
    platform,
    storage,
    session,
    transport,
    client,
    settings,
    profileValues,
    progress,
  });

  // The players.
  const soundFocus = createSoundFocus();
  const video = createVideo({ platform, session });
  const newVideoPlayer = () =>
    createPlayer({
      platform,
      session,
      transport,
      settings,
      profileValues,
      idleLock,
      soundFocus,
    });
  const serverSourceOf = createServerSources({ session, transport, client });
  const findProgramme = createProgrammeFinder({
    platform,
    client,
    views,
    progress,
    downloads,
    serverSourceOf,
  });
  const preparePlayback = createPlaybackPreparer({
    platform,
    transport,
    settings,
    profileValues,
    progress,
    downloads,
    serverSourceOf,
  });
  const music = createMusic({
    platform,
    storage,
    session,
    transport,
    client,
    progress,
    downloads,
    idleLock,
    soundFocus,
  });
  const playlists = createPlaylists({ session, client, views, music, video });

  // Work that goes on in the background.
  const checkLimits = createLimitsCheck({
    session,
    profiles,
    downloads,
    views,
    music,
    video,
  });
  const stopKeepingInTouch = keepInTouch({
    platform,
    session,
    transport,
    pairing,
    limitsStamp,
    idleLock,
    views,
    progress,
    favorites,
    checkLimits,
  });
  const stopReleasing = releaseLeftProfiles({
    session,
    transport,
    downloads,
    profiles,
  });

  /** Ends every timer and subscription. */
  function stop() {
    stopReleasing();
    video.stop();
    music.stop();
    downloads.stop();
    stopKeepingInTouch();
    transport.stop();
    idleLock.stop();
    progress.stop();
  }

  return {
    platform,
    storage,
    session,
    transport,
    client,
    pairing,
    profiles,
    idleLock,
    settings,
    profileValues,
    views,
    progress,
    favorites,
    downloads,
    soundFocus,
    video,
    newVideoPlayer,
    serverSourceOf,
    findProgramme,
    preparePlayback,
    music,
    playlists,
    stop,
  };
}
