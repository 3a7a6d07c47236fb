import path from 'node:path';
import { writeFile } from 'node:fs/promises';
import { paint, portraitOf, SIZES } from '../art/pictures';
import { encodeVideo } from '../media/encodeVideo';
import { FORMATS } from '../media/formats';
import { subtitlesText } from '../timedText';

// A plan is a list of files, `{ name, date, write(file) }`, and costs nothing
// to draw up. `write` may leave working files in the folder beside `file`.

export const textFile = (name, text) => ({
  name,
  write: file => writeFile(file, text),
});

export const pictureFile = (name, subject, size) => ({
  name,
  write: async file => (await paint(subject, size)).toFile(file),
});

/** A catalogue entry's video, with the subtitles that lie beside it. */
export function videoFiles(stem, entry) {
  const { durationSec, externalSubtitles: language } = entry;
  const format = FORMATS[entry.format ?? 'standard'];
  const parts = entry.parts ?? [{ subject: entry, durationSec }];
  const video = {
    name: `${stem}.${format.extension}`,
    write: file => encodeVideo(file, { ...entry, format, parts }),
  };
  return language
    ? [
        video,
        textFile(
          `${stem}.${language}.srt`,
          subtitlesText(language, durationSec),
        ),
      ]
    : [video];
}

/** The poster, backdrop and cast pictures of a movie or series, as Kodi names them. */
export function artworkFiles(entry) {
  const actors = Object.keys(entry.cast);
  const credit = actors.slice(0, 2).join(' · ');
  return [
    pictureFile('poster.jpg', { ...entry, credit }, SIZES.poster),
    pictureFile('fanart.jpg', entry, SIZES.backdrop),
    ...actors.map(name =>
      pictureFile(
        `.actors/${name.replaceAll(' ', '_')}.jpg`,
        portraitOf(name),
        SIZES.portrait,
      ),
    ),
  ];
}

/** Moves planned files into a folder, and dates those that have no date. */
export const inFolder = (folder, files, date) =>
  files.map(file => ({
    ...file,
    name: path.join(folder, file.name),
    date: file.date ?? date,
  }));

export const twoDigits = number => String(number).padStart(2, '0');
