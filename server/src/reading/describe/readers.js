// The libraries behind these readers are slow to load and large in memory, and
// most processes meet one kind of file or none, so each is loaded on first use.
import { withFile } from '../headers/openFile';
import { readVideoTags } from '../headers/videoTags';

// Opening an online-only file would download it, so its header counts as blank.

export async function videoHeaderOf({ open, file }) {
  const { readVideoHeader } = await import('../headers/readVideoHeader');
  return file.isOnlineOnly
    ? { tags: readVideoTags({}) }
    : withFile(open, file, readVideoHeader);
}

export async function photoHeaderOf({ open, file }) {
  const { readPhotoHeader } = await import('../headers/readPhotoHeader');
  return file.isOnlineOnly ? {} : withFile(open, file, readPhotoHeader);
}

export async function audioHeaderOf({ open, file }, options) {
  const audio = await import('../headers/readAudioHeader');
  return file.isOnlineOnly
    ? audio.blankAudioHeader()
    : withFile(open, file, opened => audio.readAudioHeader(opened, options));
}

export async function clipHeaderOf(input) {
  const { readClipHeader } = await import('../clips/readClipHeader');
  return readClipHeader(input);
}

export async function nfoIn(files, rootName, input) {
  if (files.length === 0) {
    return {};
  }
  const { loadNfo } = await import('../nfo/loadNfo');
  return loadNfo(files, rootName, input);
}
