export const PRODUCT_NAMES = {
  plex: 'Plex',
  jellyfin: 'Jellyfin',
  emby: 'Emby',
  kodi: 'Kodi',
  imdb: 'IMDb',
};

/** The other products are servers. A catalogue has no accounts and no pictures. */
export const isCatalogue = product => product === 'imdb';
