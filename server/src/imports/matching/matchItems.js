import groupBy from 'lodash/groupBy';
import uniqBy from 'lodash/uniqBy';
import { foldName } from '../../reading/text';
import { contradict, namedIdsOf } from './databaseIds';
import { matchByPaths } from './matchByPaths';

// A match is `{ theirs, ours }`: an item of the other server, and one of this library.
// Each has its series or album as `parent`. Either may be in several matches, as where
// one file holds two episodes, or two files hold one film.

const ofKind = (kind, items) => items.filter(item => item.kind === kind);

const theirIdsOf = item => item.details.databaseIds ?? [];

/** Films or series with an id in common, and none that differs. */
function matchByIds(kind, theirItems, ourItems) {
  const entries = ofKind(kind, ourItems).flatMap(ours => {
    const named = namedIdsOf(ours);
    const ids = named.length > 0 ? named : ours.nfoIds ?? [];
    return ids.map(id => ({ id, ids, ours }));
  });
  const entriesWith = groupBy(entries, 'id');
  return ofKind(kind, theirItems).flatMap(theirs =>
    theirIdsOf(theirs)
      .flatMap(id => entriesWith[id] ?? [])
      .filter(({ ids }) => !contradict(ids, theirIdsOf(theirs)))
      .map(({ ours }) => ({ theirs, ours })),
  );
}

/** A series or album of ours is the one of theirs that has most of its matched children. */
function matchParents(matches) {
  const pairs = matches
    .map(({ theirs, ours }) => ({ theirs: theirs.parent, ours: ours.parent }))
    .filter(({ theirs, ours }) => ours && theirs?.kind === ours.kind);
  return Object.values(groupBy(pairs, 'ours.id')).flatMap(all =>
    Object.values(groupBy(all, 'theirs.key'))
      .filter(some => some.length * 2 > all.length)
      .map(([pair]) => pair),
  );
}

const numberOf = ({ season, episode }) => `${season}x${episode}`;

/**
 * For an episode whose file was renamed or replaced. The numbers are trusted only in a
 * series where the two libraries agree on those of every file that they share.
 */
function matchByNumbers(series, byPaths, theirItems, ourItems) {
  const renumbered = new Set(
    byPaths
      .filter(({ theirs, ours }) => !holdsEpisode(ours, theirs))
      .map(({ theirs }) => theirs.parent),
  );
  const numbered = items =>
    ofKind('episode', items).filter(item => item.episode !== null);
  const theirEpisodesOf = groupBy(numbered(theirItems), 'parentKey');
  const ourEpisodesAt = groupBy(
    numbered(ourItems),
    item => item.parentId + numberOf(item),
  );
  return series
    .filter(match => !renumbered.has(match.theirs))
    .flatMap(match =>
      (theirEpisodesOf[match.theirs.key] ?? []).flatMap(theirs => {
        const found = ourEpisodesAt[match.ours.id + numberOf(theirs)];
        return found?.length === 1 ? { theirs, ours: found[0] } : [];
      }),
    );
}

const holdsEpisode = (ours, { season, episode }) =>
  season === ours.season &&
  episode >= ours.episode &&
  episode <= (ours.episodeEnd ?? ours.episode);

function matchArtists(theirItems, ourItems) {
  const named = ofKind('artist', theirItems).filter(each => each.details.title);
  const namesakesOf = new Map(
    Object.entries(groupBy(named, artist => foldName(artist.details.title))),
  );
  return ofKind('artist', ourItems).flatMap(ours => {
    const found = namesakesOf.get(ours.matchKey);
    return found?.length === 1 ? { theirs: found[0], ours } : [];
  });
}

/** Both lists of items, without those that are in one of the matches. */
function leftAfter(matches, theirItems, ourItems) {
  const matched = new Set(
    matches.flatMap(({ theirs, ours }) => [theirs, ours]),
  );
  return [theirItems, ourItems].map(items =>
    items.filter(item => !matched.has(item)),
  );
}

/**
 * `{ matches, misses }`. A miss is `{ theirs, reason }` for a film, episode or track
 * of theirs. Its reason is 'noFile' or, where it was in doubt, 'severalFiles'.
 */
export function matchItems(theirItems, ourItems) {
  const { matches: byPaths, doubted } = matchByPaths(theirItems, ourItems);
  const parents = matchParents(byPaths);
  const left = leftAfter([...byPaths, ...parents], theirItems, ourItems);
  const series = [...parents, ...matchByIds('series', ...left)];
  const matches = uniqBy(
    [
      ...series,
      ...matchArtists(...left),
      ...byPaths,
      ...matchByIds('movie', ...left),
      ...matchByNumbers(series, byPaths, ...left),
    ],
    ({ theirs, ours }) => ours.id + theirs.key,
  );
  const [unmatched] = leftAfter(matches, theirItems, []);
  const misses = unmatched
    .filter(theirs => theirs.paths.length > 0)
    .map(theirs => ({
      theirs,
      reason: doubted.has(theirs) ? 'severalFiles' : 'noFile',
    }));
  return { matches, misses };
}
