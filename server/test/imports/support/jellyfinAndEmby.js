// What the writers of Jellyfin's and Emby's data folders have in common.
import crypto from 'node:crypto';
import fs from 'node:fs';
import path from 'node:path';
import capitalize from 'lodash/capitalize';
import groupBy from 'lodash/groupBy';
import uniqBy from 'lodash/uniqBy';

const POSTER_SIZE = { width: 1000, height: 1500 };

/** The id that Jellyfin's reader gives for a key or an account's id of the fixture. */
export const hexIdOf = key => crypto.hash('md5', key);

export const personKeyOf = ({ name }) => `person ${name}`;

const seasonKeyOf = ({ parentKey, season }) => `${parentKey} season ${season}`;

const seasonOf = episode => ({
  key: seasonKeyOf(episode),
  kind: 'season',
  title: `Season ${episode.season}`,
  parentKey: episode.parentKey,
  number: episode.season,
  pictures: { primary: episode.pictures?.season },
});

const inSeason = episode => ({
  ...episode,
  parentKey: seasonKeyOf(episode),
  seriesKey: episode.parentKey,
  number: episode.episode,
});

const personOf = person => ({
  key: personKeyOf(person),
  kind: 'person',
  title: person.name,
  pictures: { primary: person.picture },
});

function collectionsOf(items) {
  const members = items.flatMap(({ key, collections = [] }) =>
    collections.map(title => ({ title, key })),
  );
  return Object.entries(groupBy(members, 'title')).map(([title, some]) => ({
    key: `collection ${title}`,
    kind: 'collection',
    title,
    itemKeys: some.map(member => member.key),
  }));
}

/** Both servers keep seasons, people, collections and playlists among their items. */
export function entriesOf({ items = [], playlists = [] }) {
  const episodes = items.filter(item => item.kind === 'episode');
  const people = items.flatMap(item => item.people ?? []);
  return [
    ...items.map(item => (item.kind === 'episode' ? inSeason(item) : item)),
    ...uniqBy(episodes, seasonKeyOf).map(seasonOf),
    ...uniqBy(people, 'name').map(personOf),
    ...collectionsOf(items),
    ...playlists.map(playlist => ({
      ...playlist,
      key: `playlist ${playlist.key}`,
      kind: 'playlist',
      title: playlist.name,
    })),
  ];
}

/** Copies an entry's pictures into the data folder, and gives them as they are stored. */
export function writeImages(folder, { key, pictures }) {
  const roles = ['primary', 'backdrop', 'logo'];
  return roles
    .filter(role => pictures?.[role])
    .map(role => {
      const id = hexIdOf(key);
      const inside = `library/${id.slice(0, 2)}/${id}/${role}.jpg`;
      fs.cpSync(pictures[role], path.join(folder, 'metadata', inside), {
        preserveTimestamps: true,
      });
      const stored = `%MetadataPath%/${inside}`;
      return { type: capitalize(role), path: stored, ...POSTER_SIZE };
    });
}

export const providersOf = ({ databaseIds = [] }) =>
  databaseIds.map(id => capitalize(id).split('-'));

export const itemColumnsOf = entry => ({
  Path: entry.paths?.[0],
  Name: entry.title,
  OriginalTitle: entry.originalTitle,
  Overview: entry.description,
  ProductionYear: entry.year,
  CommunityRating: entry.score,
  OfficialRating: entry.ageRating,
  IndexNumber: entry.number,
  ParentIndexNumber: entry.season,
});

export const ITEM_COLUMNS = `Path text, Name text, OriginalTitle text, Overview text,
  ProductionYear int, CommunityRating real, OfficialRating text, CustomRating text,
  IndexNumber int, ParentIndexNumber int, SortName text, ExtraType`;

export const packedColumnsOf = (entry, images) => ({
  ProviderIds:
    providersOf(entry)
      .map(pair => pair.join('='))
      .join('|') || null,
  Images:
    images
      .map(image => [image.path, 0, image.type, image.width, image.height])
      .map(fields => fields.join('*'))
      .join('|') || null,
});

export const userDataColumnsOf = viewing => ({
  Played: viewing.isWatched ? 1 : 0,
  IsFavorite: viewing.isFavorite ? 1 : 0,
  PlaybackPositionTicks: (viewing.positionSec ?? 0) * 10_000_000,
});

export const playedAtOf = viewing => viewing.playedAt ?? viewing.watchedAt;
