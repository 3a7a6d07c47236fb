export const PRODUCT_NAMES = {
  plex: 'Plex',
  jellyfin: 'Jellyfin',
  emby: 'Emby',
  kodi: 'Kodi',
  imdb: 'IMDb',
};

/** The other products are servers. A catalogue has no accounts and no pictures. */
export const isCatalogue = product => product === 'imdb';

/** IMDb's terms ask for these exact words wherever its data is used. */
export const IMDB_CREDIT =
  'Information courtesy of IMDb (https://www.imdb.com). Used with permission.';
