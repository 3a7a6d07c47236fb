import { extensionOf } from '../reading/paths';

// Lossy music stops at about 320 kbit/s, so a denser .m4a is Apple Lossless.
export const LOSSLESS_FROM_BITS_PER_SEC = 420_000;

const FORMATS = {
  mp3: { container: 'mp3', codecs: ['mp3'] },
  flac: { container: 'flac', codecs: ['flac'] },
  m4a: { container: 'mp4', codecs: ['aac', 'alac'] },
  m4b: { container: 'mp4', codecs: ['aac'] },
  aac: { container: 'aac', codecs: ['aac'] },
  ogg: { container: 'ogg', codecs: ['vorbis', 'opus'] },
  oga: { container: 'ogg', codecs: ['vorbis', 'opus', 'flac'] },
  opus: { container: 'ogg', codecs: ['opus'] },
  wav: { container: 'wav', codecs: ['pcm_s16le', 'pcm_s24le'] },
  aif: { container: 'aiff', codecs: ['pcm_s16be', 'pcm_s24be'] },
  aiff: { container: 'aiff', codecs: ['pcm_s16be', 'pcm_s24be'] },
};
const DENSE_M4A = { container: 'mp4', codecs: ['alac', 'aac'] };

/** `{ container, codecs }`, likeliest codec first: by its probe, or else by its name. */
function likelyFormatOf(file) {
  if (file.codec) {
    return { container: file.container, codecs: [file.codec] };
  }
  const extension = extensionOf(file.path);
  const isDense =
    (file.size * 8) / file.durationSec >= LOSSLESS_FROM_BITS_PER_SEC;
  return extension === 'm4a' && isDense ? DENSE_M4A : FORMATS[extension];
}

/**
 * The device's `{ containers, audio }` that will most likely play a file as it
 * is. Null where the file will have to be converted.
 */
export function likelySupportFor(file, device) {
  const format = likelyFormatOf(file);
  const isPlayable = codec => device.audio.includes(codec);
  return device.containers.includes(format?.container) &&
    isPlayable(format.codecs[0])
    ? {
        containers: [format.container],
        audio: format.codecs.filter(isPlayable),
      }
    : null;
}
