import { readPlainAudioTags } from '../headers/audioTags';
import { withFile } from '../headers/openFile';
import { readAudioHeader } from '../headers/readAudioHeader';
import { readPhotoHeader } from '../headers/readPhotoHeader';
import { readVideoHeader } from '../headers/readVideoHeader';
import { readVideoTags } from '../headers/videoTags';
import { loadNfo } from '../nfo/loadNfo';

// Opening an online-only file would download it, so its header counts as blank.

export const videoHeaderOf = async ({ open, file }) =>
  file.isOnlineOnly
    ? { tags: readVideoTags({}) }
    : withFile(open, file, readVideoHeader);

export const photoHeaderOf = async ({ open, file }) =>
  file.isOnlineOnly ? {} : withFile(open, file, readPhotoHeader);

export const audioHeaderOf = async ({ open, file }, options) =>
  file.isOnlineOnly
    ? { tags: readPlainAudioTags({}) }
    : withFile(open, file, opened => readAudioHeader(opened, options));

export const nfoIn = (files, rootName, reading) =>
  files.length > 0 ? loadNfo(files, rootName, reading) : {};
