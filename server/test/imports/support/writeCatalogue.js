import fs from 'node:fs';
import path from 'node:path';
import { gzipSync } from 'node:zlib';
import mapValues from 'lodash/mapValues';
import memoize from 'lodash/memoize';

const HEADERS = {
  'title.basics':
    'tconst titleType primaryTitle originalTitle isAdult startYear endYear runtimeMinutes genres',
  'title.akas':
    'titleId ordering title region language types attributes isOriginalTitle',
  'title.ratings': 'tconst averageRating numVotes',
  'title.episode': 'tconst parentTconst seasonNumber episodeNumber',
  'title.principals': 'tconst ordering nconst category job characters',
  'title.crew': 'tconst directors writers',
  'name.basics':
    'nconst primaryName birthYear deathYear primaryProfession knownForTitles',
};

const lineOf = cells =>
  `${cells.map(cell => String(cell ?? '') || '\\N').join('\t')}\n`;

/**
 * The text of each of IMDb's files, by its name. A title has a `title`, and may have
 * `id`, `type`, `originalTitle`, `year`, `endYear`, `runtimeMin`, `genres`, `isAdult`,
 * `score`, `voteCount`, `akas` (names), `credits` (`{ name, category, characters }`),
 * `directors` and `writers` (names), and `episodes`: titles with `season` and `episode`.
 */
export function catalogueTexts(titles) {
  const rows = mapValues(HEADERS, header => [header.split(' ')]);
  const add = (name, ...cells) => rows[name].push(cells);

  const personId = memoize(name => {
    const id = `nm${9_000_000 + rows['name.basics'].length}`;
    add('name.basics', id, name, null, null, null, null);
    return id;
  });

  function addPeople(id, { credits = [], directors = [], writers = [] }) {
    credits.forEach(({ name, category = 'actor', characters }, n) => {
      const parts = characters && JSON.stringify(characters);
      add('title.principals', id, n + 1, personId(name), category, null, parts);
    });
    add('title.crew', id, directors.map(personId), writers.map(personId));
  }

  function addTitle(title) {
    const id = title.id ?? `tt${9_000_000 + rows['title.basics'].length}`;
    add(
      'title.basics',
      id,
      title.type ?? (title.episodes ? 'tvSeries' : 'movie'),
      title.title,
      title.originalTitle ?? title.title,
      title.isAdult ? 1 : 0,
      title.year,
      title.endYear,
      title.runtimeMin,
      title.genres,
    );
    title.akas?.forEach((name, n) =>
      add('title.akas', id, n + 1, name, 'XWW', null, null, null, 0),
    );
    if (title.score || title.voteCount) {
      const { score = 5, voteCount = 1000 } = title;
      add('title.ratings', id, score.toFixed(1), voteCount);
    }
    addPeople(id, title);
    for (const each of title.episodes ?? []) {
      const episodeId = addTitle({ type: 'tvEpisode', ...each });
      add('title.episode', episodeId, id, each.season, each.episode);
    }
    return id;
  }

  titles.forEach(addTitle);
  return mapValues(rows, all => all.map(lineOf).join(''));
}

/** Writes IMDb's seven files, or `only` some such as ['title.basics']. Gives the folder. */
export function writeCatalogue(folder, titles, { only } = {}) {
  const texts = catalogueTexts(titles);
  fs.mkdirSync(folder, { recursive: true });
  for (const name of only ?? Object.keys(texts)) {
    fs.writeFileSync(
      path.join(folder, `${name}.tsv.gz`),
      gzipSync(texts[name]),
    );
  }
  return folder;
}
