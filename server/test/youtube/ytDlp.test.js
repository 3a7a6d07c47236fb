// The real yt-dlp, on pages of a site on loopback. Nothing here reaches YouTube.
import assert from 'node:assert/strict';
import { after, before, test } from 'node:test';
import { Config } from '../../src/core/config';
import { FORMATS, YtDlpService } from '../../src/youtube/ytDlp.service';
import { episode, rss } from '../subscriptions/support/rss';
import { writeFile } from '../support/media';
import { needs } from '../support/programs';
import { scratchFolder } from '../support/scratch';
import { startSite } from '../support/site';

const WITH_YT_DLP = needs('yt-dlp');
let site;

before(async () => {
  site = await startSite();
});
after(() => site.stop());

const ytDlp = settings =>
  new YtDlpService(new Config({ dataDir: scratchFolder(), ...settings }));
const serveAs = (type, path, text) =>
  site.serve(path, (request, response) => response.type(type).send(text));
const pageWithVideo = () =>
  serveAs(
    'html',
    '/page',
    '<html><title>A walk</title><video src="/walk.mp4"></video></html>',
  );

const representation = (name, type, attributes) => `
  <AdaptationSet mimeType="${type}">
    <Representation id="${name}" bandwidth="1000" ${attributes}><BaseURL>${name}</BaseURL></Representation>
  </AdaptationSet>`;

test('without yt-dlp, the owner is told to install it', async () => {
  const absent = ytDlp({ ytDlpCommand: ['no-such-program'] });
  await assert.rejects(
    absent.list(site.url, { count: 1 }),
    /needs the program yt-dlp\. Install it/,
  );
});

test(
  'yt-dlp gives the address and headers of a video in one file',
  WITH_YT_DLP,
  async () => {
    const details = await ytDlp().inspect(pageWithVideo(), {
      format: FORMATS.recorded,
    });
    assert.equal(details.url, `${site.url}/walk.mp4`);
    assert.match(details.http_headers['User-Agent'], /Mozilla/);
    assert.ok(!site.requests.some(request => request.path === '/walk.mp4'));
  },
);

test(
  'yt-dlp picks H.264 and AAC, and names the picture before the sound',
  WITH_YT_DLP,
  async () => {
    const manifest = `<MPD xmlns="urn:mpeg:dash:schema:mpd:2011" mediaPresentationDuration="PT6S"><Period>
    ${representation('opus', 'audio/webm', 'codecs="opus"')}
    ${representation('aac', 'audio/mp4', 'codecs="mp4a.40.2"')}
    ${representation(
      'vp9',
      'video/webm',
      'codecs="vp9" width="3840" height="2160"',
    )}
    ${representation(
      'h264',
      'video/mp4',
      'codecs="avc1.640028" width="1920" height="1080"',
    )}
  </Period></MPD>`;
    const details = await ytDlp().inspect(
      serveAs('application/dash+xml', '/video.mpd', manifest),
      { format: FORMATS.recorded },
    );
    assert.deepEqual(
      details.requested_formats.map(format => format.url),
      [`${site.url}/h264`, `${site.url}/aac`],
    );
  },
);

test(
  'yt-dlp picks the best HLS up to 1080p for a broadcast',
  WITH_YT_DLP,
  async () => {
    const variant = height =>
      `#EXT-X-STREAM-INF:BANDWIDTH=${height}000,RESOLUTION=${
        height * 2
      }x${height},CODECS="avc1.640028,mp4a.40.2"\n${height}.m3u8\n`;
    const url = serveAs(
      'm3u8',
      '/live.m3u8',
      `#EXTM3U\n${[720, 1080, 2160].map(variant).join('')}`,
    );
    assert.equal(
      (await ytDlp().inspect(url, { format: FORMATS.live })).url,
      `${site.url}/1080.m3u8`,
    );
  },
);

test(
  'yt-dlp lists only the first entries of a long list',
  WITH_YT_DLP,
  async () => {
    const feed = rss(
      ...[3, 2, 1].map(number =>
        episode(number, { url: `${site.url}/${number}.mp3` }),
      ),
    );
    const { entries } = await ytDlp().list(serveAs('rss', '/feed', feed), {
      count: 2,
    });
    assert.deepEqual(
      entries.map(entry => [entry.title, typeof entry.timestamp]),
      [
        ['Episode 3', 'number'],
        ['Episode 2', 'number'],
      ],
    );
  },
);

test(
  "yt-dlp's failure on a missing page is explained",
  WITH_YT_DLP,
  async () => {
    await assert.rejects(
      ytDlp().list(`${site.url}/gone`, { count: 1 }),
      /no such channel/,
    );
  },
);

test(
  "yt-dlp takes the owner's options from the data folder",
  WITH_YT_DLP,
  async () => {
    const program = ytDlp();
    await writeFile(program.optionsFile, '--add-headers X-Household:yes');
    await program.inspect(pageWithVideo(), { format: FORMATS.recorded });
    assert.equal(site.requests.at(-1).headers['x-household'], 'yes');
  },
);
