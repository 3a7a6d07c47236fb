import { folderOf } from '../../core/paths';
import { strictestRating } from '../ageRatings';
import { readMarker } from '../names/episodeMarkers';
import { embeddedPicture, filePicture, framePicture } from '../pictures';
import { foldName } from '../text';
import { castInNfo, castOf } from './people';
import { nfoIn, videoHeaderOf } from './readers';
import { toItem, withNfo } from './toItem';

const AFTER_ALL = 9999;

/** A series borrows pictures from its earliest episode, and from a special last. */
const orderOf = ({ season, episode }) =>
  (season || AFTER_ALL) * (AFTER_ALL + 1) + (episode ?? AFTER_ALL);

async function describeSeries(input, { cover, tags }) {
  const { name, file, sidecars } = input;
  const { nfos, pictures, portraits } = sidecars.series;
  const nfo = await nfoIn(nfos, 'tvshow', input);
  const order = orderOf(name);
  const frame = framePicture(file, order);
  const own = {
    kind: 'series',
    matchKey: name.seriesKey,
    title: name.series,
    year: name.seriesYear,
    genres: tags.genres,
    folder: name.seriesFolder ?? folderOf(file.path),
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
  const people = castOf(nfo.people ?? [], portraits);
  // In tvshow.nfo, <season> and <episode> are counts.
  return withNfo(toItem(own), { ...nfo, people, season: null, episode: null });
}

/** The name's numbers stand. An NFO file gives only those that the name lacks. */
function numbersInNfo({ season, episode, episodeEnd }, name) {
  if (name.episode === null && Number.isInteger(episode)) {
    return { season, episode, episodeEnd };
  }
  const lacksEnd = episode === name.episode && !name.episodeEnd;
  return {
    season: null,
    episode: null,
    episodeEnd: lacksEnd ? episodeEnd : null,
  };
}

function titleOf(name, { title }) {
  if (name.hasOwnTitle) {
    return name.title;
  }
  const isRealTitle =
    title &&
    !readMarker(title) &&
    !foldName(title).includes(foldName(name.series));
  return isRealTitle ? title : null;
}

export async function describeEpisode(input) {
  const { name, file, sidecars } = input;
  const header = await videoHeaderOf(input);
  const series = await describeSeries(input, header);
  const nfo = await nfoIn(sidecars.nfos, 'episodedetails', input);
  const { portraits } = sidecars.series;
  const title = titleOf(name, header.tags);
  const own = {
    title,
    fallbackTitle: title ? null : name.title,
    seriesTitle: name.series,
    people: castOf(header.tags.people, portraits),
    folder: folderOf(file.path),
    artwork: {
      primary: filePicture(sidecars.thumb) ?? framePicture(file),
      backdrop: series.artwork.backdrop,
      logo: series.artwork.logo,
      season: filePicture(sidecars.seasonPoster),
    },
  };
  const untitled = [name, header.tags].map(each => ({ ...each, title: null }));
  const stated = {
    ...nfo,
    ...numbersInNfo(nfo, name),
    // A series may lie in two folders, and the other's tvshow.nfo may be laxer.
    ...strictestRating([series.origins.nfo, nfo]),
    people: castInNfo(nfo, header.tags, portraits),
  };
  return {
    item: withNfo(toItem(own, ...untitled, header), stated),
    parent: series,
    watchedAt: nfo.watchedAt,
  };
}
