import Hls from 'hls.js';

/**
 * Loads a file or an HLS stream into a media element, and returns the function
 * that unloads it. `onError` gets `{ kind, detail }`.
 */
export function attachSource(element, source, onError) {
  const detach = (source.isHls ? attachHls : attachFile)(
    element,
    source,
    onError,
  );
  return () => {
    detach();
    element.removeAttribute('src');
    element.load();
  };
}

function attachHls(element, { url, startSec }, onError) {
  const hls = new Hls({ startPosition: startSec || -1 });
  hls.on(Hls.Events.ERROR, (_, { fatal, type, details }) => {
    if (fatal) {
      const kind = type === Hls.ErrorTypes.NETWORK_ERROR ? 'network' : 'format';
      onError({ kind, detail: details });
    }
  });
  hls.loadSource(url);
  hls.attachMedia(element);
  return () => hls.destroy();
}

function attachFile(element, { url, startSec = 0 }, onError) {
  const attachment = new AbortController();
  const { signal } = attachment;

  // A browser gives one code to a file it can't read and one it can't reach.
  async function reportError() {
    const { code, message } = element.error;
    const isReachable = await fetch(url, {
      headers: { Range: 'bytes=0-0' },
      signal,
    }).then(
      response => response.ok,
      () => false,
    );
    if (!signal.aborted) {
      const isFormat = isReachable && code !== MediaError.MEDIA_ERR_NETWORK;
      onError({ kind: isFormat ? 'format' : 'network', detail: message });
    }
  }

  element.addEventListener('error', reportError, { signal });
  element.src = url;
  element.currentTime = startSec;
  return () => attachment.abort();
}

/** Plays, silently if the browser allows no sound before the first tap. */
export function playElement(element) {
  element.play().catch(error => {
    if (error.name === 'NotAllowedError' && !element.muted) {
      element.muted = true;
      playElement(element);
    }
  });
}

export const durationOf = element =>
  Number.isFinite(element.duration) ? element.duration : 0;
