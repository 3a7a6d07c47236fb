import { makeItem } from '../../dev/fake/seed';
import { createFakeServer } from '../../dev/fakeServer';
import { currentItemOf } from '../../src/playback/audio/queue';
import { createTestServices } from './createTestServices';

const TURNS_TO_SETTLE = 10;

export const makeTracks = (titles, fields) =>
  titles.map(title =>
    makeItem({ kind: 'track', title, durationSec: 200, ...fields }),
  );

/** Resolves once the fake server and the fake player have answered. */
export async function settle() {
  for (let turn = 0; turn < TURNS_TO_SETTLE; turn += 1) {
    await new Promise(resolve => setTimeout(resolve));
  }
}

/** A phone that is playing `items`, with ways to see what it plays. */
export async function listenTo(items = makeTracks(['A', 'B', 'C']), options) {
  const server = createFakeServer({ items: [...items] });
  const phone = await createTestServices({ server });
  const { music } = phone.services;
  const { audio } = phone.platform;
  const notices = [];
  music.onNotice(notice => notices.push(notice));
  await music.play(items, options);

  return {
    ...phone,
    items,
    music,
    audio,
    notices,
    currentTitle: () => currentItemOf(music.state.get())?.title,
    keyOf: title =>
      music.state.get().entries.find(({ item }) => item.title === title).key,
    heldTitles: () => audio.describe().tracks.map(track => track.title),

    /** What the native player is at: `{ title, url, state, positionSec }`. */
    heard() {
      const { tracks, index, state, positionSec } = audio.describe();
      return { ...tracks[index], state, positionSec };
    },

    async finishTrack() {
      audio.finishTrack();
      await settle();
    },

    async failTrack() {
      audio.emit({ type: 'error', detail: 'Source error' });
      await settle();
    },
  };
}
