import { AppState } from 'react-native';
import { playsAsVideo } from '../../contract/kinds';
import { inRandomOrder } from '../playback/audio/queue';

// What is live never ends, so it is passed over unless it is the entry tapped.
const isRecorded = item => !item.isLive;

/** Where the songs round `index` start and end, with no video between them. */
function songsAround(items, index) {
  const videos = items.map(playsAsVideo);
  const nextVideo = videos.indexOf(true, index);
  return {
    start: videos.lastIndexOf(true, index) + 1,
    end: nextVideo === -1 ? items.length : nextVideo,
  };
}

/**
 * Plays a playlist of any mix of kinds. Each run of songs becomes the music's
 * queue, and videos go to the Player, which asks here what follows.
 */
export function createPlaythrough({ session, music, video }) {
  let playing = null;

  session.onReset(() => {
    playing = null;
  });

  function playSongs(list, index) {
    const { start, end } = songsAround(list.items, index);
    music.play(list.items.slice(start, end), {
      index: index - start,
      sourceName: list.name,
      onFinished: end < list.items.length ? () => playOn(list, end) : undefined,
    });
  }

  function playAt(list, index) {
    if (playsAsVideo(list.items[index])) {
      playing = { list, index };
      list.playerScreen.open(list.items[index]);
    } else {
      playSongs(list, index);
    }
  }

  // A video can't start while the app is in the background, so it is skipped
  // there.
  function playOn(list, from) {
    const isAway = AppState.currentState === 'background';
    const index = list.items.findIndex(
      (item, at) => at >= from && !(isAway && playsAsVideo(item)),
    );
    if (index !== -1) {
      playAt(list, index);
    }
  }

  function play(list, index) {
    if (isRecorded(list.items[index])) {
      const earlier = list.items.slice(0, index).filter(isRecorded);
      playAt({ ...list, items: list.items.filter(isRecorded) }, earlier.length);
    } else {
      list.playAlone(list.items[index]);
    }
  }

  function shuffle(list) {
    const items = list.items.filter(isRecorded);
    if (items.length === 0) {
      list.playAlone(inRandomOrder(list.items)[0]);
    } else if (items.some(playsAsVideo)) {
      playAt({ ...list, items: inRandomOrder(items) }, 0);
    } else {
      music.play(items, { shuffle: true, sourceName: list.name });
    }
  }

  return {
    /** `list` is `{ name, items, playAlone(item), playerScreen: { open(item), close() } }`. */
    play,
    shuffle,

    /** What follows the video that is playing, or null. */
    upcoming: () => playing?.list.items[playing.index + 1] ?? null,

    /** Moves on from a video: to the next through `playVideo`, or back to the music. */
    advance(playVideo) {
      const { list } = playing;
      const index = playing.index + 1;
      playing = { list, index };
      if (playsAsVideo(list.items[index])) {
        playVideo(list.items[index]);
      } else {
        video.stop();
        list.playerScreen.close();
        playSongs(list, index);
      }
    },
  };
}
