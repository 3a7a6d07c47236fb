import { mediaOf } from './mediaOf';
import { openStream } from './openStream';
import { NO_PROGRAMME } from './playerState';
import { streamRequest } from './streamRequest';
import { recallTracks } from './trackMemory';

/** Opens and closes a player's streams. Only the latest `open` counts. */
export function createStreams({ platform, profileValues, state, playhead }) {
  let attempt = new AbortController();
  let findProgramme = null;

  function close() {
    const { source, stream } = state.get();
    attempt.abort();
    if (stream) {
      source.close?.(stream);
    }
  }

  function setProgramme(find, { stillUrl = null, isPrepared = false }) {
    close();
    findProgramme = find;
    state.update({ ...NO_PROGRAMME, stillUrl, isPrepared });
  }

  /** Unloads the picture. Trying again then looks for the programme afresh. */
  function dropProgramme() {
    setProgramme(findProgramme, {});
    state.update({ media: null, isPictureInPicture: false, isAirPlay: false });
  }

  function begin({ item, source, startSec }) {
    const trackChoices = recallTracks(profileValues, item);
    playhead.moveTo(startSec);
    state.update({ item, source, trackChoices });
  }

  // The playhead can be past the end: saved progress may come from a longer
  // version, and a live stream has no length. Such a video starts at 0.
  function startSecIn({ durationSec }) {
    const { positionSec } = playhead.get();
    const isPastEnd = positionSec >= durationSec && !state.get().hasStarted;
    return isPastEnd ? 0 : Math.min(positionSec, durationSec);
  }

  /** Sets `media`, which Picture.jsx hands to the phone's video view to fetch. */
  function show({ stream, subtitle }) {
    const { item, source, quality, media: earlier } = state.get();
    const startSec = stream.quickStartSec ?? startSecIn(stream);
    const media = mediaOf({ item, stream }, source.addressOf, startSec);
    // The view loads an address only once, so trying it again takes a new view.
    const needsNewView = earlier?.url === media.url;
    const viewNo = (earlier?.viewNo ?? 0) + (needsNewView ? 1 : 0);
    const isBlocked = quality === 'original' && stream.originalBlockedBy;
    close();
    playhead.moveTo(startSec);
    state.update({
      phase: 'loading',
      stream,
      subtitle,
      media: { ...media, viewNo },
      quality: isBlocked ? 'auto' : quality,
    });
  }

  async function openUnlessAborted(signal) {
    // Only the first stream of a programme has to look it up.
    if (!state.get().source) {
      const programme = await findProgramme({ signal });
      if (signal.aborted) {
        return;
      }
      if (!programme.source) {
        state.update({ phase: 'idle', item: programme.item });
        return;
      }
      begin(programme);
    }
    const { source, trackChoices } = state.get();
    const { positionSec } = playhead.get();
    const request = await streamRequest(platform, state.get(), positionSec);
    const opened = await openStream(source, request, trackChoices);
    if (signal.aborted || state.get().phase === 'ended') {
      source.close?.(opened.stream);
    } else {
      show(opened);
    }
  }

  /**
   * Opens a stream at the playhead, in the chosen quality and tracks. The old
   * stream plays until the new one is ready.
   */
  async function open() {
    attempt.abort();
    attempt = new AbortController();
    const { signal } = attempt;
    try {
      await openUnlessAborted(signal);
    } catch (error) {
      if (!signal.aborted) {
        throw error;
      }
    }
  }

  return { setProgramme, dropProgramme, open, close };
}
