import { withFile } from '../headers/openFile';

// Each reader loads when it is first needed. Together their libraries take longer
// to load than a thousand files take to read, and a source needs few of them.

// Opening an online-only file would download it, so its header counts as blank.

export const videoHeaderOf = async ({ open, file }) =>
  file.isOnlineOnly
    ? { tags: require('../headers/videoTags').readVideoTags({}) }
    : withFile(
        open,
        file,
        require('../headers/readVideoHeader').readVideoHeader,
      );

export const photoHeaderOf = async ({ open, file }) =>
  file.isOnlineOnly
    ? {}
    : withFile(
        open,
        file,
        require('../headers/readPhotoHeader').readPhotoHeader,
      );

export const audioHeaderOf = async ({ open, file }, options) =>
  file.isOnlineOnly
    ? { tags: require('../headers/audioTags').readPlainAudioTags({}) }
    : withFile(open, file, opened =>
        require('../headers/readAudioHeader').readAudioHeader(opened, options),
      );

export const nfoIn = (files, rootName, reading) =>
  files.length > 0
    ? require('../nfo/loadNfo').loadNfo(files, rootName, reading)
    : {};
