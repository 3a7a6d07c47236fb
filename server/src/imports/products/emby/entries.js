import groupBy from 'lodash/groupBy';
import { foldName } from '../../../reading/text';
import {
  ITEM_COLUMNS,
  unpackImages,
  unpackList,
  unpackPortrait,
  unpackProviderIds,
} from '../jellyfinAndEmby/columns';

export const TYPE = {
  folder: 3,
  movie: 5,
  series: 6,
  season: 7,
  episode: 8,
  collection: 9,
  album: 10,
  track: 11,
  artist: 13,
  musicVideo: 14,
  homeVideo: 15,
  playlist: 16,
  person: 23,
};

const KIND_OF_TYPE = {
  [TYPE.folder]: 'folder',
  [TYPE.movie]: 'movie',
  [TYPE.musicVideo]: 'movie',
  [TYPE.homeVideo]: 'movie',
  [TYPE.series]: 'series',
  [TYPE.season]: 'season',
  [TYPE.episode]: 'episode',
  [TYPE.artist]: 'artist',
  [TYPE.album]: 'album',
  [TYPE.track]: 'track',
};

const LINK = { genre: 2, studio: 3 };

const PERSON_TYPES = [
  'Actor',
  'Director',
  'Writer',
  'Producer',
  'GuestStar',
  'Composer',
];

function readLinkedNames(db, linkType) {
  const linksOf = groupBy(
    db.all(
      `select link.ItemId, linked.Name
      from ItemLinks2 link join MediaItems linked on linked.Id = link.LinkedId
      where link.Type = ? order by link.LinkOrder`,
      linkType,
    ),
    'ItemId',
  );
  return id => linksOf[id]?.map(link => link.Name);
}

function readCredits(db) {
  const personWith = new Map(
    db
      .all(
        'select Id, Name, Images from MediaItems where type = ?',
        TYPE.person,
      )
      .map(({ Id, Name, Images }) => [
        Id,
        { name: Name, portrait: unpackPortrait(Images) },
      ]),
  );
  const rows = db.all(`
    select cast(ItemId as text) as id,
      json_group_array(json_array(PersonId, PersonType, Role) order by ListOrder) as credits
    from ItemPeople2 group by ItemId`);
  return new Map(
    rows.map(row => [
      row.id,
      JSON.parse(row.credits).map(([personId, type, role]) => {
        const { name, portrait } = personWith.get(personId) ?? {};
        return { name, type: PERSON_TYPES[type], role, portrait };
      }),
    ]),
  );
}

/**
 * Emby gives everything a sort title, which is its title without the article. One that
 * someone set is locked or, if it came from an NFO file, has words of its own.
 */
function chosenSortTitleOf({ type, title, SortName, LockedFields }) {
  const isLocked = unpackList(LockedFields).includes('SortName');
  const hasOwnWords =
    [TYPE.movie, TYPE.series].includes(type) &&
    !foldName(title ?? '').endsWith(foldName(SortName ?? ''));
  return isLocked || hasOwnWords ? SortName : null;
}

/** The entries, without extras. A film's further parts count among those. */
export function readEntries(db, { isPreview }) {
  const genresOf = readLinkedNames(db, LINK.genre);
  const studiosOf = readLinkedNames(db, LINK.studio);
  const creditsOf = isPreview ? new Map() : readCredits(db);
  // An episode's AlbumId is its season, which may have no folder.
  const rows = db.all(`
    select cast(Id as text) as id, type, ${ITEM_COLUMNS},
      cast(coalesce(iif(type = ${
        TYPE.episode
      }, AlbumId, null), ParentId) as text) as parentId,
      cast(iif(type = ${TYPE.track}, AlbumId, SeriesId) as text) as holderId,
      DateCreated * 1000 as addedAt, SortName, LockedFields, ProviderIds, Images
    from MediaItems
    where type in (${Object.keys(KIND_OF_TYPE)}) and ExtraType is null`);
  return rows.map(row =>
    Object.assign(row, {
      kind: KIND_OF_TYPE[row.type],
      sortAs: chosenSortTitleOf(row),
      genres: genresOf(row.id),
      studios: studiosOf(row.id),
      providerIds: unpackProviderIds(row.ProviderIds),
      images: unpackImages(row.Images),
      credits: creditsOf.get(row.id) ?? [],
    }),
  );
}
