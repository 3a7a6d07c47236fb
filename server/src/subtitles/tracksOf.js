import sortBy from 'lodash/sortBy';
import truncate from 'lodash/truncate';
import upperFirst from 'lodash/upperFirst';
import { shortHash } from '../core/shortHash';
import { fileTypeOf } from '../reading/fileTypes';
import { extensionOf, stemOf } from '../reading/paths';
import { languageName, languageTag, UNKNOWN_LANGUAGE } from './languages';
import { readFileLabel, readStreamLabel } from './readLabel';

const TEXT_CODECS = ['subrip', 'ass', 'ssa', 'webvtt', 'mov_text', 'text'];
const PICTURE_CODECS = [
  'hdmv_pgs_subtitle',
  'dvd_subtitle',
  'dvb_subtitle',
  'xsub',
];
const MAX_NOTE_CHARS = 40;

export const textStreamsOf = file =>
  (file.probe?.subtitles ?? []).filter(stream =>
    TEXT_CODECS.includes(stream.codec),
  );

const embeddedIn = file =>
  (file.probe?.subtitles ?? [])
    .filter(
      ({ codec }) =>
        TEXT_CODECS.includes(codec) || PICTURE_CODECS.includes(codec),
    )
    .map(stream => ({
      ...readStreamLabel(stream),
      external: false,
      isPicture: PICTURE_CODECS.includes(stream.codec),
      source: { streamIndex: stream.index },
    }));

function tracksInCompanion({ path, languages }, file) {
  const track = { ...readFileLabel(path, file.path), external: true };
  if (!['idx', 'sup'].includes(extensionOf(path))) {
    return [{ ...track, isPicture: false, source: { path } }];
  }
  const codes = languages?.length > 0 ? languages : [null];
  return codes.map((code, streamIndex) => ({
    ...track,
    // Tools write "en" into an index of one language, whatever that is.
    lang:
      codes.length > 1 ? languageTag(code) : track.lang ?? languageTag(code),
    isPicture: true,
    source: { path, streamIndex },
  }));
}

function beside(file) {
  const companions = file.companions.filter(
    ({ path, size }) => fileTypeOf(path) === 'subtitle' && size > 0,
  );
  const indexStems = companions
    .filter(({ path }) => extensionOf(path) === 'idx')
    .map(({ path }) => stemOf(path));
  const belongsToIndex = ({ path }) =>
    extensionOf(path) === 'sub' && indexStems.includes(stemOf(path));
  return sortBy(companions, 'path')
    .filter(companion => !belongsToIndex(companion))
    .flatMap(companion => tracksInCompanion(companion, file));
}

function nameOf({ lang, note, isForced, isSdh }) {
  const shortNote = upperFirst(
    truncate(note, { length: MAX_NOTE_CHARS, omission: '…' }),
  );
  const language = languageName(lang) ?? (note ? null : 'Unknown language');
  return [language, shortNote, isForced && 'Forced', isSdh && 'SDH']
    .filter(Boolean)
    .join(' · ');
}

const idOf = ({ path, streamIndex = 0 }, part) =>
  path
    ? `file-${shortHash(path).slice(0, 12)}-${streamIndex}`
    : `stream-${part}-${streamIndex}`;

const isSameSort = (a, b) =>
  ['lang', 'external', 'isPicture', 'isForced', 'isSdh'].every(
    field => a[field] === b[field],
  );

/** In a film of several files, tracks with the same language and flags become one. */
function joinParts(files) {
  const tracks = [];
  files.forEach((file, part) => {
    for (const { source, ...label } of [...embeddedIn(file), ...beside(file)]) {
      const found = {
        ...label,
        id: idOf(source, part),
        lang: label.lang ?? UNKNOWN_LANGUAGE,
      };
      // One file that goes with every part is timed for the whole film.
      if (tracks.some(track => track.id === found.id)) {
        continue;
      }
      const earlier = tracks.find(
        track => !track.parts[part] && isSameSort(track, found),
      );
      if (earlier) {
        earlier.parts[part] = source;
      } else {
        tracks.push({
          ...found,
          parts: files.map(other => (other === file ? source : null)),
        });
      }
    }
  });
  return tracks;
}

function withUniqueNames(tracks) {
  const uses = new Map();
  return tracks.map(({ note, ...track }) => {
    const name = nameOf({ ...track, note });
    const use = (uses.get(name) ?? 0) + 1;
    uses.set(name, use);
    return { ...track, name: use > 1 ? `${name} (${use})` : name };
  });
}

/**
 * A version's subtitles in the menu's order: `{ id, lang, name, external,
 * isForced, isSdh, isPicture, parts }`. `parts[n]` is where the track is for
 * `version.files[n]`: `{ streamIndex }`, `{ path }`, both, or null.
 */
export const tracksOf = version =>
  withUniqueNames(
    sortBy(joinParts(version.files), [
      track => languageName(track.lang),
      'isForced',
      'isSdh',
      'isPicture',
      track => track.note !== '',
    ]),
  );

export const findTrack = (version, trackId) =>
  tracksOf(version).find(track => track.id === trackId);
