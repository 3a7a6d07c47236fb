const PLAYER_STATES = {
  loading: 'buffering',
  buffering: 'buffering',
  playing: 'playing',
  paused: 'paused',
};

const IDLE_REASONS = { finished: 'ended', error: 'failed' };

// A display takes HLS segments for MPEG-TS unless it is told otherwise.
const FMP4_SEGMENTS = {
  hlsSegmentFormat: 'FMP4',
  hlsVideoSegmentFormat: 'FMP4',
};

export const playbackOf = status =>
  PLAYER_STATES[status?.playerState] ??
  IDLE_REASONS[status?.idleReason] ??
  'idle';

export function toLoadRequest(media) {
  return {
    autoplay: true,
    ...(!media.isLive && { startTime: media.startSec ?? 0 }),
    mediaInfo: {
      contentUrl: media.url,
      contentType: media.isHls ? 'application/x-mpegURL' : 'video/mp4',
      streamType: media.isLive ? 'live' : 'buffered',
      ...(media.isHls && media.isFmp4 && FMP4_SEGMENTS),
      metadata: {
        type: 'generic',
        title: media.title,
        subtitle: media.subtitle ?? '',
        images: media.artworkUrl ? [{ url: media.artworkUrl }] : [],
      },
      mediaTracks: (media.subtitles ?? []).map(toTextTrack),
    },
  };
}

/** Cast numbers its tracks. Ours are numbered from 1, in the order given. */
export function trackIdsOf({ subtitles = [] }, subtitleId) {
  const index = subtitles.findIndex(({ id }) => id === subtitleId);
  return index === -1 ? [] : [index + 1];
}

const toTextTrack = ({ url, name, lang }, index) => ({
  id: index + 1,
  type: 'text',
  subtype: 'subtitles',
  contentId: url,
  contentType: 'text/vtt',
  name,
  language: lang ?? 'und',
});
