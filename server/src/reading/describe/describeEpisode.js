import { folderOf } from '../../core/paths';
import { strictestRating } from '../ageRatings';
import { readMarker } from '../names/episodeMarkers';
import { embeddedPicture, filePicture, framePicture } from '../pictures';
import { foldName } from '../text';
import { castOf } from './people';
import { nfoIn, videoHeaderOf } from './readers';
import { toItem } from './toItem';

const AFTER_ALL = 9999;

/** A series borrows pictures from its earliest episode, and from a special last. */
const orderOf = ({ season, episode }) =>
  (season || AFTER_ALL) * (AFTER_ALL + 1) + (episode ?? AFTER_ALL);

async function describeSeries(reading, { cover, tags }) {
  const { name, file, sidecars } = reading;
  const { nfos, pictures, portraits } = sidecars.series;
  const nfo = await nfoIn(nfos, 'tvshow', reading);
  const order = orderOf(name);
  const frame = framePicture(file, order);
  const own = {
    kind: 'series',
    matchKey: name.seriesKey,
    folder: name.seriesFolder ?? folderOf(file.path),
    people: castOf(nfo.people ?? [], portraits),
    artwork: {
      primary:
        filePicture(pictures.primary) ??
        filePicture(sidecars.seasonPoster, order) ??
        embeddedPicture(file, cover, order) ??
        frame,
      backdrop: filePicture(pictures.backdrop) ?? frame,
      logo: filePicture(pictures.logo),
    },
  };
  // In tvshow.nfo, <season> and <episode> are counts.
  const stated = { ...nfo, season: null, episode: null };
  return toItem(own, stated, {
    title: name.series,
    year: name.seriesYear,
    genres: tags.genres,
  });
}

/** The name's numbers stand. An NFO file gives them where the name has none. */
function numbersOf(name, nfo) {
  if (name.episode === null && Number.isInteger(nfo.episode)) {
    return {
      season: nfo.season ?? name.season,
      episode: nfo.episode,
      episodeEnd: nfo.episodeEnd,
    };
  }
  const { season, episode, episodeEnd } = name;
  return {
    season,
    episode,
    episodeEnd: episodeEnd ?? (nfo.episode === episode ? nfo.episodeEnd : null),
  };
}

function titleOf(name, { title }) {
  const isTagBetter =
    !name.hasOwnTitle &&
    title &&
    !readMarker(title) &&
    !foldName(title).includes(foldName(name.series));
  return isTagBetter ? title : name.title;
}

export async function describeEpisode(reading) {
  const { name, file, sidecars } = reading;
  const header = await videoHeaderOf(reading);
  const series = await describeSeries(reading, header);
  const nfo = await nfoIn(sidecars.nfos, 'episodedetails', reading);
  const people = [...(nfo.people ?? []), ...header.tags.people];
  const own = {
    title: nfo.title ?? titleOf(name, header.tags),
    seriesTitle: series.title,
    genres: series.genres,
    moods: series.moods,
    people: castOf(people, sidecars.series.portraits),
    ...strictestRating([series, nfo, header.tags]),
    folder: folderOf(file.path),
    artwork: {
      primary: filePicture(sidecars.thumb) ?? framePicture(file),
      backdrop: series.artwork.backdrop,
      logo: series.artwork.logo,
      season: filePicture(sidecars.seasonPoster),
    },
  };
  const stated = { ...nfo, ...numbersOf(name, nfo) };
  return {
    item: toItem(own, stated, name, header.tags, header, { year: series.year }),
    parent: series,
    watchedAt: nfo.watchedAt,
  };
}
