import { QUALITIES } from '../../../contract/playback';
import { formatBytes } from '../../../contract/wording/formatBytes';
import { joinFacts } from '../../../contract/wording/formatText';

const NAMES = { auto: 'Auto', original: 'Original' };
const HINTS = {
  auto: 'Follows your connection',
  original: 'The file as it is',
};

export const qualityNameOf = quality => NAMES[quality] ?? quality;

/** Every quality, as options for a `ChoiceSheet`. */
export const QUALITY_OPTIONS = QUALITIES.map(value => ({
  value,
  label: qualityNameOf(value),
  reason: HINTS[value],
}));

const whyNoRung = ({ rungs }) =>
  rungs.some(rung => rung.quality !== 'original')
    ? 'This video is smaller than that.'
    : "This video can't be converted.";

function detailsOf({ value, reason }, { stream, quality }) {
  if (value === 'auto') {
    const playing =
      quality === 'auto' && `Now ${qualityNameOf(stream.quality)}`;
    return { reason: joinFacts(reason, playing) };
  }
  if (value === 'original' && stream.originalBlockedBy) {
    return { reason: stream.originalBlockedBy, disabled: true };
  }
  const rung = stream.rungs.find(one => one.quality === value);
  return rung
    ? {
        reason: joinFacts(
          reason,
          `About ${formatBytes((rung.bitrate / 8) * 3600)} an hour`,
        ),
      }
    : { reason: whyNoRung(stream), disabled: true };
}

/** The options for what is playing. An unavailable one is greyed, and says why. */
export const qualityOptionsOf = now =>
  QUALITY_OPTIONS.map(option => ({ ...option, ...detailsOf(option, now) }));
