import { resumeSecOf } from '../../lib/resume';
import { isOnPhone } from './downloadedSource';
import { firstQualities, streamRequest } from './streamRequest';
import { recallTracks } from './trackMemory';

/**
 * Returns `preparePlayback(item, options)`, which has the server make the first
 * seconds of a video ready, just as Play will ask for them. It never rejects.
 * A player that is already open passes its own `qualities`, and a channel's
 * says which `neighbour` the video is on.
 */
export function createPlaybackPreparer({
  platform,
  transport,
  settings,
  profileValues,
  progress,
  downloads,
  serverSourceOf,
}) {
  return async function preparePlayback(item, options = {}) {
    const {
      startSec = resumeSecOf(progress.withUnsent(item)),
      versionId,
      neighbour,
      qualities = firstQualities({ settings, transport }),
    } = options;
    const state = {
      ...qualities,
      trackChoices: recallTracks(profileValues, item),
      isCasting: platform.cast.current().connection === 'connected',
    };
    if (isOnPhone(downloads, item.id, versionId) && !state.isCasting) {
      return;
    }
    const request = await streamRequest(platform, state, startSec);
    await serverSourceOf(item.id, versionId).prepare(request, neighbour);
  };
}
