/** A rung is a quality to convert to. The best is first, and `bitrate` includes sound. */
export const RUNGS = [
  { quality: '1080p', sides: [1920, 1080], bitrate: 8e6, audioBitrate: 192e3 },
  { quality: '720p', sides: [1280, 720], bitrate: 4e6, audioBitrate: 160e3 },
  { quality: '480p', sides: [854, 480], bitrate: 1.5e6, audioBitrate: 128e3 },
];

export const rungOf = quality => RUNGS.find(rung => rung.quality === quality);

/** The box that a rung's picture fits in, turned for a portrait video. */
export function boxOf({ sides: [long, short] }, video) {
  return video.height > video.width
    ? { maxWidth: short, maxHeight: long }
    : { maxWidth: long, maxHeight: short };
}
