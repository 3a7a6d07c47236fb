import path from 'node:path';
import pLimit from 'p-limit';
import { addSource, findItem } from '../../support/library';
import { scratchFolder } from '../../support/scratch';
import { startTestServer } from '../../support/testServer';
import { openHls } from './hls';

export const IPHONE = {
  containers: ['mp4', 'mp3', 'flac'],
  video: [{ codec: 'h264' }, { codec: 'hevc', maxBitDepth: 10 }],
  audio: ['aac', 'mp3', 'ac3', 'eac3', 'flac'],
  hdr: ['hdr10', 'hlg', 'dolbyVision'],
};

/** A device that claims no decoder, so that every video is converted for it. */
export const CONVERTING = { device: { video: [] } };

/** One that has the decoders but opens no file, so that video is copied. */
export const COPYING = {
  device: {
    ...IPHONE,
    containers: [],
    video: [...IPHONE.video, { codec: 'vp9' }],
  },
};

/**
 * A test server with one movie for each `'Title.ext': file => makeIt(file)`.
 * Its helpers take the title.
 */
export async function startCinema(makers, settings) {
  const folder = scratchFolder();
  await pLimit(2).map(Object.entries(makers), ([name, make]) =>
    make(path.join(folder, name)),
  );
  const server = await startTestServer(settings);
  await addSource(server.owner, 'movies', folder);

  const idOf = async title => (await findItem(server.owner, 'movie', title)).id;
  const addressOf = relative => new URL(relative, server.url);

  async function ask(title, request, phone = server.owner) {
    return phone.post(`/playback/${await idOf(title)}`, request);
  }

  /** The answer of POST /playback, with `hls` where it is a stream. */
  async function play(title, request, phone) {
    const { status, body } = await ask(title, request, phone);
    if (status !== 200) {
      throw new Error(`Playing "${title}" gave ${status}: ${body.message}`);
    }
    const hls = body.segmentFormat && (await openHls(addressOf(body.url)));
    return { ...body, hls };
  }

  return { server, folder, idOf, addressOf, ask, play };
}
