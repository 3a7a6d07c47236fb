import { aboutKind } from '../../../contract/kinds';
import { fetchTrackAddresses } from '../../api/music';
import { startPlayback } from '../../api/playback';

// Addresses last 24 hours. Half of that leaves time for the longest track.
const RENEW_AFTER_MS = 12 * 60 * 60_000;

function isRecording(item) {
  const { media, isStation } = aboutKind(item.kind);
  return media === 'audio' && !isStation;
}

/** The one part of the audio player that knows where an item's sound comes from. */
export function createAddresses({ platform, client, session, downloads }) {
  const known = new Map();
  session.onReset(() => known.clear());

  const isFresh = ({ id }) => Date.now() - known.get(id)?.atMs < RENEW_AFTER_MS;

  /**
   * Stores the `[{ itemId, url }]` that `ask(device)` resolves to, unless the
   * profile has changed meanwhile.
   */
  async function fetchAndStore(ask) {
    const owner = session.owner();
    const found = await ask(await platform.video.capabilities());
    if (session.isOpenFor(owner)) {
      const atMs = Date.now();
      found.forEach(({ itemId, url }) => known.set(itemId, { url, atMs }));
    }
  }

  /** Has the server look at this one item. Rejects with the reason if it can't play. */
  const renew = item =>
    fetchAndStore(async device => {
      const { url } = await startPlayback(client, item.id, { device });
      return [{ itemId: item.id, url }];
    });

  const renewTracks = tracks =>
    fetchAndStore(async device => {
      const itemIds = tracks.map(track => track.id);
      return (await fetchTrackAddresses(client, { itemIds, device })).addresses;
    });

  return {
    renew,

    /** Fetches the addresses that are missing or old. */
    async gather(items) {
      const due = items.filter(
        item => !isFresh(item) && !downloads.mediaUrlOf(item.id),
      );
      const tracks = due.filter(isRecording);
      if (tracks.length > 0) {
        await renewTracks(tracks);
      }
      const asked = due.filter(item => !isRecording(item)).map(renew);
      // If one item is refused, the others' addresses must still arrive before
      // this rejects.
      await Promise.allSettled(asked);
      await Promise.all(asked);
    },

    /** Its download, or else its address by the route in use, if it has one yet. */
    urlOf: item =>
      downloads.mediaUrlOf(item.id) ??
      client.addressOf(known.get(item.id)?.url),

    /** Whether the server has said that this profile can no longer play it. */
    isGone: item => known.get(item.id)?.url === null && isFresh(item),

    /** Has the next `gather` ask for an item again. */
    forget: item => known.delete(item.id),
  };
}
