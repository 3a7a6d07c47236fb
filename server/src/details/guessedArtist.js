import { statedDetails } from '../reading/statedDetails';

/** An album that no tag gives an artist takes one from its tracks, or null. */
export const withGuessedArtist = (album, artist) => ({
  ...album,
  artists: artist ? [artist] : [],
  origins: {
    ...album.origins,
    file: statedDetails({ ...album.origins.file, artist }),
  },
});

/** A guess must not outlast a tag that names the artist. */
export const withoutGuess = item =>
  item.isArtistGuessed ? withGuessedArtist(item, null) : item;
