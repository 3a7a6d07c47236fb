import { fetchItem } from '../../api/items';
import { pictureUrlOf } from '../../lib/itemPicture';
import { resumeSecOf } from '../../lib/resume';
import { createPlayer } from './createPlayer';
import { createUpNext } from './createUpNext';
import { reportProgress } from './reportProgress';
import { serverSource } from './serverSource';

/** The one place that decides where a library item is played from. */
async function findProgramme(
  services,
  { itemId, startSec, versionId },
  options,
) {
  // Asked afresh, since the viewer may have watched on from another phone.
  const item = await fetchItem(services.client, itemId, options);
  return {
    item,
    source: serverSource(services, itemId, versionId),
    startSec:
      startSec ?? resumeSecOf(item, services.progress.queuedFor(itemId)),
  };
}

/**
 * Starts `{ itemId, startSec?, versionId?, stillUrl? }` with its progress saved
 * and the next episode to follow. Gives a viewing for `services.video.show`.
 */
export function watchItem(services, wanted) {
  const player = createPlayer(services);
  let { itemId } = wanted;

  function play(choice) {
    ({ itemId } = choice);
    return player.load(
      options => findProgramme(services, choice, options),
      choice,
    );
  }

  reportProgress(services, player);
  const upNext = createUpNext(services, player, next =>
    play({
      itemId: next.id,
      stillUrl: pictureUrlOf(next, 'still'),
      isPrepared: true,
    }),
  );
  play(wanted);

  return {
    player,
    upNext,
    route: () => ({ name: 'Player', params: { itemId } }),
  };
}
