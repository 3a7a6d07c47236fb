import compact from 'lodash/compact';
import groupBy from 'lodash/groupBy';
import sortBy from 'lodash/sortBy';
import uniq from 'lodash/uniq';
import { foldName } from '../../../reading/text';

const FILE_KINDS = ['movie', 'episode', 'track'];

/** A missing episode has no path, and a channel's video has a web address. */
const hasFile = ({ kind, path }) =>
  FILE_KINDS.includes(kind) && Boolean(path) && !/^https?:/i.test(path);

function gatherFiles(entries) {
  const files = entries.filter(hasFile);
  const ownedBy = groupBy(files, 'ownerId');
  return files
    .filter(entry => !entry.ownerId)
    .map(main => {
      const owned = ownedBy[main.id] ?? [];
      return {
        main,
        // A place in a second part is no place in the whole film.
        aliases: owned.filter(entry => entry.isVersion),
        paths: uniq([main, ...owned].map(entry => entry.path)),
      };
    });
}

/** An artist is often there twice: once for its folder, and once for its name in tags. */
function gatherArtists(entries) {
  const artists = entries.filter(each => each.kind === 'artist' && each.title);
  const byName = groupBy(artists, artist => foldName(artist.title));
  return Object.values(byName).flatMap(namesakes => {
    const ids = namesakes.map(artist => artist.providerIds.musicbrainzartist);
    if (uniq(compact(ids)).length > 1) {
      return namesakes.map(main => ({ main, aliases: [] }));
    }
    const [main, ...aliases] = sortBy(
      namesakes,
      artist => !artist.description,
      artist => -artist.images.length,
    );
    return { main, aliases };
  });
}

/**
 * `{ main, aliases, paths }` for each item. Its main entry describes it, and whatever
 * a viewer did with one of its aliases counts for it too.
 */
export const gatherItems = entries => [
  ...entries
    .filter(({ kind }) => kind === 'series' || kind === 'album')
    .map(main => ({ main, aliases: [] })),
  ...gatherArtists(entries),
  ...gatherFiles(entries),
];
