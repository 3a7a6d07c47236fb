import { XMLBuilder } from 'fast-xml-parser';

const DECLARATION = '<?xml version="1.0" encoding="UTF-8" standalone="yes"?>\n';
const builder = new XMLBuilder({ format: true });

const nfo = root => DECLARATION + builder.build(root);
const kodiTime = date => date.format('YYYY-MM-DD HH:mm:ss');

const description = ({ title, year, plot, mpaa, genres, cast }) => ({
  title,
  year,
  plot,
  mpaa,
  genre: genres,
  actor: Object.entries(cast).map(([name, role], order) => ({
    name,
    role,
    order,
  })),
});

const history = ({ playCount }, addedAt) => ({
  dateadded: kodiTime(addedAt),
  playcount: playCount,
  lastplayed: playCount && kodiTime(addedAt.add(1, 'week')),
});

export const movieNfo = (movie, addedAt) =>
  nfo({
    movie: {
      ...description(movie),
      tagline: movie.tagline,
      director: movie.director,
      set: movie.collection && { name: movie.collection },
      ...history(movie, addedAt),
    },
  });

export const seriesNfo = (series, addedAt) =>
  nfo({
    tvshow: {
      ...description(series),
      studio: series.studio,
      premiered: series.episodes[0].aired,
      ...history(series, addedAt),
    },
  });

export function episodeNfo(entry, addedAt) {
  const { title, season, episode, plot, aired } = entry;
  return nfo({
    episodedetails: {
      title,
      season,
      episode,
      plot,
      aired,
      ...history(entry, addedAt),
    },
  });
}

export function albumNfo({
  title,
  artist,
  year,
  genre,
  moods,
  review,
  trackArtists,
}) {
  return nfo({
    album: {
      title,
      artistdesc: artist,
      year,
      genre,
      mood: moods,
      review,
      compilation: Boolean(trackArtists),
    },
  });
}

export const artistNfo = ({ name, genre, biography }) =>
  nfo({ artist: { name, genre, biography } });
