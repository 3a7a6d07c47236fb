import { DOWNLOAD_QUALITIES } from '../../../contract/downloads';
import { formatBytes } from '../../../contract/wording/formatBytes';

const LABELS = {
  video: {
    original: 'Original',
    '1080p': '1080p',
    '720p': '720p',
    '480p': '480p',
  },
  music: { original: 'Original', '1080p': 'High', '480p': 'Compact' },
};

const describeEstimate = bytes =>
  bytes > 0 ? `About ${formatBytes(bytes)}` : 'Size unknown';

/**
 * `[{ quality, label, size, bytes }]` for 'video' or 'music', best first. A
 * quality that would come out no smaller than a better one is left out.
 */
export function qualityChoicesOf(sizes, medium) {
  const labels = LABELS[medium];
  return sizes
    .filter(({ quality }) => quality in labels)
    .filter(({ bytes }, index, offered) =>
      offered.slice(0, index).every(better => bytes < better.bytes),
    )
    .map(({ quality, bytes, isExact }) => ({
      quality,
      bytes,
      label:
        quality === 'original' && !isExact
          ? 'Best for this phone'
          : labels[quality],
      size: isExact ? formatBytes(bytes) : describeEstimate(bytes),
    }));
}

/** The choice that stands for a quality: itself, or the nearest better one. */
export function nearestChoice(choices, quality) {
  const rankOf = one => DOWNLOAD_QUALITIES.indexOf(one);
  return choices
    .filter(choice => rankOf(choice.quality) <= rankOf(quality))
    .pop();
}
