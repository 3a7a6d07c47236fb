import { withFile } from '../headers/openFile';

// Each reader loads when it is first needed. Together their libraries take longer
// to load than a thousand files take to read, and a source needs few of them.

export const videoHeaderOf = ({ open, file }) =>
  withFile(open, file, require('../headers/readVideoHeader').readVideoHeader);

export const photoHeaderOf = ({ open, file }) =>
  withFile(open, file, require('../headers/readPhotoHeader').readPhotoHeader);

export const audioHeaderOf = ({ open, file }, options) =>
  withFile(open, file, opened =>
    require('../headers/readAudioHeader').readAudioHeader(opened, options),
  );

export const nfoIn = (files, rootName, reading) =>
  files.length > 0
    ? require('../nfo/loadNfo').loadNfo(files, rootName, reading)
    : {};
