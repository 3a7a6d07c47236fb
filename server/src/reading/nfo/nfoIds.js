import compact from 'lodash/compact';
import uniq from 'lodash/uniq';

const NUMBERED_DATABASES = ['tmdb', 'tvdb', 'anidb'];

const LINKS = Object.entries({
  imdb: /imdb\.com\/(?:[a-z-]{2,5}\/)?title\/(tt\d+)/gi,
  tmdb: /themoviedb\.org\/(?:movie|tv)\/(\d+)/gi,
  tvdb: /thetvdb\.com\/(?:index\.php)?\?tab=series&id=(\d+)/gi,
});

/**
 * An id such as "tmdb-775", or null. Older files name no database, or the wrong one,
 * and only IMDb's ids can be told by their look.
 */
export function databaseIdOf(database, value) {
  const [name, id] = [database, value].map(text => text?.trim().toLowerCase());
  if (/^tt\d{7,10}$/.test(id)) {
    return `imdb-${id}`;
  }
  const isKnown =
    NUMBERED_DATABASES.includes(name) && /^[1-9]\d{0,9}$/.test(id);
  return isKnown ? `${name}-${id}` : null;
}

/** The ids in a text's links. Links to several titles in one database tell nothing. */
export const linkedIdsIn = text =>
  LINKS.flatMap(([database, link]) => {
    const links = [...text.matchAll(link)];
    const ids = uniq(links.map(([, id]) => databaseIdOf(database, id)));
    return ids.length === 1 ? compact(ids) : [];
  });
