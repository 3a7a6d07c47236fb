import { decodeText } from '../../core/decodeText';
import { splitLabels } from '../genres';
import { cleanLine, distinctNames, yearIn } from '../text';
import { tagReader } from './tagReader';

const MAX_POSITION = 9999;
const PLACEHOLDER = /^[[<]?unknown(?: (?:artist|album|genre)\b.*)?[\]>]?$/i;
const ARTIST_TAG = /^(?:TPE1|TP1|ARTIST|©ART|IART|Author)$/i;
const ALBUM_ARTIST_TAG =
  /^(?:TPE2|TP2|ALBUM[ _]?ARTIST|aART|WM\/AlbumArtist)$/i;
const ARTISTS_TAG = /(?:^|:)artists$/i;
// music-metadata's names for a WAV file's tags and for the oldest ID3.
const STATE_NO_ENCODING = ['exif', 'ID3v1'];

const isStated = name => name && !PLACEHOLDER.test(name);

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

function detailsIn({ common, native }) {
  const credits = (tagName, first) =>
    distinctNames(creditsIn(native, tagName, first)).filter(isStated);
  return {
    title: cleanLine(common.title),
    album: isStated(common.album) ? cleanLine(common.album) : null,
    credits: credits(ARTIST_TAG, common.artist),
    albumCredits: credits(ALBUM_ARTIST_TAG, common.albumartist),
    listedArtists: credits(ARTISTS_TAG),
    slashMayDivide: 'ID3v2.3' in native || 'ID3v2.2' in native,
    isCompilation: Boolean(common.compilation),
    composers: distinctNames(common.composer ?? []),
    year: yearIn(common.year ?? common.date ?? common.originalyear),
    genres: splitLabels(common.genre ?? []).filter(isStated),
    moods: splitLabels([common.mood ?? []].flat()),
    discNo: position(common.disk.no),
    trackNo: position(common.track.no),
  };
}

/** music-metadata gives a tag with no stated encoding as a letter for each byte. */
function withDecodedText(common) {
  const decode = tag =>
    tag &&
    decodeText(Buffer.from(tag, 'latin1'), {
      among: ['ascii', 'utf-8', 'cp1252'],
    });
  return {
    ...common,
    title: decode(common.title),
    album: decode(common.album),
    artist: decode(common.artist),
    genre: common.genre?.map(decode),
  };
}

/** What music-metadata found, as `describeTrack` takes it. */
export const readAudioTags = ({ common, native }) =>
  Object.keys(native).every(format => STATE_NO_ENCODING.includes(format))
    ? detailsIn({ common: withDecodedText(common), native: {} })
    : detailsIn({ common, native });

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
  return detailsIn({ common, native: {} });
}
