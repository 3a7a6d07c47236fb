export const PLAYLIST_TYPE = 'application/vnd.apple.mpegurl';
export const SEGMENT_TYPES = { ts: 'video/mp2t', fmp4: 'video/mp4' };

const TYPE_BY_CONTAINER = {
  aac: 'audio/aac',
  aiff: 'audio/aiff',
  avi: 'video/x-msvideo',
  flac: 'audio/flac',
  mkv: 'video/x-matroska',
  mp3: 'audio/mpeg',
  mp4: 'video/mp4',
  ogg: 'video/ogg',
  ts: 'video/mp2t',
  wav: 'audio/wav',
  webm: 'video/webm',
};

/** A file's type by what is in it, since its name can be wrong. */
export function mediaTypeOf({ container, video }) {
  const type = TYPE_BY_CONTAINER[container] ?? 'application/octet-stream';
  return video ? type : type.replace('video/', 'audio/');
}
