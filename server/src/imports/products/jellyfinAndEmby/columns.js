/** The columns that every layout's table of items has. */
export const ITEM_COLUMNS = `
  Path as path, Name as title, OriginalTitle as originalTitle, Overview as description,
  ProductionYear as year, CommunityRating as score,
  IndexNumber as number, ParentIndexNumber as parentNumber,
  OfficialRating as officialRating, CustomRating as customRating`;

const TICKS_IN_A_SECOND = 10_000_000;

/** The columns that every layout's table of user data has. */
export const USER_DATA_COLUMNS = `
  Played as isWatched, IsFavorite as isFavorite,
  cast(PlaybackPositionTicks as real) / ${TICKS_IN_A_SECOND} as positionSec`;

export const hasTable = (db, name) =>
  db.all('select 1 from pragma_table_info(?)', name).length > 0;

export const unpackList = text => (text ? text.split('|') : []);

/** Reads text such as "Imdb=tt0000417|Tmdb=775". The names come out in lower case. */
export const unpackProviderIds = text =>
  Object.fromEntries(
    unpackList(text)
      .map(pair => pair.split('='))
      .map(([name, id]) => [name.toLowerCase(), id]),
  );

export const unpackImages = text =>
  unpackList(text).map(image => {
    const [path, , type, width, height] = image.split('*');
    return { type, path, width: Number(width), height: Number(height) };
  });

export const unpackPortrait = text =>
  unpackImages(text).find(({ type }) => type === 'Primary')?.path;
