import { pipeline } from 'node:stream/promises';
import { setTimeout as sleep } from 'node:timers/promises';
import { Router } from 'express';
import { paint, SIZES } from '../../samples/art/pictures';
import { encodeTrack } from '../../samples/media/encodeTrack';
import { icyBlock } from '../live/icyBlock';
import { STATIONS } from '../live/lineup';
import { madeOnDemand } from '../madeOnDemand';

const SONG_SEC = 45;
const BYTES_PER_SEC = 96_000 / 8;
// Streaming servers send some seconds at once, so that a player starts quickly.
const BURST_SEC = 10;

async function* broadcast({ artist, songs }, home) {
  let sentSec = 0;
  for (let turn = 0; ; turn += 1) {
    const no = turn % songs.length;
    const sound = Buffer.from(
      await (await fetch(`${home}/${no}.mp3`)).arrayBuffer(),
    );
    for (let sec = 0; sec < SONG_SEC; sec += 1) {
      yield sound.subarray(sec * BYTES_PER_SEC, (sec + 1) * BYTES_PER_SEC);
      yield icyBlock(`StreamTitle='${artist} - ${songs[no]}';`);
      sentSec += 1;
      await sleep(sentSec > BURST_SEC ? 990 : 0);
    }
  }
}

/** Stations at /radio/<name>/listen.pls, which make their music only when asked for it. */
export function serveRadio({ router, url, dataDir }) {
  const send = madeOnDemand(dataDir);

  function routesOf(station) {
    const { slug, name, genre, voice } = station;
    const home = `${url}/radio/${slug}`;
    const logo = async file =>
      (
        await paint({ ...station, title: name, credit: genre }, SIZES.cover)
      ).toFile(file);
    return Router()
      .get('/listen.pls', (request, response) =>
        response.send(`[playlist]\nFile1=${home}/stream\n`),
      )
      .get('/logo.jpg', (request, response) =>
        send(response, `radio-${slug}.jpg`, logo),
      )
      .get(/^\/(\d)\.mp3$/, ({ params: { 0: no } }, response) => {
        const seed = `radio-${slug}-${no}.mp3`;
        const tune = { seed, voice, durationSec: SONG_SEC };
        return send(response, seed, file =>
          encodeTrack(file, { tune, tags: {} }),
        );
      })
      .get('/stream', (request, response) => {
        response.type('mp3').set({
          'icy-name': name,
          'icy-genre': genre,
          'icy-logo': `${home}/logo.jpg`,
          'icy-metaint': BYTES_PER_SEC,
        });
        // It ends only when the listener hangs up.
        pipeline(broadcast(station, home), response).catch(() => {});
      });
  }

  STATIONS.forEach(station =>
    router.use(`/radio/${station.slug}`, routesOf(station)),
  );
}
