import { foldName } from '../../../reading/text';

// Plex knows an item by a guid from the agent that identified it. Today's agents give
// one such as "plex://movie/5d77", and list the other databases' ids as tags. The
// legacy agents put the id in the guid, with an episode's numbers after its series' id:
// "com.plexapp.agents.thetvdb://70327/1/2?lang=en".

const LEGACY_GUID = /^com\.plexapp\.agents\.(\w+):\/\/([\w-]+)([\d/]*)/;
const DATABASE_ID = /^(?:imdb-tt|tmdb-|tvdb-|anidb-)\d+$/;

const PREFIX_OF_AGENT = {
  imdb: 'imdb-',
  xbmcnfo: 'imdb-',
  themoviedb: 'tmdb-',
  thetvdb: 'tvdb-',
  thetvdbdvdorder: 'tvdb-',
  hama: '',
};

function readLegacyGuid(guid) {
  const [, agent, ownId, numbers] = LEGACY_GUID.exec(guid) ?? [];
  // In HAMA's "tvdb3-81797", the digit only says how the episodes are ordered.
  const id = `${PREFIX_OF_AGENT[agent]}${ownId}`.replace(/^tvdb\d/, 'tvdb');
  return DATABASE_ID.test(id) ? { id, numbers } : null;
}

/** An item's ids, from its guid and from tags such as "imdb://tt0000417". */
export function databaseIdsOf(guid, tags) {
  const legacy = readLegacyGuid(guid);
  const tagged = tags
    .map(tag => tag.replace('://', '-'))
    .filter(id => DATABASE_ID.test(id));
  return legacy && !legacy.numbers ? [legacy.id, ...tagged] : tagged;
}

// A play keeps the guid that its item had then, even once the library has a new agent.
// An alias is what such a guid and the item of today have in common. Agents number some
// episodes differently, so an episode's has its title too.

const episodeAlias = (seriesId, numbers, title) =>
  `${seriesId}${numbers} ${foldName(title ?? '')}`;

export function aliasOfPlay({ guid, title }) {
  const legacy = readLegacyGuid(guid);
  return legacy?.numbers
    ? episodeAlias(legacy.id, legacy.numbers, title)
    : legacy?.id;
}

export function aliasesOfItem(item, series) {
  if (item.kind === 'episode' && series) {
    const numbers = `/${item.season}/${item.episode}`;
    return series.databaseIds.map(id => episodeAlias(id, numbers, item.title));
  }
  return item.kind === 'movie' ? item.databaseIds : [];
}
