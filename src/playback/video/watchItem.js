import { fetchItem } from '../../api/items';
import { pictureUrlOf } from '../../lib/itemPicture';
import { resumeSecOf } from '../../lib/resume';
import { createPlayer } from './createPlayer';
import { createUpNext } from './createUpNext';
import {
  downloadedItem,
  downloadedSource,
  isOnPhone,
} from './downloadedProgramme';
import { reportProgress } from './reportProgress';
import { serverSource } from './serverSource';

/** The one place that decides where a library item is played from. */
async function findProgramme(
  services,
  { itemId, startSec, versionId, isInPlaylist },
  options,
) {
  const isDownloaded = isOnPhone(services, itemId, versionId);
  const server = serverSource(services, itemId, versionId);
  // An older answer won't do, since the viewer may have watched on from another phone.
  const item = await (isDownloaded
    ? downloadedItem(services, itemId, options)
    : services.views.readFresh(`item:${itemId}`) ??
      fetchItem(services.client, itemId, options));
  return {
    item: isInPlaylist
      ? { ...item, next: services.playlists.playthrough.upcoming() }
      : item,
    source: isDownloaded ? downloadedSource(services, itemId, server) : server,
    startSec: startSec ?? resumeSecOf(services.progress.withUnsent(item)),
  };
}

/**
 * Starts `{ itemId, startSec?, versionId?, stillUrl?, isInPlaylist? }` with its
 * progress saved, and the playlist's next entry or else the next episode to
 * follow. Gives a viewing for `services.video.show`.
 */
export function watchItem(services, wanted) {
  const player = createPlayer(services);
  const { isInPlaylist } = wanted;
  let { itemId } = wanted;

  function play(choice) {
    ({ itemId } = choice);
    return player.load(
      options => findProgramme(services, choice, options),
      choice,
    );
  }

  const rollOn = next =>
    play({
      itemId: next.id,
      stillUrl: pictureUrlOf(next, 'still'),
      isPrepared: true,
      isInPlaylist,
    });

  reportProgress(services, player);
  const upNext = createUpNext(services, player, next =>
    isInPlaylist
      ? services.playlists.playthrough.advance(rollOn)
      : rollOn(next),
  );
  play(wanted);

  return {
    player,
    upNext,
    route: () => ({ name: 'Player', params: { itemId, isInPlaylist } }),
  };
}
