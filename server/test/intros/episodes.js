import fs from 'node:fs/promises';
import path from 'node:path';
import sumBy from 'lodash/sumBy';
import { findItem } from '../support/library';
import { makeMedia } from '../support/media';
import { scratchFolder } from '../support/scratch';
import { RATE } from './sounds';

const ENCODINGS = [
  { extension: 'mp4', options: '-c:a aac -aac_coder fast -b:a 64k -ar 44100' },
  { extension: 'mkv', options: '-c:a ac3 -ac 2 -ar 48000 -af volume=-12dB' },
  { extension: 'ts', options: '-c:a mp2 -b:a 64k -ar 32000 -af volume=3dB' },
  { extension: 'mkv', options: '-c:a flac -af volume=-20dB,bass=6' },
];

/** Writes an episode of these sounds. Its codec and loudness go by its number. */
export async function makeEpisode(folder, { series, episode, sounds }) {
  const { extension, options } = ENCODINGS[episode % ENCODINGS.length];
  const samples = path.join(scratchFolder(), 'samples');
  await fs.writeFile(samples, sounds);
  const file = await makeMedia(
    path.join(
      folder,
      series,
      'Season 1',
      `${series} S01E${String(episode).padStart(2, '0')}.${extension}`,
    ),
    `-f lavfi -i color=s=32x18:r=1:d=${Math.floor(
      sumBy(sounds, 'length') / RATE,
    )}`,
    `-f f32le -ar ${RATE} -i`,
    [samples],
    '-c:v libx264 -preset ultrafast -g 10',
    options,
  );
  await fs.rm(samples);
  return file;
}

/** Each episode of a series in full, in order. */
export async function episodesOf(phone, series) {
  const inFull = async ({ id }) =>
    (await phone.get(`/items/${id}`).expect(200)).body;
  const { children } = await inFull(await findItem(phone, 'series', series));
  return Promise.all(children.map(inFull));
}
