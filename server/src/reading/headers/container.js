import {
  ADTS,
  CustomSource,
  FLAC,
  Input,
  Logging,
  LogLevel,
  MATROSKA,
  MP3,
  MP4,
  OGG,
  QTFF,
  WEBM,
} from 'mediabunny';

export const MOVIE_FORMATS = [MP4, QTFF];
export const VIDEO_FORMATS = [...MOVIE_FORMATS, MATROSKA, WEBM];
const AUDIO_FORMATS = [...VIDEO_FORMATS, OGG, FLAC, MP3, ADTS];

// Far above the index of the longest film, and far below the memory there is.
const MAX_HEADER_BYTES = 128 * 1024 * 1024;

// It prints each unknown codec and damaged header, which the scan deals with.
Logging.level = LogLevel.Silent;

/** Runs `work` on the file as a mediabunny Input. Null where it can't be read. */
export async function withContainer(file, formats, work) {
  const source = new CustomSource({
    getSize: () => file.size,
    read(start, end) {
      if (end - start > MAX_HEADER_BYTES) {
        throw new Error('The header is too large');
      }
      return file.read(start, end - start);
    },
  });
  const input = new Input({ source, formats });
  try {
    return await work(input);
  } catch {
    return null;
  } finally {
    input.dispose();
  }
}

/** The length of a sound whose header states none, from its last packet. */
export const measureSound = file =>
  withContainer(file, AUDIO_FORMATS, input => input.computeDuration());
