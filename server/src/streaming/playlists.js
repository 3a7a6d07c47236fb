import { codecNames } from './codecNames';
import { frameGrid, TIMESTAMP_OFFSET_SEC } from './timeline';

// Every address here is relative, since through the relay the API has a prefix.
export const MEDIA_PLAYLIST = 'media.m3u8';

const EXTENSIONS = { ts: 'ts', fmp4: 'm4s' };
const VIDEO_RANGES = { hdr10: 'PQ', hlg: 'HLG' };
const MPEGTS_TICKS_PER_SEC = 90_000;

const text = lines =>
  ['#EXTM3U', ...lines.flat().filter(Boolean), ''].join('\n');

/** A quoted attribute can hold anything but a double quote or a line break. */
const quoted = value =>
  `"${value.replace(/"/g, "'").replace(/\p{Cc}/gu, ' ')}"`;

const subtitleRendition = (track, no) =>
  [
    '#EXT-X-MEDIA:TYPE=SUBTITLES,GROUP-ID="text"',
    `NAME=${quoted(track.name)}`,
    `LANGUAGE=${quoted(track.lang ?? 'und')}`,
    `DEFAULT=NO,AUTOSELECT=NO,URI="subtitles/${no}.m3u8"`,
  ].join(',');

function pictureAttributes(probe, plan, { width, height }) {
  const { hdr, frameRate } = probe.video;
  const isCopy = plan.method === 'copy';
  const ownRange = VIDEO_RANGES[hdr] ?? (plan.keepsDolbyVision ? 'PQ' : 'SDR');
  const rate = (isCopy && frameRate) || frameGrid(probe).rate;
  return [
    `RESOLUTION=${width}x${height}`,
    `FRAME-RATE=${rate.toFixed(3)}`,
    `VIDEO-RANGE=${isCopy ? ownRange : 'SDR'}`,
  ];
}

const startTag = (timeline, startSec) =>
  startSec > 0 &&
  startSec < timeline.startOf(timeline.count) &&
  `#EXT-X-START:TIME-OFFSET=${startSec.toFixed(3)},PRECISE=YES`;

/** Tells a player what is coming. `sent` is `{ bitrate, width, height }`. */
export function masterPlaylist({ version, plan }, sent, subtitleTracks) {
  const { probe } = version.files[0];
  const attributes = [
    `BANDWIDTH=${sent.bitrate}`,
    `CODECS="${codecNames(probe, plan)}"`,
    ...(probe.video ? pictureAttributes(probe, plan, sent) : []),
    ...(subtitleTracks.length > 0 ? ['SUBTITLES="text"'] : []),
    'CLOSED-CAPTIONS=NONE',
  ];
  return text([
    subtitleTracks.map(subtitleRendition),
    `#EXT-X-STREAM-INF:${attributes.join(',')}`,
    MEDIA_PLAYLIST,
  ]);
}

const wholePlaylist = (longestSec, lines) =>
  text([
    '#EXT-X-VERSION:6',
    `#EXT-X-TARGETDURATION:${Math.ceil(longestSec)}`,
    '#EXT-X-MEDIA-SEQUENCE:0',
    '#EXT-X-PLAYLIST-TYPE:VOD',
    ...lines,
    '#EXT-X-ENDLIST',
  ]);

/** Every segment of the item, whether or not it has been made. */
export function mediaPlaylist({ timeline, plan }, startSec) {
  const { segmentFormat } = plan;
  const lengths = Array.from({ length: timeline.count }, (_, index) =>
    timeline.lengthOf(index),
  );
  const partTags = part => [
    part.no > 0 && '#EXT-X-DISCONTINUITY',
    segmentFormat === 'fmp4' && `#EXT-X-MAP:URI="headers/${part.no}.mp4"`,
  ];
  const segmentLines = (lengthSec, index) => {
    const part = timeline.partOf(index);
    return [
      ...(index === part.firstIndex ? partTags(part) : []),
      `#EXTINF:${lengthSec.toFixed(6)},`,
      `segments/${index}.${EXTENSIONS[segmentFormat]}`,
    ];
  };
  const longestSec = lengths.reduce((most, length) => Math.max(most, length));
  return wholePlaylist(longestSec, [
    startTag(timeline, startSec),
    ...lengths.map(segmentLines),
  ]);
}

/** A WebVTT file as a rendition of one segment, in step with the video. */
export function subtitlePlaylist(address, durationSec) {
  const ticks = TIMESTAMP_OFFSET_SEC * MPEGTS_TICKS_PER_SEC;
  return wholePlaylist(durationSec, [
    `#EXTINF:${durationSec.toFixed(6)},`,
    `${address}?mpegts=${ticks}`,
  ]);
}
