import maxBy from 'lodash/maxBy';
import { m3uEntries } from '../formats/m3u';

const MAX_LINES = 1080;

function variantOf({ address, tags }) {
  const [, facts = ''] = tags.find(([tag]) => tag === 'EXT-X-STREAM-INF') ?? [];
  const numberAfter = pattern => Number(pattern.exec(facts)?.[1] ?? 0);
  return {
    address,
    bitrate: numberAfter(/(?<!-)BANDWIDTH=(\d+)/),
    lines: numberAfter(/RESOLUTION=\d+x(\d+)/),
  };
}

export const isMasterPlaylist = text => text.includes('#EXT-X-STREAM-INF');

/**
 * The address of the variant to receive from a master playlist, since ffmpeg
 * would open them all. Null where the sound is apart, and ffmpeg must join the two.
 */
export function bestVariant(text) {
  if (/^#EXT-X-MEDIA:(?=.*TYPE=AUDIO).*URI=/m.test(text)) {
    return null;
  }
  const variants = [...m3uEntries(text)].map(variantOf);
  const fitting = variants.filter(({ lines }) => lines <= MAX_LINES);
  return (maxBy(fitting, 'bitrate') ?? variants[0])?.address ?? null;
}
