import { pictureUrlOf } from '../../lib/itemPicture';
import { createUpNext } from './createUpNext';
import { reportProgress } from './reportProgress';

/**
 * Plays `wanted`, which is `{ itemId, startSec?, versionId?, stillUrl?,
 * isInPlaylist? }`, and saves its progress. The next episode follows it or, in
 * a playlist, the next entry. Returns a viewing (see createVideo.js).
 */
export function watchItem(
  {
    session,
    views,
    progress,
    playlists,
    newVideoPlayer,
    findProgramme,
    preparePlayback,
  },
  wanted,
) {
  const { playthrough } = playlists;
  const { isInPlaylist } = wanted;
  const player = newVideoPlayer();
  const { state, playhead } = player;
  let itemId;

  async function programmeOf(choice, options) {
    const programme = await findProgramme(choice, options);
    if (!isInPlaylist) {
      return programme;
    }
    const item = { ...programme.item, next: playthrough.upcoming() };
    return { ...programme, item };
  }

  function play(choice) {
    const { stillUrl, isPrepared } = choice;
    itemId = choice.itemId;
    return player.load(options => programmeOf(choice, options), {
      stillUrl,
      isPrepared,
    });
  }

  const playNext = next =>
    play({
      itemId: next.id,
      stillUrl: pictureUrlOf(next, 'still'),
      isPrepared: true,
    });

  reportProgress({ session, progress, views, state, playhead });
  const upNext = createUpNext({
    state,
    playhead,
    preparePlayback,
    playItem: isInPlaylist ? () => playthrough.advance(playNext) : playNext,
  });
  play(wanted);

  return {
    player,
    upNext,
    route: () => ({ name: 'Player', params: { itemId, isInPlaylist } }),
  };
}
