import { folderOf } from '../../core/paths';
import { embeddedPicture, filePicture, framePicture } from '../pictures';
import { castInNfo, castOf } from './people';
import { nfoIn, videoHeaderOf } from './readers';
import { toItem, withNfo } from './toItem';

export async function describeMovie(input) {
  const { name, file, sidecars } = input;
  const { pictures, portraits } = sidecars;
  const header = await videoHeaderOf(input);
  const nfo = await nfoIn(sidecars.nfos, 'movie', input);
  const frame = framePicture(file);
  const own = {
    // A name with a year was given with care. A title tag seldom is.
    title: name.year ? name.title : header.tags.title,
    people: castOf(header.tags.people, portraits),
    artwork: {
      primary:
        filePicture(pictures.primary) ??
        embeddedPicture(file, header.cover) ??
        frame,
      backdrop: filePicture(pictures.backdrop) ?? frame,
      logo: filePicture(pictures.logo),
    },
  };
  const people = castInNfo(nfo, header.tags, portraits);
  const stated = { ...nfo, people, season: null, episode: null, artist: null };
  return {
    item: withNfo(toItem(own, name, header.tags, header), stated),
    watchedAt: nfo.watchedAt,
  };
}

export async function describeExtra(input) {
  const { name, file, sidecars } = input;
  const own = {
    matchKey: file.path.normalize('NFC'),
    folder: folderOf(file.path),
    artwork: { primary: filePicture(sidecars.thumb) ?? framePicture(file) },
  };
  return {
    item: toItem(own, name, await videoHeaderOf(input)),
    parent: name.owner,
  };
}
