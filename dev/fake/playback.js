import { randomUUID } from 'node:crypto';
import range from 'lodash/range';
import { findItem } from './present';

const RUNGS = [
  { quality: 'original', bitrate: 20_000_000, height: 1080 },
  { quality: '1080p', bitrate: 8_000_000, height: 1080 },
  { quality: '720p', bitrate: 4_000_000, height: 720 },
  { quality: '480p', bitrate: 1_500_000, height: 480 },
];

const AUDIO_TRACKS = [
  { id: '1', lang: 'en', name: 'English', channels: 2, isDefault: true },
];

function chooseRung(item, { device, quality, burnSubtitleId }) {
  const isBeyondPhone = burnSubtitleId || device?.video.length === 0;
  const originalBlockedBy =
    item.originalBlockedBy ?? (isBeyondPhone ? 'It has to be converted' : null);
  const rungs = RUNGS.slice(originalBlockedBy ? 1 : 0);
  const rung = rungs.find(one => one.quality === quality) ?? rungs[0];
  const method = rung.quality === 'original' ? 'direct' : 'transcode';
  return { rungs, quality: rung.quality, method, originalBlockedBy };
}

export function tracksOf(item, request) {
  const { audioTracks = AUDIO_TRACKS } = item;
  const asked = audioTracks.find(track => track.id === request.audioTrackId);
  return {
    audioTracks,
    audioTrackId: (asked ?? audioTracks[0]).id,
    subtitleTracks: item.subtitleTracks.map(({ cues, ...track }) => ({
      ...track,
      url: cues ? `subtitles/${item.id}/${track.id}.vtt` : null,
      cuesUrl: cues ? `subtitles/${item.id}/${track.id}.json` : null,
    })),
  };
}

const liveStream = sessionId => ({
  sessionId,
  url: `live/${sessionId}/live.m3u8`,
  isLive: true,
  durationSec: 0,
  audioTracks: [],
  subtitleTracks: [],
});

/**
 * Every video is 1080p and plays as it is. A test may give an item
 * `originalBlockedBy`, `audioTracks`, `chapters`, and `cues` on its subtitles.
 */
export function playbackRoutes({ route, state }) {
  function streamFor({ params, body = {} }) {
    const item = findItem(state, params.id);
    const { durationSec, introStartSec, introEndSec, creditsStartSec } = item;
    const rung = chooseRung(item, body);
    const sessionId = randomUUID();
    if (item.isLive) {
      return { ...rung, ...liveStream(sessionId) };
    }
    const name = rung.method === 'direct' ? 'original.mp4' : 'master.m3u8';
    return {
      sessionId,
      url: `media/${sessionId}/${name}`,
      width: 1920,
      height: 1080,
      durationSec,
      introStartSec,
      introEndSec,
      creditsStartSec,
      chapters: item.chapters ?? [],
      previews: null,
      ...rung,
      ...tracksOf(item, body),
    };
  }

  route('POST /playback/:id', streamFor);
  route('POST /playback/:id/prepare', call => {
    const stream = streamFor(call);
    const firstSec = Math.floor(call.body.startSec ?? 0);
    const cutsSec =
      stream.method === 'direct' ? [] : range(firstSec, firstSec + 5);
    return { stream: { ...stream, cutsSec } };
  });
  route('DELETE /playback/sessions/:id', () => {});
  route('GET /playback/sessions/:id', () => ({
    isKeepingUp: true,
    speed: null,
    problem: null,
  }));
  route('GET /throughput', () => '');

  route('GET /subtitles/:itemId/:trackId.json', 'public', ({ params }) => {
    const { subtitleTracks } = findItem(state, params.itemId);
    return subtitleTracks.find(track => track.id === params.trackId).cues;
  });
}
