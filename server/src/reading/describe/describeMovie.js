import { folderOf } from '../../core/paths';
import { embeddedPicture, filePicture, framePicture } from '../pictures';
import { castOf } from './people';
import { nfoIn, videoHeaderOf } from './readers';
import { toItem } from './toItem';

export async function describeMovie(reading) {
  const { name, file, sidecars } = reading;
  const { pictures, portraits } = sidecars;
  const header = await videoHeaderOf(reading);
  const nfo = await nfoIn(sidecars.nfos, 'movie', reading);
  const frame = framePicture(file);
  const own = {
    // A name with a year was given with care. A title tag seldom is.
    title: nfo.title ?? (name.year ? name.title : header.tags.title),
    people: castOf([...(nfo.people ?? []), ...header.tags.people], portraits),
    artwork: {
      primary:
        filePicture(pictures.primary) ??
        embeddedPicture(file, header.cover) ??
        frame,
      backdrop: filePicture(pictures.backdrop) ?? frame,
      logo: filePicture(pictures.logo),
    },
  };
  const stated = { ...nfo, season: null, episode: null, artist: null };
  return {
    item: toItem(own, stated, name, header.tags, header),
    watchedAt: nfo.watchedAt,
  };
}

export async function describeExtra(reading) {
  const { name, file, sidecars } = reading;
  const own = {
    matchKey: file.path.normalize('NFC'),
    folder: folderOf(file.path),
    artwork: { primary: filePicture(sidecars.thumb) ?? framePicture(file) },
  };
  return {
    item: toItem(own, name, await videoHeaderOf(reading)),
    parent: name.owner,
  };
}
