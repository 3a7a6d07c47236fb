import { isUtf8 } from 'node:buffer';
import { splitLabels } from '../genres';
import { cleanLine, distinctNames, yearIn } from '../text';
import { tagReader } from './videoTags';

const MAX_POSITION = 9999;
const PLACEHOLDER = /^[[<]?unknown(?: (?:artist|album|genre)\b.*)?[\]>]?$/i;
const ARTIST_TAG = /^(?:TPE1|TP1|ARTIST|©ART|IART|Author)$/i;
const ALBUM_ARTIST_TAG =
  /^(?:TPE2|TP2|ALBUM[ _]?ARTIST|aART|WM\/AlbumArtist)$/i;

const isStated = name => name && !PLACEHOLDER.test(name);

/** WAV and old ID3 tags are read as Latin-1, though most now hold UTF-8. */
function asWritten(text) {
  const bytes =
    /^[^\u0100-\uffff]+$/.test(text ?? '') && Buffer.from(text, 'latin1');
  return bytes && isUtf8(bytes) ? bytes.toString() : text;
}

const position = number =>
  Number.isInteger(number) && number > 0 && number <= MAX_POSITION
    ? number
    : null;

/**
 * A credit's values as they were written. music-metadata splits those of old ID3
 * tags at every slash, "AC/DC" included, so they are put together again.
 */
function creditsIn(native, tagName, first) {
  for (const [format, tags] of Object.entries(native)) {
    const values = tags
      .filter(({ id }) => tagName.test(id))
      .map(({ value }) => value);
    if (values.length > 0 && (!first || values[0] === first)) {
      return /^ID3v2\.[23]$/.test(format) ? [values.join('/')] : values;
    }
  }
  return [first];
}

/** What music-metadata found, as `describeTrack` takes it. */
export function readAudioTags({ common, native }) {
  const credits = (tagName, first) =>
    distinctNames(creditsIn(native, tagName, first).map(asWritten)).filter(
      isStated,
    );
  const listsArtists = Object.values(native).some(tags =>
    tags.some(({ id }) => /(?:^|:)artists$/i.test(id)),
  );
  return {
    title: cleanLine(asWritten(common.title)),
    album: isStated(common.album) ? cleanLine(asWritten(common.album)) : null,
    credits: credits(ARTIST_TAG, common.artist),
    albumCredits: credits(ALBUM_ARTIST_TAG, common.albumartist),
    listedArtists: listsArtists ? credits(/(?:^|:)artists$/i) : [],
    slashMayDivide: 'ID3v2.3' in native || 'ID3v2.2' in native,
    isCompilation: Boolean(common.compilation),
    composers: distinctNames(common.composer ?? []),
    year: yearIn(common.year ?? common.date ?? common.originalyear),
    genres: splitLabels((common.genre ?? []).map(asWritten)).filter(isStated),
    moods: splitLabels([common.mood ?? []].flat()),
    discNo: position(common.disk.no),
    trackNo: position(common.track.no),
  };
}

/** The same, from the tags that ffprobe reports. */
export function readPlainAudioTags(rawTags) {
  const tag = tagReader(rawTags);
  const common = {
    title: tag('title'),
    album: tag('album'),
    artist: tag('artist'),
    albumartist: tag('album_artist'),
    date: tag('date'),
    genre: [tag('genre') ?? ''],
    disk: { no: parseInt(tag('disc'), 10) },
    track: { no: parseInt(tag('track'), 10) },
  };
  return readAudioTags({ common, native: {} });
}
