import { watchItem } from '../../src/playback/video/watchItem';
import { createTestServices } from './createTestServices';

export const subtitleTrack = (id, lang, name, fields) => ({
  id,
  lang,
  name,
  external: false,
  isForced: false,
  isSdh: false,
  isPicture: false,
  cues: [{ startSec: 10, endSec: 14, text: `A line in ${name}` }],
  ...fields,
});

/** Lets every request that is under way finish. Needs Jest's fake timers. */
export const settle = (elapsedMs = 0) =>
  jest.advanceTimersByTimeAsync(elapsedMs);

/**
 * Test services, with `itemNamed(title)` and `watch(title, wanted)`. `watch`
 * plays an item with no screen, up to its first frame, and gives its viewing.
 */
export async function createWatchingPhone(options) {
  const phone = await createTestServices(options);
  const itemNamed = title =>
    phone.server.state.items.find(item => item.title === title);

  async function watch(title, wanted) {
    const viewing = watchItem(phone.services, {
      itemId: itemNamed(title).id,
      ...wanted,
    });
    const { player } = viewing;
    const leave = phone.services.video.show(viewing);
    player.viewRef.current = phone.platform.video.controls;

    async function showPicture() {
      await settle();
      player.events.onFirstFrame();
    }

    /** Plays on to a position, as a player reports it. */
    async function playTo(toSec) {
      const { positionSec: fromSec } = player.playhead.get();
      for (let positionSec = fromSec + 1; positionSec <= toSec; positionSec++) {
        player.events.onProgress({ positionSec });
      }
      await settle();
    }

    await showPicture();
    return { ...viewing, now: player.state.get, showPicture, playTo, leave };
  }

  const bodiesOf = route =>
    phone.server.requestsTo(route).map(({ body }) => body);
  const lastRequest = () => bodiesOf('POST /playback/:id').pop();
  return { ...phone, itemNamed, watch, bodiesOf, lastRequest };
}
