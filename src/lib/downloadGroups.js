import { kindsWhere } from '../../contract/kinds';

/**
 * A download's `keptFor` lists the reasons why it is on the phone. A reason is
 * a playlist's id, or this value if the item was downloaded alone or with its
 * season or album.
 */
export const ITSELF = 'itself';

// A show is downloaded episode by episode, and an album whole.
const DOWNLOADABLE_KINDS = kindsWhere(kind =>
  kind.holds ? !kind.isShow : kind.plays && !kind.isStation,
);
const UNNUMBERED = Number.MAX_SAFE_INTEGER;

export const isDownloadable = ({ kind, isLive, isPlayable = true }) =>
  isPlayable && !isLive && DOWNLOADABLE_KINDS.includes(kind);

export const parentIdOf = item => item.seriesId ?? item.albumId ?? null;

// Specials, which are season 0, follow the seasons.
const partOf = item =>
  item.albumId ? item.discNo ?? 1 : item.season || UNNUMBERED;
const numberOf = item => item.trackNo ?? item.episode ?? UNNUMBERED;

/** By season and episode, or disc and track, and otherwise as they were asked for. */
export const inPlayingOrder = downloads =>
  [...downloads].sort(
    (a, b) =>
      partOf(a.item) - partOf(b.item) ||
      numberOf(a.item) - numberOf(b.item) ||
      a.placeInLine - b.placeInLine,
  );

function groupBy(downloads, keysOf) {
  const groups = new Map();
  for (const download of downloads) {
    for (const key of keysOf(download)) {
      if (!groups.has(key)) {
        groups.set(key, []);
      }
      groups.get(key).push(download);
    }
  }
  return [...groups];
}

function playlistGroup(playlist, downloads) {
  const places = new Map(
    [...new Set(playlist.itemIds)].map((id, place) => [id, place]),
  );
  const placeOf = ({ itemId }) => places.get(itemId) ?? UNNUMBERED;
  return {
    kind: 'playlist',
    title: playlist.name,
    keeper: playlist.id,
    playlist,
    downloads: [...downloads].sort((a, b) => placeOf(a) - placeOf(b)),
  };
}

function libraryGroup(downloads) {
  const { item } = downloads[0];
  const parentKind = item.albumId ? 'album' : 'series';
  return {
    kind: parentIdOf(item) ? parentKind : 'single',
    title: item.seriesTitle ?? item.album ?? item.title,
    keeper: ITSELF,
    downloads: inPlayingOrder(downloads),
  };
}

/**
 * Downloads as `[{ id, kind, title, keeper, downloads, playlist? }]`, the latest
 * first. `kind` is 'series', 'album', 'playlist' or 'single'.
 */
export function groupDownloads(downloads, playlistOf) {
  const groupIdsOf = ({ item, keptFor }) =>
    keptFor.map(keeper =>
      keeper === ITSELF ? parentIdOf(item) ?? item.id : keeper,
    );
  return groupBy(downloads, groupIdsOf)
    .map(([id, members]) => ({
      id,
      ...(members[0].keptFor.includes(id)
        ? playlistGroup(playlistOf(id), members)
        : libraryGroup(members)),
    }))
    .reverse();
}
