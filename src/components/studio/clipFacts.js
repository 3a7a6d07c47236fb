import { formatBytes } from '../../../contract/wording/formatBytes';
import { formatCount, joinFacts } from '../../../contract/wording/formatText';

const PROXY_NAMES = {
  cameraProxy: "The camera's proxy",
  developedProxy: "The server's proxy",
};

/** How often to ask after a proxy that is on its way. */
export const WHILE_DEVELOPING_MS = 2000;

export const developingLabel = fraction =>
  joinFacts('Developing', `${Math.floor(fraction * 100)}%`);

/** The lines under a clip's tile. */
export function clipCaptionOf({
  camera,
  format,
  isPlayable,
  developedFraction,
}) {
  if (developedFraction !== null) {
    return developingLabel(developedFraction);
  }
  return [format, isPlayable ? camera : 'No proxy'].filter(Boolean).join('\n');
}

function fileFactsOf({ file }, clip) {
  const { sourceName, sizeBytes, fileCount, state, playsFrom } = clip ?? {};
  const steps = file?.split('/') ?? [];
  const name = steps.pop();
  return [
    ['Name', name],
    ['Location', [sourceName, ...steps].filter(Boolean).join(' / ')],
    [
      'Size',
      joinFacts(
        sizeBytes && formatBytes(sizeBytes),
        fileCount > 1 && formatCount(fileCount, 'file'),
      ),
    ],
    ['Plays from', state === 'ready' && PROXY_NAMES[playsFrom]],
  ];
}

/**
 * `[{ title, facts }]`, each fact `[label, value]`, for all that is known of an
 * item in full and, once it has loaded, of its `clip`.
 */
export function clipPanelsOf(item, clip) {
  const meta = item.cameraMeta ?? {};
  const panels = {
    Camera: [
      ['Body', meta.camera],
      ['Lens', meta.lens],
      ['Focal length', meta.focalLengthMm && `${meta.focalLengthMm} mm`],
    ],
    Exposure: [
      ['ISO', meta.iso],
      ['Shutter', meta.shutter],
      ['Aperture', meta.aperture],
      ['White balance', meta.whiteBalance],
    ],
    Format: [
      ['Codec', meta.codec],
      ['Resolution', meta.resolution?.replace('x', ' × ')],
      ['Frame rate', meta.frameRate && `${meta.frameRate} fps`],
      ['Timecode', meta.timecode],
      ['Reel', meta.reel],
    ],
    File: fileFactsOf(item, clip),
  };
  return Object.entries(panels)
    .map(([title, facts]) => ({
      title,
      facts: facts.filter(([, value]) => value),
    }))
    .filter(({ facts }) => facts.length > 0);
}
