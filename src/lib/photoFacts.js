import dayjs from 'dayjs';
import { formatBytes } from '../../contract/wording/formatBytes';
import { joinFacts } from '../../contract/wording/formatText';
import { formatClock } from '../utils/formatDuration';

const FRACTIONS_BELOW_SEC = 0.3;

const rounded = number => Number(number.toFixed(1));

/** "July 2019", "Jun – Aug 2019" or "2017 – 2019". */
export function spanOf({ firstDay, lastDay }) {
  const [first, last] = [dayjs(firstDay), dayjs(lastDay)];
  if (first.isSame(last, 'month')) {
    return first.format('MMMM YYYY');
  }
  return first.isSame(last, 'year')
    ? `${first.format('MMM')} – ${last.format('MMM YYYY')}`
    : `${first.year()} – ${last.year()}`;
}

/** Many cameras repeat the maker in the model: "NIKON CORPORATION", "NIKON D90". */
function cameraName({ make, model }) {
  const brand = make?.split(' ')[0].toLowerCase();
  const isRepeated = brand && model?.toLowerCase().startsWith(brand);
  return [!isRepeated && make, model].filter(Boolean).join(' ');
}

const shutterOf = exposureSec =>
  exposureSec < FRACTIONS_BELOW_SEC
    ? `1/${Math.round(1 / exposureSec)} s`
    : `${rounded(exposureSec)} s`;

const exposureOf = ({ fNumber, exposureSec, iso }) =>
  joinFacts(
    fNumber && `f/${rounded(fNumber)}`,
    exposureSec && shutterOf(exposureSec),
    iso && `ISO ${iso}`,
  );

/** `[label, value]` for all that is known of a photo or a clip in full. */
export function photoFactsOf(item) {
  const { width, height, durationSec, file, versions } = item;
  const camera = item.cameraMeta ?? {};
  const sizeBytes = versions?.[0]?.sizeBytes;
  return [
    ['Camera', cameraName(camera)],
    ['Lens', camera.lens],
    [
      'Focal length',
      camera.focalLengthMm && `${rounded(camera.focalLengthMm)} mm`,
    ],
    ['Exposure', exposureOf(camera)],
    ['Length', durationSec && formatClock(durationSec)],
    [
      'Size',
      joinFacts(
        width && `${width} × ${height}`,
        sizeBytes && formatBytes(sizeBytes),
      ),
    ],
    ['File', file?.split('/').pop()],
  ].filter(([, value]) => value);
}

/** The album that a photo in full lies in. */
export const albumOf = ({ sourceId, file }) => ({
  sourceId,
  folder: file.split('/').slice(0, -1).join('/'),
});
