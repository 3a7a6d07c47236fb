import keyBy from 'lodash/keyBy';
import { describeClip } from './clips/describeClip';
import { describeCompanions } from './describe/describeCompanions';
import { describeEpisode } from './describe/describeEpisode';
import { describeExtra, describeMovie } from './describe/describeMovie';
import { describeHomeVideo, describePhoto } from './describe/describeShot';
import { describeTrack } from './describe/describeTrack';
import { readName } from './readName';
import { UnreadableFile } from './unreadableFile';

const DESCRIBERS = {
  movie: describeMovie,
  episode: describeEpisode,
  extra: describeExtra,
  track: describeTrack,
  photo: describePhoto,
  homevideo: describeHomeVideo,
  rawClip: describeClip,
};

/**
 * All that a media file, its name and its sidecars say. `file` is
 * `{ path, size, modifiedMs }`, `sidecars` is what `findSidecars` gave, and
 * `open(path)` gives `{ read(offset, length), ffmpegInput, close() }`.
 *
 * - `item`: its facts, such as its kind and length, and its `origins`, which are the
 *   details that the `file` and its `nfo` state. Files with one `matchKey` are one
 *   item. `addedAt` is an NFO file's, or null.
 * - `parent`: the series or album in the same shape, or null. An album has no
 *   `artist` where only its tracks can tell. An extra's parent is only
 *   `{ kind, matchKey, folder }`, since other files describe it.
 * - `artists`: an item for each artist of a track and its album.
 * - `version`: `{ key, label, partNo, durationSec }`. An item's files with one
 *   `key` are the parts of one version.
 * - `headerFormat`: a track's `{ container, codec }` if its header tells, or null.
 * - `companions`: its subtitle and lyric files.
 * - `watchedAt`: when an NFO file says that it was watched, or null.
 * - `warnings`: `[{ path, message }]` for flaws in spite of which the item is listed.
 *
 * Throws UnreadableFile for bad content, and the errors of `open` as they are.
 */
export async function describeFile({ sourceType, file, sidecars, open }) {
  if (file.size === 0) {
    throw new UnreadableFile('It is empty.');
  }
  const name = readName(sourceType, file.path, sidecars.context);
  const warnings = [];
  const {
    item,
    parent = null,
    artists = [],
    headerFormat = null,
    watchedAt = null,
  } = await DESCRIBERS[name.kind]({ name, file, sidecars, open, warnings });
  return {
    item,
    parent,
    artists,
    version: {
      key: name.versionKey ?? file.path,
      label: name.label ?? null,
      partNo: name.partNo ?? 1,
      durationSec: item.durationSec,
    },
    headerFormat,
    companions: await describeCompanions(sidecars.companions, open),
    watchedAt,
    warnings: Object.values(keyBy(warnings, 'path')),
  };
}
