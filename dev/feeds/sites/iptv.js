import { spawn } from 'node:child_process';
import path from 'node:path';
import { gzipSync } from 'node:zlib';
import { paint, SIZES } from '../../samples/art/pictures';
import { ffmpeg, options } from '../../samples/media/ffmpeg';
import { tuneInput } from '../../samples/media/tune';
import { guideXml } from '../live/guide';
import { CHANNELS } from '../live/lineup';
import { madeOnDemand } from '../madeOnDemand';

const LOOP_SEC = 16;
const SWAY = `crop=852:480:54+54*sin(2*PI*t/${LOOP_SEC}):30`;

const pictureOf = async (channel, size, file) =>
  (
    await paint({ ...channel, title: channel.name }, size, { grain: false })
  ).toFile(file);

async function recordLoop(channel, file) {
  const workDir = path.dirname(file);
  await pictureOf(channel, SIZES.still, path.join(workDir, 'scene.jpg'));
  await ffmpeg(
    workDir,
    options('-i scene.jpg'),
    await tuneInput(workDir, { seed: channel.name, durationSec: LOOP_SEC }),
    options(
      `-vf format=yuv420p,loop=-1:1,setpts=N/25/TB,${SWAY} -t ${LOOP_SEC}`,
    ),
    options('-c:v libx264 -preset ultrafast -g 50 -c:a aac -aac_coder fast'),
    file,
  );
}

function broadcast(loopUrl, response) {
  const args = options(
    `-v quiet -stream_loop -1 -i ${loopUrl} -c copy -f mpegts pipe:1`,
  );
  const child = spawn('ffmpeg', args, { stdio: ['ignore', 'pipe', 'ignore'] });
  child.stdout.pipe(response.type('ts'));
  response.once('close', () => child.kill('SIGKILL'));
}

/** A provider at /iptv/playlist.m3u and /iptv/guide.xml.gz, which is idle until watched. */
export function serveIptv({ router, url, dataDir }) {
  const send = madeOnDemand(dataDir);
  const entries = CHANNELS.map(
    ({ name, group }, no) =>
      `#EXTINF:-1 tvg-id="${no}" tvg-logo="${no}.jpg" group-title="${group}",${name}\n${no}.ts`,
  );
  router.get('/iptv/playlist.m3u', (request, response) =>
    response
      .type('m3u')
      .send(['#EXTM3U', '#PLAYLIST:Coast Television', ...entries].join('\n')),
  );
  router.get('/iptv/guide.xml.gz', (request, response) =>
    response.send(gzipSync(guideXml())),
  );

  CHANNELS.forEach((channel, no) =>
    router
      .get(`/iptv/${no}.jpg`, (request, response) =>
        send(response, `iptv-${no}.jpg`, file =>
          pictureOf(channel, SIZES.portrait, file),
        ),
      )
      .get(`/iptv/${no}.mp4`, (request, response) =>
        send(response, `iptv-${no}.mp4`, file => recordLoop(channel, file)),
      )
      .get(`/iptv/${no}.ts`, (request, response) =>
        broadcast(`${url}/iptv/${no}.mp4`, response),
      ),
  );
}
