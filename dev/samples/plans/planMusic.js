import path from 'node:path';
import { paint, SIZES } from '../art/pictures';
import { ALBUMS, ARTISTS, LYRICS } from '../catalogue/music';
import { encodeTrack } from '../media/encodeTrack';
import { albumNfo, artistNfo } from '../nfo';
import { randomFor } from '../../random';
import { lyricsText } from '../timedText';
import { dateAdded } from './dates';
import { inFolder, pictureFile, textFile, twoDigits } from './files';

const folderOf = album => `${album.artist}/${album.title} (${album.year})`;

const stemOf = track => `${twoDigits(track.number)} ${track.title}`;

const coverOf = album => ({ ...album, credit: album.artist });

const tagsOf = (album, { title, disc, number }) => ({
  title,
  artist: album.trackArtists?.[number - 1] ?? album.artist,
  album: album.title,
  album_artist: album.artist,
  date: album.year,
  genre: album.genre,
  track: `${number}/${album.discs[disc - 1].length}`,
  disc: `${disc}/${album.discs.length}`,
  ...(album.trackArtists && { compilation: 1 }),
});

async function writeTrack(file, album, track) {
  const { voice, beatsPerMin } = album;
  const durationSec = Math.round(randomFor(track.title).between(32, 58));
  await encodeTrack(file, {
    tune: { seed: track.title, durationSec, voice, beatsPerMin },
    tags: tagsOf(album, track),
    cover:
      album.cover === 'embedded'
        ? await paint(coverOf(album), SIZES.cover)
        : null,
  });
}

function planTrack(album, track) {
  const stem = stemOf(track);
  const audio = {
    name: `${stem}.${album.extension}`,
    write: file => writeTrack(file, album, track),
  };
  const lyrics = LYRICS[track.title];
  return lyrics
    ? [audio, textFile(`${stem}.lrc`, lyricsText(lyrics))]
    : [audio];
}

function planDisc(album, disc) {
  const files = album.discs[disc - 1].flatMap((title, i) =>
    planTrack(album, { title, disc, number: i + 1 }),
  );
  return album.discs.length > 1 ? inFolder(`Disc ${disc}`, files) : files;
}

function planAlbum(album) {
  const files = [
    ...album.discs.flatMap((_, i) => planDisc(album, i + 1)),
    textFile('album.nfo', albumNfo(album)),
  ];
  if (album.cover === 'folder') {
    files.push(pictureFile('cover.jpg', coverOf(album), SIZES.cover));
  }
  return inFolder(folderOf(album), files, dateAdded(album));
}

const planArtist = artist =>
  inFolder(artist.name, [
    pictureFile('folder.jpg', { ...artist, title: artist.name }, SIZES.cover),
    textFile('artist.nfo', artistNfo(artist)),
  ]);

/** The last track of each one-disc album, as a player on Windows would list them. */
function planPlaylistFile() {
  const lines = ALBUMS.filter(album => album.discs.length === 1).map(album => {
    const [titles] = album.discs;
    const stem = stemOf({ number: titles.length, title: titles.at(-1) });
    return path.win32.join(
      'D:/Music',
      folderOf(album),
      `${stem}.${album.extension}`,
    );
  });
  return textFile('Closing tracks.m3u8', ['#EXTM3U', ...lines].join('\r\n'));
}

export const planMusic = () => [
  ...ALBUMS.flatMap(planAlbum),
  ...ARTISTS.flatMap(planArtist),
  planPlaylistFile(),
];
