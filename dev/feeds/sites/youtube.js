import path from 'node:path';
import dayjs from 'dayjs';
import { Router } from 'express';
import kebabCase from 'lodash/kebabCase';
import range from 'lodash/range';
import { paint, SIZES } from '../../samples/art/pictures';
import { encodeVideo } from '../../samples/media/encodeVideo';
import { ffmpeg, options } from '../../samples/media/ffmpeg';
import { FORMATS } from '../../samples/media/formats';
import { madeOnDemand } from '../madeOnDemand';
import { YOUTUBE_CHANNELS } from '../shows/youtubeChannels';

const VIDEO_SEC = 192;
const LOOP_SEC = 16;
const SEGMENT_SEC = 4;
const SEGMENTS_LISTED = 5;

const subjectOf = ([title, scene, palette]) => ({
  id: kebabCase(title),
  title,
  scene,
  palette,
});

const film = (file, subject, durationSec) =>
  encodeVideo(file, {
    parts: [{ subject, durationSec }],
    format: FORMATS.small,
  });

async function filmSegment(file, subject) {
  const workDir = path.dirname(file);
  await film(path.join(workDir, 'whole.mp4'), subject, LOOP_SEC);
  await ffmpeg(
    workDir,
    options(`-i whole.mp4 -t ${SEGMENT_SEC} -c copy`),
    file,
  );
}

/** One segment over and over, in a window that moves with the clock. */
export function livePlaylist() {
  const first = Math.floor(Date.now() / 1000 / SEGMENT_SEC);
  const segments = range(first, first + SEGMENTS_LISTED).flatMap(no => [
    '#EXT-X-DISCONTINUITY',
    `#EXTINF:${SEGMENT_SEC},`,
    `segment.ts?no=${no}`,
  ]);
  return [
    '#EXTM3U',
    `#EXT-X-TARGETDURATION:${SEGMENT_SEC}`,
    `#EXT-X-MEDIA-SEQUENCE:${first}`,
    ...segments,
    '',
  ].join('\n');
}

/** What the stand-in yt-dlp prints for each address under /youtube, and the media. */
export function serveYoutube({ router, url, dataDir }) {
  const send = madeOnDemand(dataDir);
  const routes = Router();

  function serve(route, answer) {
    routes.get(route, (request, response) => answer(response));
    return `${url}/youtube${route}`;
  }
  const serveJson = (route, body) =>
    serve(route, response => response.json(body));
  const serveFile = (id, name, write) =>
    serve(`/${id}/${name}`, response => send(response, `${id}-${name}`, write));
  const servePicture = (subject, sizeName) =>
    serveFile(subject.id, `${sizeName}.jpg`, async file =>
      (await paint(subject, SIZES[sizeName])).toFile(file),
    );

  const entryOf = (subject, details) => ({
    id: subject.id,
    title: subject.title,
    url: serveJson(`/watch/${subject.id}`, details),
    thumbnails: [{ url: servePicture(subject, 'still') }],
  });

  function videoEntry(subject, place) {
    const mediaUrl = serveFile(subject.id, 'video.mp4', file =>
      film(file, subject, VIDEO_SEC),
    );
    const daysAgo = 7 * place + (subject.title.length % 5);
    return {
      ...entryOf(subject, { url: mediaUrl }),
      duration: VIDEO_SEC,
      timestamp: dayjs().subtract(daysAgo, 'day').unix(),
    };
  }

  function broadcastEntry(subject) {
    serveFile(subject.id, 'segment.ts', file => filmSegment(file, subject));
    const mediaUrl = serve(`/${subject.id}/live.m3u8`, response =>
      response.type('m3u8').send(livePlaylist()),
    );
    return {
      ...entryOf(subject, { url: mediaUrl, live_status: 'is_live' }),
      live_status: 'is_live',
    };
  }

  for (const [handle, channel] of Object.entries(YOUTUBE_CHANNELS)) {
    const about = {
      channel_id: channel.id,
      channel: channel.title,
      description: channel.description,
      thumbnails: [
        { id: 'avatar_uncropped', url: servePicture(channel, 'portrait') },
        { id: 'banner_uncropped', url: servePicture(channel, 'backdrop') },
      ],
    };
    const videos = channel.videos.map(subjectOf).map(videoEntry);
    const streams = channel.broadcast
      ? [broadcastEntry(subjectOf(channel.broadcast))]
      : [];
    for (const home of [`/${handle}`, `/channel/${channel.id}`]) {
      serveJson(`${home}/videos`, { ...about, entries: videos });
      serveJson(`${home}/streams`, { ...about, entries: streams });
    }
  }
  router.use('/youtube', routes, (request, response) =>
    response
      .status(404)
      .send(
        '[youtube:tab] channel: Unable to download API page: HTTP Error 404: Not Found',
      ),
  );
}
