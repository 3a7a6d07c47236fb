import fs from 'node:fs';
import countBy from 'lodash/countBy';
import inRange from 'lodash/inRange';
import mapValues from 'lodash/mapValues';
import memoize from 'lodash/memoize';
import minBy from 'lodash/minBy';
import pickBy from 'lodash/pickBy';
import round from 'lodash/round';
import uniq from 'lodash/uniq';
import { MAX_PLAYLIST_NAME_LENGTH } from '../../../../contract/playlists';
import { shortHash } from '../../core/shortHash';
import { readAgeRating } from '../../reading/ageRatings';
import { splitLabels } from '../../reading/genres';
import { MAX_PICTURE_BYTES } from '../../reading/pictures';
import { statedDetails } from '../../reading/statedDetails';
import {
  cleanLine,
  cleanProse,
  distinctNames,
  yearIn,
} from '../../reading/text';

const MAX_PEOPLE_IN_A_ROLE = 100;
const MAX_POSITION_SEC = 7 * 24 * 3600;

/** `{ file, revision }`, or null for a file that is gone or can't be a picture. */
function describePicture(file) {
  try {
    const stats = fs.statSync(file);
    const revision = shortHash([file, stats.size, stats.mtimeMs].join('\n'));
    const isUsable = stats.isFile() && stats.size <= MAX_PICTURE_BYTES;
    return isUsable ? { file, revision } : null;
  } catch {
    return null;
  }
}

/** Each person once in each role. */
function cleanPeople(people, pictureAt) {
  const namesInRole = {};
  const cleaned = [];
  for (const person of people) {
    const { role } = person;
    const name = cleanLine(person.name);
    const names = (namesInRole[role] ??= new Set());
    if (name && !names.has(name) && names.size < MAX_PEOPLE_IN_A_ROLE) {
      const character = cleanLine(person.character);
      const picture = pictureAt(person.picture);
      names.add(name);
      cleaned.push(
        Object.assign(
          { name, role },
          character && { character },
          picture && { picture },
        ),
      );
    }
  }
  return cleaned;
}

/** Namesakes are told apart as "Tides (2011)", but here the year is shown beside the title. */
function withoutYear(title, year) {
  const ending = ` (${year})`;
  return title?.endsWith(ending) ? title.slice(0, -ending.length) : title;
}

/** Of several collections, the smallest says the most about an item, and is shown. */
function detailsOf(item, { pictureAt, sizeOfCollection }) {
  const title = withoutYear(cleanLine(item.title), item.year);
  const sortAs = withoutYear(cleanLine(item.sortAs), item.year);
  const collections = distinctNames(item.collections ?? []);
  return statedDetails({
    title,
    originalTitle: cleanLine(item.originalTitle),
    sortAs: sortAs === title ? null : sortAs,
    year: yearIn(item.year),
    description: cleanProse(item.description),
    genres: splitLabels(distinctNames(item.genres ?? [])),
    moods: splitLabels(distinctNames(item.moods ?? [])),
    people: cleanPeople(item.people ?? [], pictureAt),
    ...readAgeRating(item.ageRating),
    score: item.score > 0 && item.score <= 10 ? round(item.score, 1) : null,
    studios: distinctNames(item.studios ?? []),
    collection: minBy(collections, name => sizeOfCollection[name]),
    collections,
    databaseIds: uniq(item.databaseIds?.map(id => id.toLowerCase())),
  });
}

const cleanItem = (item, context) => ({
  key: item.key,
  kind: item.kind,
  parentKey: item.parentKey ?? null,
  paths: item.paths?.filter(Boolean).map(String) ?? [],
  season: item.season ?? null,
  episode: item.episode ?? null,
  addedAt: inRange(item.addedAt, 1, Date.now()) ? item.addedAt : null,
  details: detailsOf(item, context),
  pictures: pickBy(mapValues(item.pictures, file => context.pictureAt(file))),
});

/** An absurd place would otherwise count as the end, and so as watched. */
const cleanViewing = viewing =>
  viewing.positionSec > MAX_POSITION_SEC
    ? { ...viewing, positionSec: null }
    : viewing;

/**
 * A product's library as it can be stored. What an item says of itself is gathered
 * in its `details`, and each picture becomes `{ file, revision }`.
 */
export function cleanLibrary({ accounts, items, viewings, playlists }) {
  const context = {
    pictureAt: memoize(file => file && describePicture(file)),
    sizeOfCollection: countBy(
      items.flatMap(item => distinctNames(item.collections ?? [])),
    ),
  };
  return {
    accounts: accounts.map(({ id, name }) => ({
      id,
      name: cleanLine(name) ?? `Account ${id}`,
    })),
    items: items.map(item => cleanItem(item, context)),
    viewings: viewings.map(cleanViewing),
    playlists: playlists.map(playlist => ({
      ...playlist,
      name:
        cleanLine(playlist.name?.slice(0, MAX_PLAYLIST_NAME_LENGTH)) ??
        'Playlist',
    })),
  };
}
